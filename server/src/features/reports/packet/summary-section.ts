import {
  countReviewEvaluations,
  countReviewObservations,
  describeReportTrainee,
  formatCount,
  formatHours,
  formatTargetSummary,
  summarizeAttendance,
} from '@wardtally/domain';
import { COLORS, CONTENT_WIDTH, drawText, MARGIN, type Pdf } from './layout';
import { formatDate, formatPeriod, type Packet } from './packet';

const CARDS_PER_ROW = 3;
const CARD_GAP = 8;
const CARD_PADDING = 10;
const CARD_HEIGHT = 48;
const CARD_WIDTH =
  (CONTENT_WIDTH - (CARDS_PER_ROW - 1) * CARD_GAP) / CARDS_PER_ROW;

interface Figure {
  value: string;
  caption: string;
  isProblem?: boolean;
}

function listResidentFigures(packet: Packet): Figure[] {
  const { hours, violations, cautions, targets } = packet;
  const hasHours = hours.totalHours > 0;
  return [
    {
      value: hasHours ? formatHours(hours.totalHours) : 'No hours',
      caption: 'logged in this period',
      isProblem: !hasHours,
    },
    {
      value: formatCount(violations.length, 'violation'),
      caption: `and ${formatCount(cautions.length, 'caution')}`,
      isProblem: violations.length > 0,
    },
    {
      value: formatTargetSummary(targets),
      caption: 'procedure targets achieved',
    },
    {
      value: formatCount(countReviewObservations(packet), 'observation'),
      caption: 'rated in this period',
    },
  ];
}

function listCommonFigures(packet: Packet): Figure[] {
  const { presentCount, conferenceCount, syncedLateCount } =
    summarizeAttendance(packet.conferences);
  return [
    {
      value: formatCount(countReviewEvaluations(packet), 'evaluation'),
      caption: 'received in this period',
    },
    {
      value: `${presentCount} of ${conferenceCount}`,
      caption:
        syncedLateCount > 0
          ? `conferences, and ${syncedLateCount} synced late`
          : 'conferences attended',
    },
  ];
}

function drawFigureCards(pdf: Pdf, figures: readonly Figure[]): void {
  const top = pdf.y;
  figures.forEach(({ value, caption, isProblem }, index) => {
    const x = MARGIN + (index % CARDS_PER_ROW) * (CARD_WIDTH + CARD_GAP);
    const y =
      top + Math.floor(index / CARDS_PER_ROW) * (CARD_HEIGHT + CARD_GAP);
    const textBox = { x: x + CARD_PADDING, width: CARD_WIDTH - CARD_PADDING };
    pdf.roundedRect(x, y, CARD_WIDTH, CARD_HEIGHT, 6).fill(COLORS.tint);
    drawText(pdf, value, 'heading', {
      ...textBox,
      y: y + 9,
      color: isProblem ? COLORS.danger : COLORS.brand,
    });
    drawText(pdf, caption, 'caption', textBox);
    pdf.y = y + CARD_HEIGHT;
  });
}

export function drawSummary(pdf: Pdf, packet: Packet): void {
  const { trainee, range, programName, today } = packet;
  drawText(pdf, 'Review packet', 'label', { color: COLORS.muted });
  drawText(pdf, trainee.fullName, 'title');
  drawText(pdf, `${describeReportTrainee(trainee)} · ${programName}`, 'body');
  drawText(
    pdf,
    `${formatPeriod(range.from, range.to)} · Prepared on ${formatDate(today)}`,
    'body',
    { color: COLORS.muted },
  );
  pdf.y += 12;
  drawFigureCards(pdf, [
    ...(trainee.hasResidentRecords ? listResidentFigures(packet) : []),
    ...listCommonFigures(packet),
  ]);
}
