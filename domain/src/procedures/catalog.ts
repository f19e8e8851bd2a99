import { z } from 'zod';

export const procedureCatalogSchema = z.object({});
export type ProcedureCatalog = z.infer<typeof procedureCatalogSchema>;
