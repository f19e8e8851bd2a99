import { z } from 'zod';
import { personSchema } from '../auth';
import { idSchema, versionSchema } from '../common';
import { procedureCatalogSchema } from '../procedures';
import { evaluationCatalogSchema } from '../evaluations';
import { observationCatalogSchema } from '../observations';

export const departmentSchema = z.object({
  id: idSchema,
  name: z.string(),
  programId: idSchema,
  retired: z.boolean(),
  version: versionSchema,
});
export type Department = z.infer<typeof departmentSchema>;

/** A retired location stays in the catalog, because old records refer to it. */
export const locationSchema = z.object({
  id: idSchema,
  name: z.string(),
  departmentId: idSchema,
  retired: z.boolean(),
  version: versionSchema,
});
export type Location = z.infer<typeof locationSchema>;

export const catalogSchema = z.object({
  departments: z.array(departmentSchema),
  locations: z.array(locationSchema),
  faculty: z.array(personSchema),
  ...procedureCatalogSchema.shape,
  ...evaluationCatalogSchema.shape,
  ...observationCatalogSchema.shape,
});
export type Catalog = z.infer<typeof catalogSchema>;
