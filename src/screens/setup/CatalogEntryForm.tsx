import type { PropsWithChildren, ReactElement } from 'react';
import type { FieldPath } from 'react-hook-form';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import DiscardDialog from '../../components/DiscardDialog';
import FormTextField from '../../components/FormTextField';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import RetiredField from '../../components/setup/RetiredField';
import SaveErrorNotice from '../../components/setup/SaveErrorNotice';
import type {
  CatalogEntryEditor,
  CatalogEntryFields,
} from '../../hooks/setup/useCatalogEntryEditor';

interface CatalogEntryFormProps<
  Fields extends CatalogEntryFields,
> extends PropsWithChildren {
  editor: CatalogEntryEditor<Fields>;
  nameCapitalization: 'words' | 'sentences';
}

/** The form of any catalog entry. `children` are the fields of its own kind. */
export default function CatalogEntryForm<Fields extends CatalogEntryFields>({
  editor,
  nameCapitalization,
  children,
}: CatalogEntryFormProps<Fields>): ReactElement {
  const { control } = editor;
  // FieldPath does not resolve for a generic type, so both names are asserted.
  return (
    <>
      <ScrollBody>
        <FormTextField
          control={control}
          name={'name' as FieldPath<Fields>}
          label="Name"
          autoCapitalize={nameCapitalization}
        />
        {children}
        {!editor.isNew && (
          <RetiredField
            control={control}
            name={'retired' as FieldPath<Fields>}
          />
        )}
      </ScrollBody>
      <ScreenFooter>
        <SaveErrorNotice
          write={editor.write}
          onLoadLatest={editor.loadLatestVersion}
        />
        <ButtonRow>
          {editor.isNew && (
            <Button
              label="Save and add another"
              variant="secondary"
              isLoading={editor.pendingStep === 'addAnother'}
              onPress={() => editor.saveEntry('addAnother')}
            />
          )}
          <Button
            label="Save"
            isLoading={editor.pendingStep === 'leave'}
            onPress={() => editor.saveEntry('leave')}
          />
        </ButtonRow>
      </ScreenFooter>
      <DiscardDialog {...editor.discardGuard.dialogProps} />
    </>
  );
}
