import type { OutboxKind } from '../outbox/types';

export const OBSERVATION_OUTBOX_KINDS: OutboxKind[] = [];
