import { getDateBounds, type HourEntry } from '@wardtally/domain';
import type { Queryable } from '../../db/database';
import type { Write } from '../../http/write.service';
import { recomputeViolations } from '../violations/recompute-violations';
import type { LoadedRuleContext } from './hour-rule-context';
import { deleteEntry, insertEntry, updateEntry } from './hours.queries';

export const HOUR_AUDIT_FIELDS = [
  'date',
  'start',
  'end',
  'locationId',
  'type',
  'source',
  'status',
  'version',
] as const;

type HourChange =
  | { before?: undefined; after: HourEntry }
  | { before: HourEntry; after?: HourEntry };

function persistChange(
  transaction: Queryable,
  { before, after }: HourChange,
): Promise<void> {
  if (!before) {
    return insertEntry(transaction, after);
  }
  return after
    ? updateEntry(transaction, after)
    : deleteEntry(transaction, before.id);
}

/** Stores and audits one trainee's changes, then recomputes their violations. */
export async function saveHourChanges(
  write: Write,
  { userId, entries, violations, loadedFrom }: LoadedRuleContext,
  verb: string,
  changes: readonly HourChange[],
): Promise<void> {
  const effectiveChanges = changes.filter(
    ({ before, after }) => before !== after,
  );
  if (effectiveChanges.length === 0) {
    return;
  }
  for (const change of effectiveChanges) {
    write.recordChange({
      action: `hour_entry.${verb}`,
      recordId: change.before ? change.before.id : change.after.id,
      ownerId: userId,
      fields: HOUR_AUDIT_FIELDS,
      ...change,
    });
  }

  const oldEntries = effectiveChanges.flatMap(({ before }) => before ?? []);
  const newEntries = effectiveChanges.flatMap(({ after }) => after ?? []);
  const changedDates = [...oldEntries, ...newEntries].map(entry => entry.date);
  await Promise.all([
    ...effectiveChanges.map(change => persistChange(write.transaction, change)),
    recomputeViolations(
      write.transaction,
      userId,
      getDateBounds(changedDates),
      {
        from: loadedFrom,
        entries: [
          ...entries.filter(entry => !oldEntries.includes(entry)),
          ...newEntries,
        ],
        violations,
      },
    ),
  ]);
}
