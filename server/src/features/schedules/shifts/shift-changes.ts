import type { HourEntry } from '@wardtally/domain';
import type { RequestContext } from '../../../http/request-context';
import type { Write } from '../../../http/write.service';
import { listLocations } from '../../catalog/catalog.queries';
import { HOUR_AUDIT_FIELDS } from '../../hours/hour-changes';
import { buildShiftMails } from './shift-mail';
import { deleteShifts, upsertShifts } from './shifts.queries';

export type EntryChange =
  | { verb: 'schedule'; before?: undefined; after: HourEntry }
  | { verb: 'reschedule'; before: HourEntry; after: HourEntry }
  | { verb: 'withdraw'; before: HourEntry; after?: undefined };

/**
 * Stores, audits and mails a coordinator's changes. The caller must hold the
 * trainees' locks. Scheduled entries are not counted, so violations stay valid.
 */
export async function saveShiftChanges(
  write: Write,
  { user, now }: RequestContext,
  changes: readonly EntryChange[],
): Promise<void> {
  const { transaction } = write;
  await deleteShifts(
    transaction,
    changes
      .filter(change => change.verb === 'withdraw')
      .map(({ before }) => before.id),
  );
  await upsertShifts(
    transaction,
    changes.flatMap(({ after }) => after ?? []),
  );

  for (const { verb, before, after } of changes) {
    const entry = verb === 'withdraw' ? before : after;
    write.recordChange({
      action: `hour_entry.${verb}`,
      recordId: entry.id,
      ownerId: entry.userId,
      fields: HOUR_AUDIT_FIELDS,
      before,
      after,
    });
  }

  const locations = await listLocations(transaction, user.programId);
  buildShiftMails(changes, locations, user.programTimeZone, now).forEach(mail =>
    write.enqueueMail(mail),
  );
}
