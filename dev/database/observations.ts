// Inserts EPAs and observations directly, for the sample data and for tests.
import { randomUUID } from 'node:crypto';
import {
  completeObservation,
  createObservation,
  disputeObservation,
  STARTER_EPAS,
  type Epa,
  type NewObservation,
  type Observation,
  type ObservationRating,
} from '@wardtally/domain';
import type { Queryable } from '../../server/src/db/database';
import { insertEpa } from '../../server/src/features/observations/epas.queries';
import { insertObservation } from '../../server/src/features/observations/observations.queries';
import type { UserRecord } from './records';

export interface ObservationSpec {
  trainee: UserRecord;
  supervisor: UserRecord;
  epa: Epa;
  observedAt: Date;
  /** Without a rating, the observation is an unanswered request. */
  rating?: ObservationRating;
  isOnDevice?: boolean;
  isDisputed?: boolean;
}

export async function insertStarterEpas(
  database: Queryable,
  programId: string,
): Promise<Epa[]> {
  const epas: Epa[] = [];
  for (const fields of STARTER_EPAS) {
    epas.push(
      await insertEpa(database, programId, { ...fields, id: randomUUID() }),
    );
  }
  return epas;
}

function buildInput({
  epa,
  supervisor,
  rating,
  isOnDevice,
}: ObservationSpec): NewObservation {
  const ids = { id: randomUUID(), epaId: epa.id, supervisorId: supervisor.id };
  if (!rating || !isOnDevice) {
    return { ...ids, mode: 'request' };
  }
  return {
    ...ids,
    ...rating,
    mode: 'on_device',
    supervisorName: supervisor.fullName,
    attested: true,
  };
}

export async function insertObservationFromSpec(
  database: Queryable,
  spec: ObservationSpec,
): Promise<Observation> {
  const { trainee, observedAt, rating } = spec;
  let observation = createObservation(buildInput(spec), {
    ...spec,
    savedAt: observedAt,
    now: observedAt,
  });
  if (rating && observation.status === 'requested') {
    observation = completeObservation(observation, rating, observedAt);
  }
  if (spec.isDisputed) {
    observation = disputeObservation(observation, observedAt);
  }
  await insertObservation(database, trainee.programId, observation);
  return observation;
}
