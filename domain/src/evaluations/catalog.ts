import { z } from 'zod';
import { evaluationFormSchema } from './formSchemas';

export const evaluationCatalogSchema = z.object({
  forms: z.array(evaluationFormSchema).describe('Omits retired forms.'),
});
export type EvaluationCatalog = z.infer<typeof evaluationCatalogSchema>;
