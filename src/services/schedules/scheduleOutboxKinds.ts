import type { OutboxKind } from '../outbox/types';

export const SCHEDULE_OUTBOX_KINDS: OutboxKind[] = [];
