// An EPA (entrustable professional activity) is called an "activity" on screen.
import { z } from 'zod';
import {
  ApiError,
  createPageSchema,
  createTextSchema,
  idSchema,
  versionSchema,
} from '../common';

export const MIN_EPA_LEVELS = 2;
export const MAX_EPA_LEVELS = 9;

export const epaFieldsSchema = z.object({
  code: createTextSchema(20).min(1, 'Enter a short code, such as GS 1.'),
  title: createTextSchema(160).min(1, 'Enter a title.'),
  levels: z
    .array(createTextSchema(160).min(1, 'Describe this level.'))
    .min(MIN_EPA_LEVELS)
    .max(MAX_EPA_LEVELS)
    .describe('From the most supervision to the least.'),
});
export type EpaFields = z.infer<typeof epaFieldsSchema>;

export const newEpaSchema = epaFieldsSchema.extend({ id: idSchema });
export type NewEpa = z.infer<typeof newEpaSchema>;

export const epaUpdateSchema = epaFieldsSchema.extend({
  retired: z.boolean(),
  version: versionSchema,
});
export type EpaUpdate = z.infer<typeof epaUpdateSchema>;

/** A retired EPA stays in the catalog, because old observations refer to it. */
export const epaSchema = epaUpdateSchema.extend({ id: idSchema });
export type Epa = z.infer<typeof epaSchema>;

export const epaPageSchema = createPageSchema(epaSchema);

/** The wording of an EPA at one version, which never changes. */
export type EpaVersion = Omit<Epa, 'retired'>;

export function hasEpaCode(epas: readonly EpaFields[], code: string): boolean {
  return epas.some(epa => epa.code.toLowerCase() === code.toLowerCase());
}

export function assertEpaCodeUnused(
  { id, code }: NewEpa,
  programEpas: readonly Epa[],
): void {
  const otherEpas = programEpas.filter(epa => epa.id !== id);
  if (hasEpaCode(otherEpas, code)) {
    throw new ApiError(
      409,
      'duplicate_code',
      `Another activity already has the code ${code}.`,
    );
  }
}

/** Sorts "EPA 2" before "EPA 10". */
export function sortByEpaCode<Item extends { code: string }>(
  items: readonly Item[],
): Item[] {
  const collator = new Intl.Collator('en', { numeric: true });
  return [...items].sort((first, second) =>
    collator.compare(first.code, second.code),
  );
}
