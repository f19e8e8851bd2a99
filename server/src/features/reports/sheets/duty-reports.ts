import {
  CAUTION_LABELS,
  DUTY_RULE_LABELS,
  explainCaution,
  explainViolation,
  findCautionsInRange,
  getDurationMs,
  HOUR_MS,
  isCounted,
  type Caution,
  type TimeInterval,
  type Violation,
} from '@wardtally/domain';
import type { Cell } from '../../../sheets/sheet';
import { formatEnumValue } from '../labels';
import {
  listExplainedViolations,
  listLocalEntries,
  loadDutyRecords,
} from '../queries/hours.queries';
import type { TraineeReport } from './trainee-report';

/** Not rounded to quarter hours, so that a column sums to the app's total. */
function getExactHours(interval: TimeInterval): number {
  return Number((getDurationMs(interval) / HOUR_MS).toFixed(4));
}

export const HOURS_REPORT: TraineeReport = {
  name: 'Hours',
  columns: [
    { header: 'Date', width: 12, type: 'date' },
    { header: 'Start', width: 18, type: 'timestamp' },
    { header: 'End', width: 18, type: 'timestamp' },
    { header: 'Location', width: 22 },
    { header: 'Type', width: 14 },
    { header: 'Source', width: 12 },
    { header: 'Status', width: 14 },
    { header: 'Counted hours', width: 16 },
  ],
  async listRows(database, scope, trainee) {
    const entries = await listLocalEntries(database, scope, trainee.id);
    return entries.map(entry => [
      entry.date,
      entry.localStart,
      entry.localEnd,
      entry.locationName,
      formatEnumValue(entry.type),
      formatEnumValue(entry.source),
      formatEnumValue(entry.status),
      isCounted(entry) ? getExactHours(entry) : 0,
    ]);
  },
};

function listFindingCells(finding: Violation | Caution): Cell[] {
  return [
    finding.periodStart,
    finding.periodEnd,
    Number(finding.measured.toFixed(2)),
    finding.limit,
  ];
}

export const VIOLATIONS_REPORT: TraineeReport = {
  name: 'Violations',
  columns: [
    { header: 'Kind', width: 11 },
    { header: 'Rule', width: 32 },
    { header: 'From', width: 12, type: 'date' },
    { header: 'To', width: 12, type: 'date' },
    { header: 'Measured', width: 12 },
    { header: 'Limit', width: 9 },
    { header: 'Description', width: 60 },
    { header: 'Explanation', width: 60 },
  ],
  async listRows(database, { range }, { id }) {
    const violations = await listExplainedViolations(database, id, range);
    const getDutyRecords = await loadDutyRecords(database, [id], range);
    return [
      ...violations.map(violation => [
        'Violation',
        DUTY_RULE_LABELS[violation.rule],
        ...listFindingCells(violation),
        explainViolation(violation),
        violation.explanation,
      ]),
      ...findCautionsInRange(getDutyRecords(id), range).map(caution => [
        'Caution',
        CAUTION_LABELS[caution.rule],
        ...listFindingCells(caution),
        explainCaution(caution),
        null,
      ]),
    ];
  },
};
