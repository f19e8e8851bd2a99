import type { OutboxKind } from '../outbox/types';

export const EVALUATION_OUTBOX_KINDS: OutboxKind[] = [];
