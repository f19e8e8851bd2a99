import { DAY_MS } from '@wardtally/domain';
import type { Cell, SheetColumn } from './sheet';
import {
  SPREADSHEET_NAMESPACE,
  STYLE_INDEXES,
  XML_DECLARATION,
} from './workbook-parts';

/** A spreadsheet stores a date as the number of days since this instant. */
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);

// Characters that XML forbids, and an underscore that would start an escape.
const UNSAFE_CHARACTERS = /[^\t\n\r -\uFFFD]|_(?=x[\dA-Fa-f]{4}_)/g;

function escapeText(text: string): string {
  return text
    .replace(
      UNSAFE_CHARACTERS,
      character =>
        `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    )
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

/** Returns "A" for 0 and "AA" for 26. */
function getColumnName(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26
    ? letter
    : getColumnName(Math.floor(index / 26) - 1) + letter;
}

function toSerialDate(localTimestamp: string): number {
  const [date, time = '00:00'] = localTimestamp.split(' ');
  return (Date.parse(`${date}T${time}Z`) - SERIAL_EPOCH_MS) / DAY_MS;
}

/** An inline string is never evaluated, whatever it starts with. */
function buildTextCell(
  reference: string,
  text: string,
  styleIndex: number,
): string {
  return `<c r="${reference}" s="${styleIndex}" t="inlineStr"><is><t>${escapeText(text)}</t></is></c>`;
}

function buildCell(
  reference: string,
  cell: Cell,
  { type }: SheetColumn,
): string {
  if (cell === null || cell === '') {
    return '';
  }
  if (typeof cell === 'number') {
    return `<c r="${reference}"><v>${cell}</v></c>`;
  }
  return type
    ? `<c r="${reference}" s="${STYLE_INDEXES[type]}"><v>${toSerialDate(cell)}</v></c>`
    : buildTextCell(reference, cell, STYLE_INDEXES.text);
}

/** `rowNumber` starts at 2, below the header. */
export function buildRowXml(
  columns: readonly SheetColumn[],
  cells: readonly Cell[],
  rowNumber: number,
): string {
  const cellsXml = cells.map((cell, index) =>
    buildCell(getColumnName(index) + rowNumber, cell, columns[index]),
  );
  return `<row r="${rowNumber}">${cellsXml.join('')}</row>`;
}

/** Includes the header row, which is frozen. */
export function buildWorksheetStart(columns: readonly SheetColumn[]): string {
  return [
    `${XML_DECLARATION}<worksheet xmlns="${SPREADSHEET_NAMESPACE}">`,
    '<sheetViews><sheetView workbookViewId="0">',
    '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>',
    '</sheetView></sheetViews><cols>',
    ...columns.map(
      ({ width }, index) =>
        `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
    ),
    '</cols><sheetData><row r="1">',
    ...columns.map(({ header }, index) =>
      buildTextCell(`${getColumnName(index)}1`, header, STYLE_INDEXES.header),
    ),
    '</row>',
  ].join('');
}

export const WORKSHEET_END = '</sheetData></worksheet>';
