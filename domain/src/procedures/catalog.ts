import { z } from 'zod';
import { idSchema } from '../common';
import { logFieldSchema, logFieldsVersionSchema } from './logFields';
import { targetUpdateSchema } from './privileges';

/** A retired procedure stays in the catalog, because old logs refer to it. */
export const procedureSchema = z.object({
  id: idSchema,
  name: z.string(),
  locationIds: z.array(idSchema),
  retired: z.boolean(),
  ...targetUpdateSchema.shape,
});
export type Procedure = z.infer<typeof procedureSchema>;

export const procedureCatalogSchema = z.object({
  procedures: z.array(procedureSchema),
  requiredLogFields: z.array(logFieldSchema),
  logFieldsVersion: logFieldsVersionSchema,
});
export type ProcedureCatalog = z.infer<typeof procedureCatalogSchema>;
