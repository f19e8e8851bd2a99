import type { OutboxKind } from '../outbox/types';

export const CONFERENCE_OUTBOX_KINDS: OutboxKind[] = [];
