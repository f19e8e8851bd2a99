import { zodResolver } from '@hookform/resolvers/zod';
import {
  getDurationError,
  hasSameHourFields,
  hourFieldsSchema,
  pickHourFields,
  type HourEntry,
  type HourFields,
  type HourStatusAction,
  type Violation,
} from '@wardtally/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  buildDeleteRequest,
  buildRuleContext,
  buildSaveRequests,
  buildStatusRequest,
} from '../../services/hours/hourRequests';
import { forecastViolations } from '../../services/hours/forecastViolations';
import { updateEntryKind } from '../../services/hours/hourOutboxKinds';
import { buildDefaultFields } from '../../services/hours/shiftPresets';
import {
  findFailedItem,
  hasVersionConflict,
  isRejected,
} from '../../services/outbox/items';
import type { OutboxItem, OutboxRequest } from '../../services/outbox/types';
import type { HoursRoutes } from '../../types/hours';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';
import { useOutboxItems } from '../useOutboxItems';
import { useServices } from '../useServices';
import { useSession } from '../useSession';
import { useSubmitAndLeave } from '../forms/useSubmitAndLeave';
import type { HoursData } from './useHours';

export type EditorCommand =
  'save' | 'save-and-approve' | 'delete' | Exclude<HourStatusAction, 'approve'>;

const SUCCESS_MESSAGES: Record<EditorCommand, string> = {
  save: 'Hours saved',
  'save-and-approve': 'Hours saved and approved',
  delete: 'Entry deleted',
  'did-not-work': 'Marked as not worked',
  'undo-did-not-work': 'Shift restored as pending',
};

export interface EntryEditor {
  fields: HourFields;
  setFields(fields: HourFields): void;
  durationError?: string;
  locationError?: string;
  /** The violations that the entry would be part of. They never block saving. */
  forecast: Violation[];
  /** The entry as saved; undefined for a new one. */
  savedEntry: HourEntry | undefined;
  /** True if the entry was changed elsewhere, so savedEntry must be shown. */
  hasConflict: boolean;
  failedItem: OutboxItem | undefined;
  command: AsyncAction<[EditorCommand]>;
  discardGuard: DiscardGuard;
}

export function useEntryEditor(
  params: HoursRoutes['HourEntry'],
  hours: HoursData,
): EntryEditor {
  const { outbox, user } = useSession();
  const { createId } = useServices();
  const [entryId] = useState(() =>
    'entryId' in params ? params.entryId : createId(),
  );
  const failedItem = findFailedItem(useOutboxItems(), entryId);
  const savedEntry = hours.entries.find(entry => entry.id === entryId);

  // Writes are based on the version that was opened, until the trainee has been
  // shown that the server does not hold it.
  const [openedEntry] = useState(savedEntry);
  const wasRejected = failedItem !== undefined && isRejected(failedItem);
  const baseEntry = wasRejected || !savedEntry ? savedEntry : openedEntry;

  const [initialFields] = useState(() => {
    const row = hours.rows.find(({ entry }) => entry.id === entryId);
    return row
      ? pickHourFields(row.entry)
      : buildDefaultFields('date' in params ? params.date : hours.today);
  });
  const form = useForm({
    defaultValues: initialFields,
    resolver: zodResolver(hourFieldsSchema),
  });
  const fields = form.watch();
  const discardGuard = useDiscardGuard(
    !hasSameHourFields(fields, initialFields),
  );
  const submitAndLeave = useSubmitAndLeave(discardGuard);
  const durationError = getDurationError(fields);

  function buildRequests(name: EditorCommand): OutboxRequest[] {
    const context = buildRuleContext(user.id, hours.entries);
    if (name === 'save' || name === 'save-and-approve') {
      return buildSaveRequests(
        { entryId, baseEntry, fields, shouldApprove: name !== 'save' },
        context,
      );
    }
    if (!baseEntry) {
      return [];
    }
    return name === 'delete'
      ? [buildDeleteRequest(baseEntry, context)]
      : [buildStatusRequest(baseEntry, name, context)];
  }

  async function runCommand(name: EditorCommand): Promise<void> {
    const isSave = name === 'save' || name === 'save-and-approve';
    if (isSave && (!(await form.trigger()) || durationError)) {
      return;
    }
    const requests = buildRequests(name);
    if (requests.length > 0) {
      await submitAndLeave({ requests, sentMessage: SUCCESS_MESSAGES[name] });
      return;
    }
    if (wasRejected && failedItem.kind === updateEntryKind.name) {
      // The form was changed back to the saved values.
      await outbox.discardItem(failedItem.id);
    }
    discardGuard.leaveScreen();
  }

  const command = useAsyncAction(runCommand);

  return {
    fields,
    setFields(nextFields) {
      form.reset(nextFields);
      command.clearError();
    },
    durationError,
    locationError: form.formState.errors.locationId && 'Choose a location.',
    forecast: forecastViolations(entryId, fields, hours.entries),
    savedEntry,
    hasConflict: hasVersionConflict(failedItem),
    failedItem,
    command,
    discardGuard,
  };
}
