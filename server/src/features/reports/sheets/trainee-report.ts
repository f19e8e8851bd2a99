import type { ReportTrainee } from '@wardtally/domain';
import type { Queryable } from '../../../db/database';
import type { Cell, SheetColumn } from '../../../sheets/sheet';
import type { ReportScope } from '../report-scope';

/** Defines a report whose rows each belong to one trainee. */
export interface TraineeReport {
  name: string;
  columns: SheetColumn[];
  listRows(
    database: Queryable,
    scope: ReportScope,
    trainee: ReportTrainee,
  ): Promise<Cell[][]>;
}
