import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { attestedRatingSchema, type AttestedRating } from '@wardtally/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import type { DiscardDialogProps } from '../../components/DiscardDialog';
import { buildCreateRequest } from '../../services/observations/observationRequests';
import { listQueuedObservations } from '../../services/observations/overlayObservations';
import type { ObservationDraft } from '../../types/observations';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useDisclosure } from '../useDisclosure';
import { useOutboxItems } from '../useOutboxItems';
import { useSession } from '../useSession';

export interface HandOverOptions {
  draft: ObservationDraft;
  onSaved(): void;
  onCancel(): void;
}

export interface HandOver {
  form: UseFormReturn<
    z.input<typeof attestedRatingSchema>,
    unknown,
    AttestedRating
  >;
  submit: AsyncAction;
  /** Asks first if the supervisor has entered anything. */
  requestCancel(): void;
  discardDialogProps: DiscardDialogProps;
}

export function useHandOver({
  draft,
  onSaved,
  onCancel,
}: HandOverOptions): HandOver {
  const { outbox, user } = useSession();
  const discardDialog = useDisclosure();
  // A rejected item keeps its comment, but must be rated and attested again.
  const rejectedObservation = listQueuedObservations(useOutboxItems()).find(
    ({ id }) => id === draft.id,
  );
  const form = useForm({
    resolver: zodResolver(attestedRatingSchema),
    defaultValues: {
      comment: rejectedObservation?.comment ?? '',
      supervisorName: '',
      attested: false,
    },
  });
  const hasInput = Object.keys(form.formState.dirtyFields).length > 0;
  const requestCancel = hasInput ? discardDialog.open : onCancel;

  // Going back would show the trainee's other observations to the supervisor.
  usePreventRemove(true, () => requestCancel());

  const submit = useAsyncAction(() =>
    form.handleSubmit(async rating => {
      await outbox.submitRequests([buildCreateRequest(draft, user, rating)]);
      onSaved();
    })(),
  );

  return {
    form,
    submit,
    requestCancel,
    discardDialogProps: {
      isVisible: discardDialog.isOpen,
      onConfirm: onCancel,
      onCancel: discardDialog.close,
    },
  };
}
