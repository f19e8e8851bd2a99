import { DAY_MS, HOUR_MS, MINUTE_MS, type HourEntry } from '@wardtally/domain';
import { HOUR_AUDIT_FIELDS } from '../../server/src/features/hours/hour-changes';
import { buildAuditEvent } from '../../server/src/http/audit';
import type { SampleContext } from './context';

const SCHEDULE_LEAD_MS = 21 * DAY_MS;
const LOG_DELAY_MS = 10 * MINUTE_MS;
const APPROVAL_DELAY_MS = HOUR_MS;

interface SampleChange {
  verb: 'schedule' | 'create' | 'approve';
  actorId: string;
  savedAtMs: number;
  before?: HourEntry;
  after: HourEntry;
}

/** Returns the changes that led to the current status of `entry`. */
function listChanges(entry: HourEntry, coordinatorId: string): SampleChange[] {
  const creation: SampleChange =
    entry.source === 'scheduled'
      ? {
          verb: 'schedule',
          actorId: coordinatorId,
          savedAtMs: Date.parse(entry.start) - SCHEDULE_LEAD_MS,
          after: { ...entry, status: 'scheduled' },
        }
      : {
          verb: 'create',
          actorId: entry.userId,
          savedAtMs: Date.parse(entry.end) + LOG_DELAY_MS,
          after: { ...entry, status: 'pending' },
        };
  const approval: SampleChange = {
    verb: 'approve',
    actorId: entry.userId,
    savedAtMs: Date.parse(entry.end) + APPROVAL_DELAY_MS,
    before: creation.after,
    after: entry,
  };
  return entry.status === 'approved' ? [creation, approval] : [creation];
}

/** Inserts the audit events of the sample hours. */
export async function insertSampleHourHistory({
  database,
  program,
  users,
  now,
}: SampleContext): Promise<void> {
  const entries = await database
    .selectFrom('hour_entries')
    .innerJoin('users', 'users.id', 'hour_entries.userId')
    .selectAll('hour_entries')
    .select('users.programId')
    .execute();
  const changes = entries.flatMap(entry => {
    const login =
      entry.programId === program.id ? 'coordinator' : 'other.coordinator';
    return listChanges(entry, users[login].id);
  });
  // The history is ordered by id, so the oldest event is inserted first.
  changes.sort((first, second) => first.savedAtMs - second.savedAtMs);

  const rows = changes.map(({ verb, actorId, savedAtMs, before, after }) => {
    const savedAt = new Date(Math.min(savedAtMs, now.getTime())).toISOString();
    const event = buildAuditEvent({
      action: `hour_entry.${verb}`,
      recordId: after.id,
      ownerId: after.userId,
      fields: HOUR_AUDIT_FIELDS,
      before,
      after,
    });
    return {
      ...event,
      before: event.before && JSON.stringify(event.before),
      after: JSON.stringify(event.after),
      actorId,
      savedAt,
      receivedAt: savedAt,
    };
  });
  await database.insertInto('audit_events').values(rows).execute();
}
