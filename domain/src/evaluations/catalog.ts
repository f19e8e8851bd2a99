import { z } from 'zod';

export const evaluationCatalogSchema = z.object({});
export type EvaluationCatalog = z.infer<typeof evaluationCatalogSchema>;
