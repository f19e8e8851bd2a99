import {
  describeOnDeviceRatings,
  formatCount,
  listComparableEpaPoints,
  MAX_EPA_PROGRESS_POINTS,
  type PooledQuestion,
  type ReviewActivity,
} from '@wardtally/domain';
import { drawLevelChart, drawProgressBar } from './charts';
import {
  drawHeading,
  drawQuotation,
  drawText,
  ensureSpace,
  MARGIN,
  measureTextHeight,
  type Pdf,
} from './layout';
import { formatDate, type Packet } from './packet';

const TEXT_WIDTH = 300;
const CHART_LEFT = MARGIN + 334;
const RATING_BAR = { width: 90, height: 7 };
const LEVEL_CHART = { width: 170, height: 40 };

function summarizeAnswers({
  mean,
  scaleMax,
  yesCount,
  noCount,
  comments,
}: PooledQuestion): string {
  if (mean !== null) {
    return `Mean ${mean.toFixed(1)} of ${scaleMax}`;
  }
  if (yesCount + noCount > 0) {
    return `${yesCount} yes · ${noCount} no`;
  }
  return comments.length > 0
    ? formatCount(comments.length, 'comment')
    : 'Not answered';
}

function drawQuestion(pdf: Pdf, question: PooledQuestion): void {
  const height = measureTextHeight(pdf, question.text, 'body', TEXT_WIDTH);
  ensureSpace(pdf, height + 18);
  const { y } = pdf;
  drawText(pdf, question.text, 'body', { width: TEXT_WIDTH });
  if (question.mean !== null) {
    drawProgressBar(
      pdf,
      { x: CHART_LEFT, y: y + 2, ...RATING_BAR },
      question.mean / question.scaleMax,
    );
  }
  drawText(pdf, summarizeAnswers(question), 'body', { y, align: 'right' });
  pdf.y = y + height + 2;
  question.comments.forEach(comment => drawQuotation(pdf, comment));
  pdf.y += 3;
}

export function drawEvaluations(pdf: Pdf, { evaluationResults }: Packet): void {
  drawHeading(
    pdf,
    'Evaluation results',
    evaluationResults.length > 0
      ? 'Completed evaluations of this trainee, by form.'
      : 'No evaluations of this trainee were completed in this period.',
  );
  for (const { formName, evaluationCount, questions } of evaluationResults) {
    ensureSpace(pdf, 64);
    drawText(
      pdf,
      `${formName} · ${formatCount(evaluationCount, 'evaluation')}`,
      'label',
    );
    pdf.y += 4;
    questions.forEach(question => drawQuestion(pdf, question));
    pdf.y += 6;
  }
}

function drawActivity(
  pdf: Pdf,
  activity: ReviewActivity,
  timeZone: string,
): void {
  const points = listComparableEpaPoints(activity);
  const { level, levelCount, levelLabel, observedAt } =
    points[points.length - 1];
  const title = `${activity.code} · ${activity.title}`;
  const details = [
    `Latest: ${levelLabel} (${level} of ${levelCount})`,
    `${formatCount(activity.observationCount, 'observation')}, last on ${formatDate(observedAt, timeZone)}`,
    describeOnDeviceRatings(activity),
  ]
    .filter(Boolean)
    .join('\n');
  const textHeight =
    measureTextHeight(pdf, title, 'label', TEXT_WIDTH) +
    measureTextHeight(pdf, details, 'body', TEXT_WIDTH);
  const height = Math.max(textHeight, LEVEL_CHART.height) + 20;

  ensureSpace(pdf, height);
  const { y } = pdf;
  drawText(pdf, title, 'label', { width: TEXT_WIDTH });
  drawText(pdf, details, 'body', { width: TEXT_WIDTH });
  drawLevelChart(pdf, { x: CHART_LEFT, y: y + 4, ...LEVEL_CHART }, points);
  pdf.y = y + height;
}

export function drawObservations(
  pdf: Pdf,
  { activities, timeZone }: Packet,
): void {
  drawHeading(
    pdf,
    'Observation levels',
    activities.length > 0
      ? `Each chart shows up to the last ${MAX_EPA_PROGRESS_POINTS} ratings, oldest first. Disputed ratings are left out.`
      : 'No observations were rated in this period.',
  );
  activities.forEach(activity => drawActivity(pdf, activity, timeZone));
}
