import type { Person } from '../auth';
import { ApiError, DAY_MS } from '../common';
import type { EpaVersion } from './epas';
import type { NewObservation, Observation, ObservationRating } from './schemas';

/** How long a supervisor has to complete a request or to dispute a rating. */
export const OBSERVATION_EXPIRY_DAYS = 14;

export const OBSERVATION_COMPLETED = 'observation_completed';
export const OBSERVATION_DISPUTED = 'observation_disputed';
export const OBSERVATION_EXPIRED = 'observation_expired';

/** The stored status, refined by expiry and dispute. */
export type ObservationState = Observation['status'] | 'expired' | 'disputed';

export interface NewObservationContext {
  trainee: Person;
  epa: EpaVersion;
  /** Undefined for a supervisor who is not on the faculty list. */
  supervisor: Person | undefined;
  savedAt: Date;
  now: Date;
}

function hasExpired({ expiresAt }: Observation, now: Date): boolean {
  return expiresAt !== null && now.getTime() >= Date.parse(expiresAt);
}

export function getObservationState(
  observation: Observation,
  now: Date,
): ObservationState {
  if (observation.status === 'requested') {
    return hasExpired(observation, now) ? 'expired' : 'requested';
  }
  return observation.disputedAt ? 'disputed' : 'completed';
}

/** Returns undefined until the observation is rated. */
export function getObservationLevelLabel({
  level,
  levels,
}: Pick<Observation, 'level' | 'levels'>): string | undefined {
  return level === null ? undefined : levels[level - 1];
}

function applyRating(
  observation: Observation,
  { level, comment }: ObservationRating,
  savedAt: Date,
): Observation {
  if (level > observation.levels.length) {
    throw new ApiError(
      422,
      'invalid_level',
      `Choose a level from 1 to ${observation.levels.length}.`,
    );
  }
  return {
    ...observation,
    status: 'completed',
    level,
    comment,
    attested: true,
    completedAt: savedAt.toISOString(),
  };
}

export function createObservation(
  input: NewObservation,
  { trainee, epa, supervisor, savedAt, now }: NewObservationContext,
): Observation {
  // Counted from `now`, because the supervisor is not told until it has synced.
  const expiresAt = new Date(now.getTime() + OBSERVATION_EXPIRY_DAYS * DAY_MS);
  const observation: Observation = {
    id: input.id,
    traineeId: trainee.id,
    traineeName: trainee.fullName,
    epaId: epa.id,
    epaVersion: epa.version,
    epaCode: epa.code,
    epaTitle: epa.title,
    levels: epa.levels,
    supervisorId: supervisor?.id ?? null,
    supervisorName: supervisor?.fullName ?? '',
    mode: input.mode,
    status: 'requested',
    level: null,
    comment: '',
    attested: false,
    observedAt: savedAt.toISOString(),
    receivedAt: now.toISOString(),
    expiresAt: supervisor ? expiresAt.toISOString() : null,
    completedAt: null,
    disputedAt: null,
    version: 1,
  };
  if (input.mode === 'request') {
    return observation;
  }
  return {
    ...applyRating(observation, input, savedAt),
    supervisorName: input.supervisorName,
  };
}

export function assertObservationCompletable(
  observation: Observation,
  now: Date,
): void {
  if (observation.status === 'completed') {
    throw new ApiError(
      409,
      OBSERVATION_COMPLETED,
      'This observation has already been rated, and the rating is final.',
    );
  }
  if (hasExpired(observation, now)) {
    throw new ApiError(
      410,
      OBSERVATION_EXPIRED,
      `This request expired after ${OBSERVATION_EXPIRY_DAYS} days. Ask the trainee to send a new one.`,
    );
  }
}

export function completeObservation(
  observation: Observation,
  rating: ObservationRating,
  savedAt: Date,
): Observation {
  assertObservationCompletable(observation, savedAt);
  return {
    ...applyRating(observation, rating, savedAt),
    version: observation.version + 1,
  };
}

function getDisputeError(
  observation: Observation,
  now: Date,
): ApiError | undefined {
  if (observation.mode !== 'on_device') {
    return new ApiError(
      422,
      'observation_not_disputable',
      'Only an observation recorded on a trainee’s device can be disputed.',
    );
  }
  if (observation.disputedAt) {
    return new ApiError(
      409,
      OBSERVATION_DISPUTED,
      'This observation is already marked as disputed and left out of the trainee’s progress.',
    );
  }
  if (hasExpired(observation, now)) {
    return new ApiError(
      410,
      OBSERVATION_EXPIRED,
      `An observation can be disputed for ${OBSERVATION_EXPIRY_DAYS} days. Contact the program coordinator about this one.`,
    );
  }
  return undefined;
}

export function isObservationDisputable(
  observation: Observation,
  now: Date,
): boolean {
  return getDisputeError(observation, now) === undefined;
}

export function assertObservationDisputable(
  observation: Observation,
  now: Date,
): void {
  const error = getDisputeError(observation, now);
  if (error) {
    throw error;
  }
}

export function disputeObservation(
  observation: Observation,
  now: Date,
): Observation {
  assertObservationDisputable(observation, now);
  return {
    ...observation,
    disputedAt: now.toISOString(),
    version: observation.version + 1,
  };
}
