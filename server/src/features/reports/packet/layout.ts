// Lengths are in points, on a US Letter page. Blocks start at pdf.y and advance it.
import type { FONT_PATHS } from '../../../fonts';

export type Pdf = PDFKit.PDFDocument;

export const MARGIN = 54;
export const CONTENT_WIDTH = 612 - 2 * MARGIN;

export const COLORS = {
  brand: '#1a237e',
  tint: '#eef2ff',
  text: '#111827',
  muted: '#475569',
  line: '#d1d5db',
  warning: '#b45309',
  danger: '#b91c1c',
};

interface TextStyle {
  font: keyof typeof FONT_PATHS;
  size: number;
  color: string;
}

const TEXT_STYLES = {
  title: { font: 'bold', size: 24, color: COLORS.brand },
  heading: { font: 'bold', size: 14, color: COLORS.brand },
  label: { font: 'bold', size: 10, color: COLORS.text },
  body: { font: 'regular', size: 9.5, color: COLORS.text },
  cell: { font: 'regular', size: 8.5, color: COLORS.text },
  columnHeader: { font: 'bold', size: 8.5, color: COLORS.brand },
  caption: { font: 'regular', size: 8.5, color: COLORS.muted },
} satisfies Record<string, TextStyle>;
export type TextStyleName = keyof typeof TEXT_STYLES;

interface TextBox {
  x?: number;
  y?: number;
  width?: number;
  align?: 'left' | 'center' | 'right';
  color?: string;
}

export function applyTextStyle(pdf: Pdf, styleName: TextStyleName): Pdf {
  const { font, size, color } = TEXT_STYLES[styleName];
  return pdf.font(font).fontSize(size).fillColor(color).lineGap(2);
}

/** Composes accents and replaces control characters, which have no glyph. */
function normalizeText(text: string): string {
  return text.normalize('NFC').replace(/(?!\n)\p{Cc}/gu, ' ');
}

export function measureTextHeight(
  pdf: Pdf,
  text: string,
  styleName: TextStyleName,
  width = CONTENT_WIDTH,
): number {
  return applyTextStyle(pdf, styleName).heightOfString(normalizeText(text), {
    width,
  });
}

/** Wraps within the box, and continues on a new page if necessary. */
export function drawText(
  pdf: Pdf,
  text: string,
  styleName: TextStyleName,
  { x = MARGIN, y = pdf.y, width = CONTENT_WIDTH, align, color }: TextBox = {},
): void {
  applyTextStyle(pdf, styleName)
    .fillColor(color ?? TEXT_STYLES[styleName].color)
    .text(normalizeText(text), x, y, { width, align });
}

export function hasSpace(pdf: Pdf, height: number): boolean {
  return pdf.y + height <= pdf.page.maxY();
}

export function ensureSpace(pdf: Pdf, height: number): void {
  if (!hasSpace(pdf, height)) {
    pdf.addPage();
  }
}

export function drawRule(
  pdf: Pdf,
  y: number,
  {
    x = MARGIN,
    width = CONTENT_WIDTH,
    color = COLORS.line,
    thickness = 0.5,
  } = {},
): void {
  pdf
    .moveTo(x, y)
    .lineTo(x + width, y)
    .lineWidth(thickness)
    .stroke(color);
}

/** Keeps the heading on one page with the first `contentHeight` of its section. */
export function drawHeading(
  pdf: Pdf,
  title: string,
  summary: string,
  contentHeight = 70,
): void {
  pdf.y += 20;
  ensureSpace(pdf, 46 + contentHeight);
  pdf.outline.addItem(title);
  drawText(pdf, title, 'heading');
  drawRule(pdf, pdf.y + 1, { color: COLORS.brand, thickness: 1 });
  pdf.y += 7;
  drawText(pdf, summary, 'body', { color: COLORS.muted });
  pdf.y += 8;
}

export function drawQuotation(pdf: Pdf, text: string): void {
  const indent = 14;
  drawText(pdf, `“${text}”`, 'body', {
    x: MARGIN + indent,
    width: CONTENT_WIDTH - indent,
    color: COLORS.muted,
  });
  pdf.y += 3;
}
