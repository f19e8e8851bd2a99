import type { ReactElement } from 'react';
import Button from '../../components/Button';
import DiscardDialog from '../../components/DiscardDialog';
import ErrorNotice from '../../components/ErrorNotice';
import FormErrorsNotice from '../../components/FormErrorsNotice';
import FormTextField from '../../components/FormTextField';
import EpaLevelFields from '../../components/observations/EpaLevelFields';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import RetiredField from '../../components/setup/RetiredField';
import { useEpaEditor } from '../../hooks/observations/useEpaEditor';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useCatalog } from '../../hooks/useCatalog';

export default function EpaEditorScreen(): ReactElement {
  const { epaId } = useRouteParams<'EpaEditor'>();
  const epa = useCatalog().data?.epas.find(({ id }) => id === epaId);
  const editor = useEpaEditor(epa);
  const { control } = editor;
  return (
    <Screen title={epa ? 'Edit activity' : 'New activity'}>
      <ScrollBody>
        <FormTextField
          control={control}
          name="code"
          label="Code"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField control={control} name="title" label="Title" />
        <EpaLevelFields control={control} />
        {epa && <RetiredField control={control} name="retired" />}
      </ScrollBody>
      <ScreenFooter>
        <FormErrorsNotice control={control} />
        <ErrorNotice error={editor.saveError}>
          {editor.isStale && (
            <Button
              label="Replace my edits with the latest version"
              variant="secondary"
              isCompact
              onPress={editor.loadLatestVersion}
            />
          )}
        </ErrorNotice>
        <Button
          label="Save"
          isLoading={editor.isSaving}
          onPress={editor.saveEpa}
        />
      </ScreenFooter>
      <DiscardDialog {...editor.discardGuard.dialogProps} />
    </Screen>
  );
}
