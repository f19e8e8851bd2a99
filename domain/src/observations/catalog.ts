import { z } from 'zod';

export const observationCatalogSchema = z.object({});
export type ObservationCatalog = z.infer<typeof observationCatalogSchema>;
