import type { ReportTrainee } from '@wardtally/domain';
import type { Queryable } from '../../../db/database';
import type { ReportScope } from '../report-scope';

export type Cell = string | number | null;

export interface SheetColumn {
  header: string;
  /** In characters. */
  width: number;
  /** Set if the cells are "YYYY-MM-DD" or "YYYY-MM-DD HH:mm". */
  type?: 'date' | 'timestamp';
}

export interface Sheet {
  name: string;
  columns: SheetColumn[];
  /** Writers encode one batch at a time, and other requests run in between. */
  rowBatches: AsyncIterable<Cell[][]>;
}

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
