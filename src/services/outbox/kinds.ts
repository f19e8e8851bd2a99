import { HOUR_OUTBOX_KINDS } from '../hours/hourOutboxKinds';
import { PROCEDURE_OUTBOX_KINDS } from '../procedures/procedureOutboxKinds';
import { EVALUATION_OUTBOX_KINDS } from '../evaluations/evaluationOutboxKinds';
import { OBSERVATION_OUTBOX_KINDS } from '../observations/observationOutboxKinds';
import { CONFERENCE_OUTBOX_KINDS } from '../conferences/conferenceOutboxKinds';
import type { OutboxKind } from './types';

const OUTBOX_KINDS: OutboxKind[] = [
  ...HOUR_OUTBOX_KINDS,
  ...PROCEDURE_OUTBOX_KINDS,
  ...EVALUATION_OUTBOX_KINDS,
  ...OBSERVATION_OUTBOX_KINDS,
  ...CONFERENCE_OUTBOX_KINDS,
];

export function getOutboxKind(name: string): OutboxKind {
  const kind = OUTBOX_KINDS.find(candidate => candidate.name === name);
  if (!kind) {
    throw new Error(`Outbox kind "${name}" is not in OUTBOX_KINDS`);
  }
  return kind;
}
