import { z } from 'zod';
import { epaSchema } from './epas';

export const observationCatalogSchema = z.object({ epas: z.array(epaSchema) });
export type ObservationCatalog = z.infer<typeof observationCatalogSchema>;
