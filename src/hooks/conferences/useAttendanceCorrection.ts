import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import {
  attendanceCorrectionSchema,
  type AttendanceCorrection,
  type ConferenceRosterEntry,
} from '@wardtally/domain';
import { useCallback, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { CONFERENCES_QUERY_KEY } from '../../services/conferences/conferenceQueries';
import { showSuccessToast } from '../../services/toast';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';
import { useOnlineWrite } from '../useOnlineWrite';

export interface CorrectionForm {
  /** Stays set after closing, so that the sheet keeps its text while it slides out. */
  entry: ConferenceRosterEntry | undefined;
  isOpen: boolean;
  isPending: boolean;
  error: Error | null;
  control: Control<AttendanceCorrection>;
  discardGuard: DiscardGuard;
  openForm(entry: ConferenceRosterEntry): void;
  closeForm(): void;
  submitForm(): void;
}

/** Marks an absent trainee present, or removes the record of a present one. */
export function useAttendanceCorrection(conferenceId: string): CorrectionForm {
  const [entry, setEntry] = useState<ConferenceRosterEntry>();
  const [isOpen, setIsOpen] = useState(false);
  const { control, formState, getValues, handleSubmit, reset } =
    useForm<AttendanceCorrection>({
      defaultValues: { reason: '' },
      resolver: zodResolver(attendanceCorrectionSchema),
    });

  // A screen lower in the stack cannot show the dialog.
  const isFocused = useIsFocused();
  const discardGuard = useDiscardGuard(formState.isDirty && isFocused);

  const write = useOnlineWrite({
    send: (api, correction: AttendanceCorrection, metadata) =>
      api.conferences.correctAttendance(conferenceId, correction, metadata),
    queryKeys: [CONFERENCES_QUERY_KEY],
    onSuccess(_attendance, { userId, action }) {
      reset({ userId, action, reason: '' });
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
    discardGuard,
    openForm,
    closeForm() {
      setIsOpen(false);
      write.clearError();
    },
    submitForm: handleSubmit(correction => write.run(correction)),
  };
}
