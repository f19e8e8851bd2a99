import type {
  Catalog,
  LogField,
  ProcedureLog,
  ProcedureLogInput,
} from '@wardtally/domain';
import { useState } from 'react';
import { hasVersionConflict, isRejected } from '../../services/outbox/items';
import {
  buildDraftFromLog,
  buildNewDraft,
  validateDraft,
  type DraftValidation,
} from '../../services/procedures/logDraft';
import { getCurrentFieldSet } from '../../services/procedures/logFieldDrafts';
import {
  buildLogContext,
  buildLogRequest,
} from '../../services/procedures/logRequests';
import type { LogDraft, LogPreset } from '../../types/procedures';
import { useAppNavigation } from '../useAppNavigation';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';
import { useServices } from '../useServices';
import { useSession } from '../useSession';
import { useSubmitAndLeave } from '../forms/useSubmitAndLeave';
import type { LogDetail } from './useLogDetail';
import { useRecentLogs } from './useLogOverview';

export interface LogEditorOptions {
  catalog: Catalog;
  /** The log to edit; undefined for a new one. */
  detail?: LogDetail;
  /** For a new log. Defaults to the last location. */
  preset?: LogPreset;
}

export interface LogEditor {
  draft: LogDraft;
  updateDraft(changes: Partial<LogDraft>): void;
  isDirty: boolean;
  definitions: LogField[];
  recentLogs: ProcedureLog[];
  validation: DraftValidation;
  /** True if the log was changed elsewhere, so the saved log must be shown. */
  hasConflict: boolean;
  submit: AsyncAction;
  discardGuard: DiscardGuard;
}

export function useLogEditor({
  catalog,
  detail,
  preset,
}: LogEditorOptions): LogEditor {
  const { outbox, user } = useSession();
  const { createId } = useServices();
  const navigation = useAppNavigation();
  const recentLogs = useRecentLogs();
  const { log, savedLog, failedItem } = detail ?? {};
  const [logId] = useState(() => log?.id ?? createId());

  const [newDraft] = useState(() =>
    buildNewDraft(
      catalog,
      preset ?? { locationId: recentLogs.at(0)?.locationId },
    ),
  );
  const wasRejected = failedItem !== undefined && isRejected(failedItem);

  // The form follows the latest log until the first change. From then on it is
  // based on that version, until the trainee has been shown a conflict.
  const [edit, setEdit] = useState<{
    draft: LogDraft;
    baseLog?: ProcedureLog;
  }>();
  const draft =
    edit?.draft ?? (log ? buildDraftFromLog(catalog, log) : newDraft);
  const baseLog = edit && savedLog && !wasRejected ? edit.baseLog : savedLog;
  const isDirty = edit !== undefined;
  const discardGuard = useDiscardGuard(isDirty);
  const submitAndLeave = useSubmitAndLeave(discardGuard);
  const fieldSet = log
    ? { version: log.fieldsVersion, fields: log.fieldDefinitions }
    : getCurrentFieldSet(catalog);
  const validation = validateDraft(draft, fieldSet.fields);

  async function saveInput(input: ProcedureLogInput): Promise<void> {
    const context = buildLogContext(catalog, user, input);
    const request = buildLogRequest(
      { logId, baseLog, input, fieldSet },
      context,
    );
    if (request) {
      await submitAndLeave({
        requests: [request],
        sentMessage: `Sent to ${context.observer.fullName}`,
        navigate: log ? undefined : openLogList,
      });
      return;
    }
    if (wasRejected) {
      // The form was changed back to the saved values.
      await outbox.discardItem(failedItem.id);
    }
    discardGuard.leaveScreen();
  }

  function openLogList(): void {
    const { locationId, procedureId, performedAt, observerId } = draft;
    navigation.popTo('Procedures', {
      lastSubmission: { locationId, procedureId, performedAt, observerId },
    });
  }

  const submit = useAsyncAction(async () => {
    if (validation.input) {
      await saveInput(validation.input);
    }
  });

  return {
    draft,
    updateDraft(changes) {
      setEdit({ draft: { ...draft, ...changes }, baseLog });
      submit.clearError();
    },
    isDirty,
    definitions: fieldSet.fields,
    recentLogs,
    validation,
    hasConflict: hasVersionConflict(failedItem),
    submit,
    discardGuard,
  };
}
