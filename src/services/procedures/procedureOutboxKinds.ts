import type { OutboxKind } from '../outbox/types';

export const PROCEDURE_OUTBOX_KINDS: OutboxKind[] = [];
