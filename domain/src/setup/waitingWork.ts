import { z } from 'zod';
import type { Person } from '../auth';
import { ApiError, createPageSchema, idSchema, instantSchema } from '../common';

/** The most items that are listed, and so redirected, at a time. */
export const MAX_WAITING_ITEMS = 200;

/** Open work whose assignee was deactivated or has a role that cannot do it. */
const waitingItemSchema = z.object({
  id: idSchema,
  kind: z.enum(['procedure_log', 'evaluation', 'observation']),
  title: z.string().describe('The name of the procedure, form or activity.'),
  traineeId: idSchema,
  traineeName: z.string(),
  waitingSince: instantSchema,
});
export type WaitingItem = z.infer<typeof waitingItemSchema>;
export type WaitingItemKind = WaitingItem['kind'];

export const waitingItemPageSchema = createPageSchema(waitingItemSchema);

export const workRedirectionSchema = z.object({
  facultyId: idSchema,
  itemIds: z.array(idSchema).min(1).max(MAX_WAITING_ITEMS),
});
export type WorkRedirection = z.infer<typeof workRedirectionSchema>;

export const workRedirectionResultSchema = z.object({
  redirectedCount: z.int(),
  withdrawnCount: z
    .int()
    .describe('Evaluations that the faculty member already had.'),
});
export type WorkRedirectionResult = z.infer<typeof workRedirectionResultSchema>;

/** Returns the items with `itemIds`, or throws unless all can go to `faculty`. */
export function selectRedirectableItems(
  waitingItems: readonly WaitingItem[],
  itemIds: readonly string[],
  faculty: Person,
): WaitingItem[] {
  const selectedIds = new Set(itemIds);
  const items = waitingItems.filter(({ id }) => selectedIds.has(id));
  if (items.length < selectedIds.size) {
    throw new ApiError(
      404,
      'not_found',
      'Some of this work is no longer waiting. Check the list and try again.',
    );
  }
  if (items.some(({ traineeId }) => traineeId === faculty.id)) {
    throw new ApiError(
      422,
      'own_work',
      `${faculty.fullName} cannot assess their own work as a trainee. Leave it out, or choose someone else.`,
    );
  }
  return items;
}
