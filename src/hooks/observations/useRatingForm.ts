import { zodResolver } from '@hookform/resolvers/zod';
import {
  observationRatingSchema,
  type Observation,
  type ObservationRating,
} from '@wardtally/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { buildCompleteRequest } from '../../services/observations/observationRequests';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';
import { useSubmitAndLeave } from '../forms/useSubmitAndLeave';

export interface RatingForm {
  form: UseFormReturn<
    z.input<typeof observationRatingSchema>,
    unknown,
    ObservationRating
  >;
  submit: AsyncAction;
  discardGuard: DiscardGuard;
}

/** The form in which a signed-in supervisor completes a request. */
export function useRatingForm(observation: Observation): RatingForm {
  const form = useForm({
    resolver: zodResolver(observationRatingSchema),
    defaultValues: { comment: '' },
  });
  const discardGuard = useDiscardGuard(
    Object.keys(form.formState.dirtyFields).length > 0,
  );
  const submitAndLeave = useSubmitAndLeave(discardGuard);

  const submit = useAsyncAction(() =>
    form.handleSubmit(rating =>
      submitAndLeave({
        requests: [buildCompleteRequest(observation, rating)],
        sentMessage: 'Rating submitted',
      }),
    )(),
  );
  return { form, submit, discardGuard };
}
