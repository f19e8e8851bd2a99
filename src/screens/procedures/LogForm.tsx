import type { ProcedureLog } from '@wardtally/domain';
import type { ReactElement } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import DiscardDialog from '../../components/DiscardDialog';
import ErrorNotice from '../../components/ErrorNotice';
import Notice from '../../components/Notice';
import LogDraftFields from '../../components/procedures/LogDraftFields';
import RecentLogChips from '../../components/procedures/RecentLogChips';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import { colors } from '../../config/theme';
import {
  useLogEditor,
  type LogEditorOptions,
} from '../../hooks/procedures/useLogEditor';
import { useToday } from '../../hooks/useToday';
import { describeLog } from '../../services/procedures/logDescriptions';
import FailedItemNotice from '../settings/FailedItemNotice';
import ConfirmedLogView from './ConfirmedLogView';

function getSubmitLabel(savedLog: ProcedureLog | undefined): string {
  if (!savedLog) {
    return 'Submit';
  }
  return savedLog.status === 'rejected' ? 'Resubmit' : 'Save changes';
}

export default function LogForm(props: LogEditorOptions): ReactElement {
  const { catalog, detail } = props;
  const { savedLog, failedItem } = detail ?? {};
  const today = useToday();
  const editor = useLogEditor(props);
  const { draft, updateDraft, recentLogs, validation, submit, discardGuard } =
    editor;
  const observer = catalog.faculty.find(({ id }) => id === draft.observerId);

  // An edit in progress stays on screen; saving it reports the lock.
  if (savedLog?.status === 'confirmed' && !editor.isDirty) {
    return (
      <ConfirmedLogView
        log={savedLog}
        catalog={catalog}
        failedItem={failedItem}
      />
    );
  }
  return (
    <>
      <ScrollBody>
        {failedItem && (
          <FailedItemNotice
            item={failedItem}
            onResolved={() => discardGuard.leaveScreen()}
          />
        )}
        {savedLog?.status === 'rejected' && (
          <Notice
            tone="problem"
            message={`Rejected by ${savedLog.observerName}: ${savedLog.rejectReason}`}
          />
        )}
        {editor.hasConflict && savedLog && (
          <Notice
            tone="planned"
            message={`The latest version is ${describeLog(savedLog, catalog)}. Saving replaces it.`}
          />
        )}
        {!detail && (
          <RecentLogChips
            catalog={catalog}
            recentLogs={recentLogs}
            draft={draft}
            onChange={updateDraft}
          />
        )}
        <LogDraftFields
          draft={draft}
          savedLog={savedLog}
          catalog={catalog}
          definitions={editor.definitions}
          recentLogs={recentLogs}
          today={today}
          timeError={validation.timeError}
          onChange={updateDraft}
        />
      </ScrollBody>
      <ScreenFooter>
        <ErrorNotice error={submit.error} />
        <AppText
          variant="caption"
          color={validation.input ? undefined : colors.warning}
          numberOfLines={2}
          aria-live="polite"
          isCentered
        >
          {validation.input
            ? `Goes to ${observer?.fullName ?? 'your observer'} to confirm.`
            : `Still needed: ${validation.incompleteLabels.join(', ')}`}
        </AppText>
        <Button
          label={getSubmitLabel(savedLog)}
          isDisabled={!validation.input}
          isLoading={submit.isPending}
          onPress={submit.run}
        />
      </ScreenFooter>
      <DiscardDialog {...discardGuard.dialogProps} />
    </>
  );
}
