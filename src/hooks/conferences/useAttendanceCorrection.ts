import { zodResolver } from '@hookform/resolvers/zod';
import {
  attendanceCorrectionSchema,
  type AttendanceCorrection,
  type ConferenceRosterEntry,
} from '@wardtally/domain';
import { useCallback, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { CONFERENCES_QUERY_KEY } from '../../services/conferences/conferenceQueries';
import { showSuccessToast } from '../../services/toast';
import { useOnlineWrite } from '../useOnlineWrite';

export interface CorrectionForm {
  /** Stays set after closing, so that the sheet keeps its text while it slides out. */
  entry: ConferenceRosterEntry | undefined;
  isOpen: boolean;
  isPending: boolean;
  error: Error | null;
  control: Control<AttendanceCorrection>;
  openForm(entry: ConferenceRosterEntry): void;
  closeForm(): void;
  submitForm(): void;
}

/** Marks an absent trainee present, or removes the record of a present one. */
export function useAttendanceCorrection(conferenceId: string): CorrectionForm {
  const [entry, setEntry] = useState<ConferenceRosterEntry>();
  const [isOpen, setIsOpen] = useState(false);
  const { control, getValues, handleSubmit, reset } =
    useForm<AttendanceCorrection>({
      defaultValues: { reason: '' },
      resolver: zodResolver(attendanceCorrectionSchema),
    });

  const write = useOnlineWrite({
    send: (api, correction: AttendanceCorrection, metadata) =>
      api.conferences.correctAttendance(conferenceId, correction, metadata),
    queryKeys: [CONFERENCES_QUERY_KEY],
    onSuccess(_attendance, { action }) {
      setIsOpen(false);
      showSuccessToast(action === 'add' ? 'Marked present' : 'Record removed');
    },
    // The sheet may have been closed while the request was in flight.
    onError: () => setIsOpen(true),
  });

  const openForm = useCallback(
    (selected: ConferenceRosterEntry) => {
      const action = selected.attendance ? 'remove' : 'add';
      const draft = getValues();
      // Reopening the same correction keeps the reason that was typed.
      if (draft.userId !== selected.userId || draft.action !== action) {
        reset({ userId: selected.userId, action, reason: '' });
      }
      setEntry(selected);
      setIsOpen(true);
    },
    [getValues, reset],
  );

  return {
    entry,
    isOpen,
    isPending: write.isPending,
    error: write.error,
    control,
    openForm,
    closeForm() {
      setIsOpen(false);
      write.clearError();
    },
    submitForm: handleSubmit(correction => write.run(correction)),
  };
}
