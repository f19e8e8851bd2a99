import {
  ApiError,
  type ProgramReportKind,
  type ReportTrainee,
} from '@wardtally/domain';
import type { Queryable } from '../../../db/database';
import type { Cell, Sheet, SheetColumn } from '../../../sheets/sheet';
import type { ReportScope } from '../report-scope';
import { EVALUATIONS_REPORT, OBSERVATIONS_REPORT } from './assessment-reports';
import { ATTENDANCE_REPORT } from './attendance-report';
import { HOURS_REPORT, VIOLATIONS_REPORT } from './duty-reports';
import { PROCEDURE_COUNTS_REPORT } from './procedure-counts-report';
import type { TraineeReport } from './trainee-report';

// The server and the phone each hold the finished file in memory.
const MAX_ROW_COUNT = 400_000;

const REPORTS: Record<ProgramReportKind, TraineeReport> = {
  hours: HOURS_REPORT,
  violations: VIOLATIONS_REPORT,
  'procedure-counts': PROCEDURE_COUNTS_REPORT,
  evaluations: EVALUATIONS_REPORT,
  observations: OBSERVATIONS_REPORT,
  attendance: ATTENDANCE_REPORT,
};

const TRAINEE_COLUMNS: SheetColumn[] = [
  { header: 'Trainee', width: 24 },
  { header: 'Email', width: 28 },
];

/** Loads the rows one trainee at a time, as the writer consumes them. */
export function buildProgramSheet(
  database: Queryable,
  scope: ReportScope,
  kind: ProgramReportKind,
  trainees: readonly ReportTrainee[],
): Sheet {
  const report = REPORTS[kind];

  async function* generateRowBatches(): AsyncGenerator<Cell[][]> {
    let rowCount = 0;
    for (const trainee of trainees) {
      const rows = await report.listRows(database, scope, trainee);
      rowCount += rows.length;
      if (rowCount > MAX_ROW_COUNT) {
        throw new ApiError(
          422,
          'report_too_large',
          'This report has too many rows. Choose a shorter period or one trainee.',
        );
      }
      yield rows.map(row => [trainee.fullName, trainee.email, ...row]);
    }
  }

  return {
    name: report.name,
    columns: [...TRAINEE_COLUMNS, ...report.columns],
    rowBatches: generateRowBatches(),
  };
}
