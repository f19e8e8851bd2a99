import { z } from 'zod';
import { createPageSchema, idSchema, versionSchema } from '../common';

const MAX_TARGET = 9999;
const TARGET_MESSAGE = `Enter a whole number from 0 to ${MAX_TARGET}.`;

export const SUPERVISION_LEVELS = [
  'direct',
  'indirect_immediate',
  'indirect_available',
  'oversight',
] as const;
export const supervisionSchema = z.enum(SUPERVISION_LEVELS);
export type Supervision = z.infer<typeof supervisionSchema>;

export const SUPERVISION_LABELS: Record<Supervision, string> = {
  direct: 'Direct supervision',
  indirect_immediate: 'Indirect, immediately available',
  indirect_available: 'Indirect, supervisor available',
  oversight: 'Oversight',
};

export const PRIVILEGE_STATUS_LABELS: Record<PrivilegeStatus, string> = {
  in_progress: 'In progress',
  achieved: 'Achieved',
};

export const NO_TARGET_LABEL = 'No target set';

const targetSchema = z
  .int(TARGET_MESSAGE)
  .min(0, TARGET_MESSAGE)
  .max(MAX_TARGET, TARGET_MESSAGE);

/** A target as typed into a form or sent in a query string. */
export const targetTextSchema = z
  .string()
  .trim()
  .regex(/^\d+$/, TARGET_MESSAGE)
  .transform(Number)
  .pipe(targetSchema);

export const targetUpdateSchema = z.object({
  target: targetSchema,
  supervision: supervisionSchema,
  version: versionSchema,
});
export type TargetUpdate = z.infer<typeof targetUpdateSchema>;

export const targetImpactQuerySchema = z.object({ target: targetTextSchema });
export type TargetImpactQuery = z.infer<typeof targetImpactQuerySchema>;

/** The numbers of trainees who would lose or gain "achieved" in any department. */
export const targetImpactSchema = z.object({
  losingCount: z.int(),
  gainingCount: z.int(),
});
export type TargetImpact = z.infer<typeof targetImpactSchema>;

export const privilegeSchema = z.object({
  userId: idSchema,
  procedureId: idSchema,
  procedureName: z.string(),
  departmentId: idSchema,
  departmentName: z.string(),
  target: targetSchema,
  completed: z.int(),
  status: z.enum(['in_progress', 'achieved']),
  supervision: supervisionSchema,
  supervisionReason: z
    .string()
    .nullable()
    .describe('Null unless a coordinator set the trainee’s own level.'),
});
export type Privilege = z.infer<typeof privilegeSchema>;
export type PrivilegeStatus = Privilege['status'];

export const privilegePageSchema = createPageSchema(privilegeSchema);

export function getPrivilegeStatus(
  completed: number,
  target: number,
): PrivilegeStatus {
  return target > 0 && completed >= target ? 'achieved' : 'in_progress';
}

/** `counts` has one row for each trainee and department. */
export function computeTargetImpact(
  counts: readonly Pick<Privilege, 'userId' | 'completed'>[],
  currentTarget: number,
  nextTarget: number,
): TargetImpact {
  function countTraineesChangingTo(status: PrivilegeStatus): number {
    const changedRows = counts.filter(
      ({ completed }) =>
        getPrivilegeStatus(completed, currentTarget) !== status &&
        getPrivilegeStatus(completed, nextTarget) === status,
    );
    return new Set(changedRows.map(row => row.userId)).size;
  }

  return {
    losingCount: countTraineesChangingTo('in_progress'),
    gainingCount: countTraineesChangingTo('achieved'),
  };
}
