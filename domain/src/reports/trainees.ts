import { z } from 'zod';
import { programMemberSchema } from '../auth';
import { createPageSchema, idSchema } from '../common';

export const reportTraineeSchema = programMemberSchema.extend({
  homeDepartmentId: idSchema,
  isCurrent: z
    .boolean()
    .describe('False once deactivated or moved to a staff role.'),
});
export type ReportTrainee = z.infer<typeof reportTraineeSchema>;

export const reportTraineePageSchema = createPageSchema(reportTraineeSchema);

/** Students have no hours, targets or observations. */
export function hasResidentRecords({ role }: ReportTrainee): boolean {
  return role !== 'ume';
}

export function describeReportTrainee({
  role,
  isCurrent,
}: ReportTrainee): string {
  if (!isCurrent) {
    return 'Former trainee';
  }
  return role === 'ume' ? 'Medical student' : 'Resident or fellow';
}
