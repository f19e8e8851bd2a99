import {
  CAUTION_LABELS,
  DUTY_RULE_LABELS,
  explainCaution,
  explainViolation,
  formatCount,
  formatHours,
  WINDOW_DAYS,
  type Caution,
  type Violation,
} from '@wardtally/domain';
import { drawWeeklyHoursChart, WEEKLY_CHART_HEIGHT } from './charts';
import {
  COLORS,
  drawHeading,
  drawQuotation,
  drawText,
  ensureSpace,
  type Pdf,
} from './layout';
import { formatDate, formatPeriod, type Packet } from './packet';

export function drawHours(pdf: Pdf, { hours, range }: Packet): void {
  if (hours.totalHours === 0) {
    drawHeading(
      pdf,
      'Weekly hours',
      'No hours were logged in this period, so compliance cannot be judged.',
      0,
    );
    return;
  }
  const windowSummary =
    hours.meanWeeklyHours > 0
      ? `logged work averaged ${formatHours(hours.meanWeeklyHours)} a week, with no hours logged on ${formatCount(hours.daysOff, 'day')}`
      : 'no hours were logged';
  drawHeading(
    pdf,
    'Weekly hours',
    `In the ${WINDOW_DAYS} days to ${formatDate(range.to)}, ${windowSummary}.`,
    WEEKLY_CHART_HEIGHT,
  );
  drawWeeklyHoursChart(pdf, hours.weeks);
}

function drawFindingTitle(
  pdf: Pdf,
  title: string,
  color: string,
  { periodStart, periodEnd }: Violation | Caution,
): void {
  ensureSpace(pdf, 56);
  const { y } = pdf;
  drawText(pdf, title, 'label', { color });
  drawText(pdf, formatPeriod(periodStart, periodEnd), 'body', {
    y,
    align: 'right',
    color: COLORS.muted,
  });
}

export function drawViolations(
  pdf: Pdf,
  { violations, cautions }: Packet,
): void {
  drawHeading(
    pdf,
    'Violations and cautions',
    `${formatCount(violations.length, 'violation')} and ${formatCount(cautions.length, 'caution')} in the hours that were logged.`,
  );
  for (const violation of violations) {
    drawFindingTitle(
      pdf,
      `Violation: ${DUTY_RULE_LABELS[violation.rule]}`,
      COLORS.danger,
      violation,
    );
    drawText(pdf, explainViolation(violation), 'body');
    if (violation.explanation) {
      drawText(pdf, 'The trainee explains:', 'body');
      drawQuotation(pdf, violation.explanation);
    }
    pdf.y += 8;
  }
  for (const caution of cautions) {
    drawFindingTitle(
      pdf,
      `Caution: ${CAUTION_LABELS[caution.rule]}`,
      COLORS.warning,
      caution,
    );
    drawText(pdf, explainCaution(caution), 'body');
    pdf.y += 8;
  }
}
