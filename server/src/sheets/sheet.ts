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
  rowBatches: AsyncIterable<Cell[][]> | Iterable<Cell[][]>;
}
