import {
  COLORS,
  CONTENT_WIDTH,
  drawRule,
  drawText,
  ensureSpace,
  hasSpace,
  MARGIN,
  measureTextHeight,
  type Pdf,
  type TextStyleName,
} from './layout';

const CELL_PADDING = 4;
const HEADER_HEIGHT = 22;

export interface TableColumn {
  header: string;
  width: number;
  align?: 'center';
}

function measureRowHeight(
  pdf: Pdf,
  columns: readonly TableColumn[],
  cells: readonly string[],
  styleName: TextStyleName,
): number {
  const heights = cells.map((text, index) =>
    measureTextHeight(
      pdf,
      text,
      styleName,
      columns[index].width - 2 * CELL_PADDING,
    ),
  );
  return Math.max(...heights) + 2 * CELL_PADDING;
}

function drawRow(
  pdf: Pdf,
  columns: readonly TableColumn[],
  cells: readonly string[],
  styleName: TextStyleName,
): void {
  const top = pdf.y;
  let left = MARGIN;
  columns.forEach(({ width, align }, index) => {
    drawText(pdf, cells[index], styleName, {
      x: left + CELL_PADDING,
      y: top + CELL_PADDING + 1,
      width: width - 2 * CELL_PADDING,
      align,
    });
    left += width;
  });
  pdf.y = top + measureRowHeight(pdf, columns, cells, styleName);
  drawRule(pdf, pdf.y);
}

function drawHeaderRow(pdf: Pdf, columns: readonly TableColumn[]): void {
  const headers = columns.map(column => column.header);
  const height = measureRowHeight(pdf, columns, headers, 'columnHeader');
  pdf.rect(MARGIN, pdf.y, CONTENT_WIDTH, height).fill(COLORS.tint);
  drawRow(pdf, columns, headers, 'columnHeader');
}

/** Repeats the header on each page. Draws nothing if `rows` is empty. */
export function drawTable(
  pdf: Pdf,
  columns: readonly TableColumn[],
  rows: readonly string[][],
): void {
  if (rows.length === 0) {
    return;
  }
  ensureSpace(
    pdf,
    HEADER_HEIGHT + measureRowHeight(pdf, columns, rows[0], 'cell'),
  );
  drawHeaderRow(pdf, columns);
  for (const cells of rows) {
    if (!hasSpace(pdf, measureRowHeight(pdf, columns, cells, 'cell'))) {
      pdf.addPage();
      drawHeaderRow(pdf, columns);
    }
    drawRow(pdf, columns, cells, 'cell');
  }
}
