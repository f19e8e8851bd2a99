import {
  DUTY_LIMITS,
  type EpaProgressPoint,
  type WeeklyHours,
} from '@wardtally/domain';
import {
  COLORS,
  CONTENT_WIDTH,
  drawRule,
  drawText,
  MARGIN,
  type Pdf,
} from './layout';
import { formatDate } from './packet';

const PLOT_HEIGHT = 130;
const AXIS_WIDTH = 26;
const GRID_STEP_HOURS = 20;
const MAX_LABELED_BARS = 27;

export const WEEKLY_CHART_HEIGHT = PLOT_HEIGHT + 40;

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export function drawWeeklyHoursChart(
  pdf: Pdf,
  weeks: readonly WeeklyHours[],
): void {
  const limit = DUTY_LIMITS.weekly_80;
  const plot = { x: MARGIN + AXIS_WIDTH, width: CONTENT_WIDTH - AXIS_WIDTH };
  const baseline = pdf.y + 6 + PLOT_HEIGHT;
  const maxHours = Math.max(
    limit + GRID_STEP_HOURS,
    ...weeks.map(week => week.hours),
  );
  const toY = (hours: number): number =>
    baseline - (hours / maxHours) * PLOT_HEIGHT;

  for (let hours = 0; hours <= maxHours; hours += GRID_STEP_HOURS) {
    drawRule(pdf, toY(hours), plot);
    drawText(pdf, String(hours), 'caption', {
      y: toY(hours) - 5,
      width: AXIS_WIDTH - 6,
      align: 'right',
    });
  }

  const slotWidth = plot.width / weeks.length;
  weeks.forEach(({ hours }, index) => {
    const x = plot.x + index * slotWidth;
    if (hours > 0) {
      pdf
        .rect(
          x + slotWidth * 0.17,
          toY(hours),
          slotWidth * 0.66,
          baseline - toY(hours),
        )
        .fill(hours > limit ? COLORS.warning : COLORS.brand);
    }
    if (weeks.length <= MAX_LABELED_BARS) {
      drawText(pdf, String(Math.round(hours)), 'cell', {
        x,
        y: baseline + 4,
        width: slotWidth,
        align: 'center',
      });
    }
  });
  drawRule(pdf, toY(limit), { ...plot, color: COLORS.danger, thickness: 1.25 });

  const legend = { ...plot, y: baseline + 19 };
  drawText(pdf, formatDate(weeks[0].from), 'caption', legend);
  drawText(pdf, `— ${limit} h limit, as a mean over four weeks`, 'caption', {
    ...legend,
    align: 'center',
    color: COLORS.danger,
  });
  drawText(pdf, formatDate(weeks[weeks.length - 1].to), 'caption', {
    ...legend,
    align: 'right',
  });
}

/** `fraction` is above 0 and at most 1. */
export function drawProgressBar(
  pdf: Pdf,
  { x, y, width, height }: Box,
  fraction: number,
): void {
  pdf.roundedRect(x, y, width, height, height / 2).fill(COLORS.tint);
  pdf
    .roundedRect(x, y, width * fraction, height, height / 2)
    .fill(COLORS.brand);
}

/** Draws one grid line per level. `points` is not empty and has one scale. */
export function drawLevelChart(
  pdf: Pdf,
  { x, y, width, height }: Box,
  points: readonly EpaProgressPoint[],
): void {
  const { levelCount } = points[0];
  const toY = (level: number): number =>
    y + (height * (levelCount - level)) / Math.max(1, levelCount - 1);
  for (let level = 1; level <= levelCount; level += 1) {
    drawRule(pdf, toY(level), { x, width });
  }
  for (const level of [1, levelCount]) {
    drawText(pdf, String(level), 'caption', {
      x: x - 20,
      y: toY(level) - 5,
      width: 15,
      align: 'right',
    });
  }

  const vertices = points.map(({ level }, index) => ({
    x: x + (width * (index + 0.5)) / points.length,
    y: toY(level),
  }));
  pdf.moveTo(vertices[0].x, vertices[0].y);
  vertices.forEach(vertex => pdf.lineTo(vertex.x, vertex.y));
  pdf.lineWidth(1.25).stroke(COLORS.brand);
  vertices.forEach(vertex =>
    pdf.circle(vertex.x, vertex.y, 2.5).fill(COLORS.brand),
  );
}
