import { assertVersion, type ConferenceSeriesScope } from '@wardtally/domain';
import type { Queryable } from '../../db/database';
import type { Write } from '../../http/write.service';
import {
  insertConferences,
  lockConference,
  lockFollowingConferences,
  updateConference,
} from './conferences.queries';
import type { StoredConference } from './conferences.tables';

const AUDIT_FIELDS = [
  'title',
  'start',
  'end',
  'locationId',
  'deletedAt',
  'version',
] as const;

interface ChangeTarget {
  id: string;
  version?: number;
  scope?: ConferenceSeriesScope;
}

/** Returns the conference `id`, then the later weeks if `scope` includes them. */
export async function lockConferencesInScope(
  transaction: Queryable,
  programId: string,
  { id, version, scope }: ChangeTarget,
): Promise<StoredConference[]> {
  const conference = await lockConference(transaction, programId, id);
  if (version !== undefined) {
    assertVersion(conference, version, 'conference');
  }
  return scope === 'following'
    ? [conference, ...(await lockFollowingConferences(transaction, conference))]
    : [conference];
}

export async function saveNewConferences(
  write: Write,
  conferences: readonly StoredConference[],
): Promise<void> {
  await insertConferences(write.transaction, conferences);
  for (const after of conferences) {
    write.recordChange({
      action: 'conference.create',
      recordId: after.id,
      fields: AUDIT_FIELDS,
      after,
    });
  }
}

export async function saveConferenceChange(
  write: Write,
  verb: 'update' | 'delete',
  before: StoredConference,
  changes: Partial<StoredConference>,
): Promise<void> {
  const after = { ...before, ...changes, version: before.version + 1 };
  await updateConference(write.transaction, after);
  write.recordChange({
    action: `conference.${verb}`,
    recordId: after.id,
    fields: AUDIT_FIELDS,
    before,
    after,
  });
}
