import { z } from 'zod';

// PostgreSQL rejects NUL in text and unpaired surrogates in jsonb.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

function hasSupportedYear(isoValue: string): boolean {
  return isoValue >= '1900' && isoValue < '2200';
}
const YEAR_MESSAGE = 'The year must be between 1900 and 2199.';

/** Lowercased, because ids are compared with those that PostgreSQL returns. */
export const idSchema = z.uuid().toLowerCase();

export const dateSchema = z.iso.date().refine(hasSupportedYear, YEAR_MESSAGE);

export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine(hasSupportedYear, YEAR_MESSAGE);

export const versionSchema = z.int32().min(1);

export const versionBodySchema = z.object({ version: versionSchema });
export type VersionBody = z.infer<typeof versionBodySchema>;

export const versionQuerySchema = z.object({
  version: z.coerce.number().pipe(versionSchema),
});

export const recordVersionSchema = z.object({
  id: idSchema,
  version: versionSchema,
});
export type RecordVersion = z.infer<typeof recordVersionSchema>;

/** The schema of every free-text input: trimmed, bounded and storable. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine(
      text => !UNSTORABLE_CHARACTER.test(text),
      'This text contains a character that cannot be saved.',
    );
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<Page<Item>> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(500).optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const okSchema = z.object({ ok: z.literal(true) });
export type Ok = z.infer<typeof okSchema>;
