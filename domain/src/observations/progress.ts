import { z } from 'zod';
import { createPageSchema, idSchema, instantSchema } from '../common';
import type { Observation } from './schemas';

export const MAX_EPA_PROGRESS_POINTS = 12;

const epaProgressPointSchema = z.object({
  observationId: idSchema,
  observedAt: instantSchema,
  level: z.int(),
  levelCount: z.int(),
  levelLabel: z.string(),
});
export type EpaProgressPoint = z.infer<typeof epaProgressPointSchema>;

/** A trainee's completed, undisputed observations of one EPA. */
const epaProgressSchema = z.object({
  epaId: idSchema,
  observationCount: z.int(),
  points: z
    .array(epaProgressPointSchema)
    .min(1)
    .describe(`The latest ${MAX_EPA_PROGRESS_POINTS}, oldest first.`),
});
export type EpaProgress = z.infer<typeof epaProgressSchema>;

export const epaProgressPageSchema = createPageSchema(epaProgressSchema);

/** Returns `progress` itself if `observation` is already in it or does not count. */
export function addToEpaProgress(
  progress: EpaProgress[],
  { id, epaId, observedAt, level, levels, disputedAt }: Observation,
): EpaProgress[] {
  const current = progress.find(item => item.epaId === epaId);
  const currentPoints = current?.points ?? [];
  const isIncluded = currentPoints.some(point => point.observationId === id);
  if (level === null || disputedAt !== null || isIncluded) {
    return progress;
  }
  const newPoint = {
    observationId: id,
    observedAt,
    level,
    levelCount: levels.length,
    levelLabel: levels[level - 1],
  };
  const points = [...currentPoints, newPoint]
    .sort(
      (first, second) =>
        Date.parse(first.observedAt) - Date.parse(second.observedAt),
    )
    .slice(-MAX_EPA_PROGRESS_POINTS);
  return [
    ...progress.filter(item => item !== current),
    { epaId, observationCount: (current?.observationCount ?? 0) + 1, points },
  ];
}

/** Omits the points whose scale has another number of levels than the latest. */
export function listComparableEpaPoints({
  points,
}: EpaProgress): EpaProgressPoint[] {
  const { levelCount } = points[points.length - 1];
  return points.filter(point => point.levelCount === levelCount);
}
