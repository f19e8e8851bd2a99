import type { Catalog } from '@wardtally/domain';
import { useState, type ReactElement } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import DiscardDialog from '../../components/DiscardDialog';
import EmptyState from '../../components/EmptyState';
import ErrorNotice from '../../components/ErrorNotice';
import InvalidFormNotice from '../../components/InvalidFormNotice';
import Notice from '../../components/Notice';
import ProgramLogFields from '../../components/procedures/ProgramLogFields';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import Tabs from '../../components/Tabs';
import { useLogFieldsEditor } from '../../hooks/procedures/useLogFieldsEditor';
import { toPreviewField } from '../../services/procedures/logFieldDrafts';
import type { SelectOption } from '../../types/display';
import type { LogFieldTexts } from '../../types/procedures';
import LogFieldList from './LogFieldList';

type EditorTab = 'fields' | 'preview';

const TABS: SelectOption<EditorTab>[] = [
  { value: 'fields', label: 'Fields' },
  { value: 'preview', label: 'Preview' },
];

const TAB_HINTS: Record<EditorTab, string> = {
  fields: 'Changes apply to new logs. Earlier logs keep their fields.',
  preview: 'This is what trainees see. Nothing you enter here is saved.',
};

export default function LogFieldsForm({
  catalog,
}: {
  catalog: Catalog;
}): ReactElement {
  const editor = useLogFieldsEditor(catalog);
  const [tab, setTab] = useState<EditorTab>('fields');
  const [previewTexts, setPreviewTexts] = useState<LogFieldTexts>(new Map());

  function saveFields(): void {
    // Validation errors are shown on this tab.
    setTab('fields');
    editor.save();
  }

  return (
    <>
      <ScrollBody>
        <Tabs options={TABS} value={tab} onChange={setTab} />
        {editor.drafts.length > 0 ? (
          <AppText variant="caption">{TAB_HINTS[tab]}</AppText>
        ) : (
          <EmptyState
            icon="form-select"
            title="No fields yet"
            message="Every log has a location, procedure, time and observer. Add a field to ask for more."
          />
        )}
        {tab === 'fields' ? (
          <LogFieldList editor={editor} />
        ) : (
          <ProgramLogFields
            definitions={editor.drafts.map(toPreviewField)}
            texts={previewTexts}
            onChange={setPreviewTexts}
          />
        )}
      </ScrollBody>
      <ScreenFooter>
        {editor.isOutdated ? (
          <Notice
            tone="pending"
            message="The fields were changed after you opened them. Loading the latest version replaces your edits."
          >
            <Button
              label="Load the latest version"
              variant="secondary"
              isCompact
              onPress={editor.loadLatest}
            />
          </Notice>
        ) : (
          <>
            {editor.errors.fields && <InvalidFormNotice />}
            <ErrorNotice error={editor.error} />
            <Button
              label="Save fields"
              isDisabled={!editor.isDirty}
              isLoading={editor.isSaving}
              onPress={saveFields}
            />
          </>
        )}
      </ScreenFooter>
      <DiscardDialog {...editor.discardGuard.dialogProps} />
    </>
  );
}
