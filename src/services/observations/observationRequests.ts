// Builds outbox requests. The domain's rules run first, so they apply offline too.
import {
  completeObservation,
  createObservation,
  newObservationSchema,
  type AttestedRating,
  type Observation,
  type ObservationRating,
  type Person,
} from '@wardtally/domain';
import type { ObservationDraft } from '../../types/observations';
import { buildRequest } from '../outbox/items';
import type { OutboxRequest } from '../outbox/types';
import {
  completeObservationKind,
  createObservationKind,
} from './observationOutboxKinds';

/** Without `rating`, the observation is a request to the supervisor. */
export function buildCreateRequest(
  { id, epa, supervisor }: ObservationDraft,
  trainee: Person,
  rating?: AttestedRating,
): OutboxRequest {
  const body = newObservationSchema.parse({
    id,
    epaId: epa.id,
    epaVersion: epa.version,
    supervisorId: supervisor?.id,
    mode: rating ? 'on_device' : 'request',
    ...rating,
  });
  const now = new Date();
  const preview = createObservation(body, {
    trainee,
    epa,
    supervisor,
    savedAt: now,
    now,
  });
  return buildRequest(createObservationKind, [{ id }], { body, preview });
}

export function buildCompleteRequest(
  observation: Observation,
  rating: ObservationRating,
): OutboxRequest {
  return buildRequest(completeObservationKind, [observation], {
    body: rating,
    preview: completeObservation(observation, rating, new Date()),
  });
}
