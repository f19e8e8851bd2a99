import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../common';
import { supervisionSchema } from '../procedures';

export const supervisionOverrideFieldsSchema = z.object({
  supervision: supervisionSchema
    .nullable()
    .describe('Null returns the trainee to the level of the procedure.'),
  reason: createTextSchema(300).min(1, 'Give a reason.'),
});
export type SupervisionOverrideFields = z.infer<
  typeof supervisionOverrideFieldsSchema
>;

export const supervisionOverrideUpdateSchema =
  supervisionOverrideFieldsSchema.extend({
    version: z.int32().min(0).describe('0 if the level was never set.'),
  });
export type SupervisionOverrideUpdate = z.infer<
  typeof supervisionOverrideUpdateSchema
>;

/** One trainee's own supervision level for a procedure, in every department. */
export const supervisionOverrideSchema = supervisionOverrideUpdateSchema.extend(
  {
    userId: idSchema,
    procedureId: idSchema,
    updatedAt: instantSchema,
  },
);
export type SupervisionOverride = z.infer<typeof supervisionOverrideSchema>;
