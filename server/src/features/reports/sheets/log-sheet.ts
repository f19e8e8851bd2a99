import { setImmediate } from 'node:timers/promises';
import type { Cell, Sheet, SheetColumn } from '../../../sheets/sheet';
import { formatEnumValue } from '../labels';
import type { NamedLog } from '../queries/procedures.queries';

const BATCH_SIZE = 250;

const FIXED_COLUMNS: SheetColumn[] = [
  { header: 'Performed', width: 18, type: 'timestamp' },
  { header: 'Procedure', width: 32 },
  { header: 'Location', width: 22 },
  { header: 'Department', width: 24 },
  { header: 'Observer', width: 24 },
  { header: 'Status', width: 12 },
  { header: 'Reason for rejection', width: 30 },
];

function buildRow(log: NamedLog, fieldLabels: readonly string[]): Cell[] {
  const valuesByKey = new Map(Object.entries(log.fields));
  const valuesByLabel = new Map(
    log.fieldDefinitions?.map(({ key, label }) => [
      label,
      valuesByKey.get(key),
    ]),
  );
  return [
    log.localPerformedAt,
    log.procedureName,
    log.locationName,
    log.departmentName,
    log.observerName,
    formatEnumValue(log.status),
    log.rejectReason,
    ...fieldLabels.map(label => valuesByLabel.get(label) ?? null),
  ];
}

/** Each value goes under the label that its field had when the log was saved. */
export function buildLogSheet(logs: readonly NamedLog[]): Sheet {
  const fieldLabels = [
    ...new Set(
      logs.flatMap(log => log.fieldDefinitions ?? []).map(field => field.label),
    ),
  ];

  async function* generateRowBatches(): AsyncGenerator<Cell[][]> {
    for (let index = 0; index < logs.length; index += BATCH_SIZE) {
      yield logs
        .slice(index, index + BATCH_SIZE)
        .map(log => buildRow(log, fieldLabels));
      await setImmediate();
    }
  }

  return {
    name: 'Procedure logs',
    columns: [
      ...FIXED_COLUMNS,
      ...fieldLabels.map(header => ({ header, width: 24 })),
    ],
    rowBatches: generateRowBatches(),
  };
}
