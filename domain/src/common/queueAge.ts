import { DAY_MS } from './dates';

/**
 * Up to this age, a queued write is validated against the time it was saved.
 * Scans have a shorter limit of their own.
 */
export const MAX_QUEUE_AGE_MS = 60 * DAY_MS;
