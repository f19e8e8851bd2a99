import { HOUR_OUTBOX_KINDS } from '../hours/hourOutboxKinds';
import type { OutboxKind } from './types';

const OUTBOX_KINDS: OutboxKind[] = [...HOUR_OUTBOX_KINDS];

export function getOutboxKind(name: string): OutboxKind {
  const kind = OUTBOX_KINDS.find(candidate => candidate.name === name);
  if (!kind) {
    throw new Error(`Outbox kind "${name}" is not in OUTBOX_KINDS`);
  }
  return kind;
}
