import { SUPERVISION_LABELS } from '@wardtally/domain';
import { formatPrivilegeStatus } from '../labels';
import { listReviewPrivileges } from '../queries/procedures.queries';
import type { TraineeReport } from './trainee-report';

export const PROCEDURE_COUNTS_REPORT: TraineeReport = {
  name: 'Procedure counts',
  columns: [
    { header: 'Procedure', width: 32 },
    { header: 'Department', width: 24 },
    { header: 'Confirmed in period', width: 21 },
    { header: 'Confirmed in total', width: 20 },
    { header: 'Target', width: 10 },
    { header: 'Status', width: 14 },
    { header: 'Supervision', width: 30 },
    { header: 'Reason for own level', width: 50 },
  ],
  async listRows(database, scope, trainee) {
    const privileges = await listReviewPrivileges(database, scope, trainee);
    return privileges.map(privilege => [
      privilege.procedureName,
      privilege.departmentName,
      privilege.completedInRange,
      privilege.completed,
      privilege.target || null,
      formatPrivilegeStatus(privilege),
      SUPERVISION_LABELS[privilege.supervision],
      privilege.supervisionReason,
    ]);
  },
};
