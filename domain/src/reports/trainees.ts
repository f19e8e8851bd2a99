import { z } from 'zod';
import { programMemberSchema } from '../auth';
import { createPageSchema, idSchema } from '../common';

export const reportTraineeSchema = programMemberSchema.extend({
  homeDepartmentId: idSchema,
  isCurrent: z
    .boolean()
    .describe('False once deactivated or moved to a staff role.'),
  hasResidentRecords: z
    .boolean()
    .describe(
      'True for a resident or fellow, and for anyone who has hours, procedure logs or observations.',
    ),
});
export type ReportTrainee = z.infer<typeof reportTraineeSchema>;

export const reportTraineePageSchema = createPageSchema(reportTraineeSchema);

export function describeReportTrainee({
  role,
  isCurrent,
}: ReportTrainee): string {
  if (!isCurrent) {
    return 'Former trainee';
  }
  return role === 'ume' ? 'Medical student' : 'Resident or fellow';
}
