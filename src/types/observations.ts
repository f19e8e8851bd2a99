import type {
  Epa,
  EpaProgress,
  Observation,
  ObservationState,
  Person,
} from '@wardtally/domain';
import type { StatusDisplay } from './display';
import type { SyncState } from './sync';

export interface NewObservationParams {
  /** Set to replace a rejected outbox item. */
  observationId?: string;
  epaId?: string;
  /** null is a supervisor who is not on the faculty list. */
  supervisorId?: string | null;
}

export type ObservationsRoutes = {
  Observations: undefined;
  NewObservation: NewObservationParams;
  ObservationDetail: { observationId: string };
  RateObservation: { observationId: string };
  Epas: undefined;
  EpaEditor: { epaId?: string };
};

/** What the trainee has chosen before the supervisor rates. */
export interface ObservationDraft {
  id: string;
  epa: Epa;
  /** Undefined for a supervisor who is not on the faculty list. */
  supervisor: Person | undefined;
}

/** An observation including the changes that are not yet synced. */
export interface ObservationRow {
  observation: Observation;
  syncState?: SyncState;
}

export interface EpaProgressRow {
  epa: Epa;
  /** Undefined until the activity has been rated. */
  progress: EpaProgress | undefined;
}

export const OBSERVATION_STATE_DISPLAY: Record<
  ObservationState,
  Required<StatusDisplay>
> = {
  requested: { label: 'Requested', tone: 'pending', icon: 'email-outline' },
  completed: { label: 'Completed', tone: 'done', icon: 'eye-check-outline' },
  expired: { label: 'Expired', tone: 'neutral', icon: 'timer-off-outline' },
  disputed: { label: 'Disputed', tone: 'problem', icon: 'flag-outline' },
};
