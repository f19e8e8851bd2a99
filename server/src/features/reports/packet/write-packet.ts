import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { FONT_PATHS } from '../../../fonts';
import { drawEvaluations, drawObservations } from './assessment-sections';
import { drawHours, drawViolations } from './duty-sections';
import { applyTextStyle, CONTENT_WIDTH, MARGIN, type Pdf } from './layout';
import { formatPeriod, type Packet } from './packet';
import { drawSummary } from './summary-section';
import { drawAttendance, drawProcedures } from './table-sections';

const RESIDENT_SECTIONS = [
  drawSummary,
  drawHours,
  drawViolations,
  drawProcedures,
  drawEvaluations,
  drawObservations,
  drawAttendance,
];
const STUDENT_SECTIONS = [drawSummary, drawEvaluations, drawAttendance];

const PAGE_NUMBER_WIDTH = 80;

function drawFooters(pdf: Pdf, { trainee, range }: Packet): void {
  const pageCount = pdf.bufferedPageRange().count;
  for (let index = 0; index < pageCount; index += 1) {
    pdf.switchToPage(index);
    const y = pdf.page.maxY() + 16;
    // An explicit height keeps text in the margin from starting a new page.
    const box = { width: CONTENT_WIDTH, height: 14 };
    applyTextStyle(pdf, 'caption')
      .text(
        `Confidential · ${formatPeriod(range.from, range.to)} · ${trainee.fullName}`,
        MARGIN,
        y,
        {
          ...box,
          width: CONTENT_WIDTH - PAGE_NUMBER_WIDTH,
          ellipsis: true,
        },
      )
      .text(`Page ${index + 1} of ${pageCount}`, MARGIN, y, {
        ...box,
        align: 'right',
      });
  }
}

export async function writePacket(packet: Packet): Promise<Buffer> {
  // Imported on first use, which keeps it out of the server's idle memory.
  const { default: PDFDocument } = await import('pdfkit');
  const pdf = new PDFDocument({
    size: 'LETTER',
    margin: MARGIN,
    bufferPages: true,
    lang: 'en-US',
    displayTitle: true,
    info: {
      Title: `Review packet: ${packet.trainee.fullName}`,
      Creator: 'Wardtally',
    },
  });
  for (const [name, path] of Object.entries(FONT_PATHS)) {
    pdf.registerFont(name, path);
  }

  const sections = packet.trainee.hasResidentRecords
    ? RESIDENT_SECTIONS
    : STUDENT_SECTIONS;
  for (const drawSection of sections) {
    drawSection(pdf, packet);
    // Layout is synchronous, so other requests run between sections.
    await setImmediate();
  }
  drawFooters(pdf, packet);
  pdf.end();
  return buffer(pdf);
}
