import type { ReactElement } from 'react';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import DiscardDialog from '../../components/DiscardDialog';
import ScreenFooter from '../../components/ScreenFooter';
import SaveErrorNotice from '../../components/setup/SaveErrorNotice';
import type {
  CatalogEntryEditor,
  CatalogEntryFields,
} from '../../hooks/setup/useCatalogEntryEditor';

export default function CatalogEntryFooter<Fields extends CatalogEntryFields>({
  editor,
}: {
  editor: CatalogEntryEditor<Fields>;
}): ReactElement {
  return (
    <>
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
