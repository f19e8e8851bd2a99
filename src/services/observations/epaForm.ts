import {
  DEFAULT_EPA_LEVELS,
  epaFieldsSchema,
  type Epa,
} from '@wardtally/domain';
import { z } from 'zod';

/** Levels are wrapped in objects, because useFieldArray cannot hold strings. */
export const epaFormSchema = epaFieldsSchema.extend({
  levels: z
    .array(z.object({ label: epaFieldsSchema.shape.levels.element }))
    .transform(levels => levels.map(level => level.label)),
  retired: z.boolean(),
});
export type EpaFormInput = z.input<typeof epaFormSchema>;
export type EpaFormOutput = z.output<typeof epaFormSchema>;

export function buildEpaFormInput(epa: Epa | undefined): EpaFormInput {
  return {
    code: epa?.code ?? '',
    title: epa?.title ?? '',
    levels: (epa?.levels ?? DEFAULT_EPA_LEVELS).map(label => ({ label })),
    retired: epa?.retired ?? false,
  };
}
