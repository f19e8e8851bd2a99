import {
  getObservationLevelLabel,
  type NewObservation,
  type Observation,
  type ObservationRating,
} from '@wardtally/domain';
import type { OutboxKind } from '../outbox/types';
import { cacheObservation, OBSERVATIONS_QUERY_KEY } from './observationQueries';

interface ObservationPayload<Body> {
  body: Body;
  /** The expected result. It is not sent, and is shown until the item syncs. */
  preview: Observation;
}

type ObservationKind<Body> = OutboxKind<ObservationPayload<Body>, Observation>;

function describeInput(observation: Observation, personName: string): string {
  return [
    observation.epaTitle,
    personName,
    getObservationLevelLabel(observation),
    observation.comment,
  ]
    .filter(Boolean)
    .join(' · ');
}

export const createObservationKind: ObservationKind<NewObservation> = {
  name: 'observations.create',
  queryKey: OBSERVATIONS_QUERY_KEY,
  sendItem: (api, { payload }, metadata) =>
    api.observations.createObservation(payload.body, metadata),
  updateCache: cacheObservation,
  describeItem: ({ preview }) => ({
    title: preview.mode === 'request' ? 'Observation request' : 'Observation',
    detail: describeInput(preview, preview.supervisorName),
  }),
  getEditRoute: ({ payload }) => {
    const { id, epaId, supervisorId } = payload.preview;
    return {
      name: 'NewObservation',
      params: { observationId: id, epaId, supervisorId },
    };
  },
};

/** Has no edit route: no edit helps once a request is completed or expired. */
export const completeObservationKind: ObservationKind<ObservationRating> = {
  name: 'observations.complete',
  queryKey: OBSERVATIONS_QUERY_KEY,
  sendItem: (api, { records, payload }, metadata) =>
    api.observations.completeObservation(records[0].id, payload.body, metadata),
  updateCache: cacheObservation,
  describeItem: ({ preview }) => ({
    title: 'Observation rating',
    detail: describeInput(preview, preview.traineeName),
  }),
};

export const OBSERVATION_OUTBOX_KINDS: OutboxKind[] = [
  createObservationKind,
  completeObservationKind,
];
