import { normalizeSearchText } from '@wardtally/domain';
import type { DirectoryAccount } from '../adapters/directory';
import type { Queryable } from '../db/database';
import { enrolAccount } from '../features/members/enrol-account';
import { lockDirectoryAccounts } from '../features/members/enrolment.queries';
import {
  saveMembership,
  type AuditedWrite,
} from '../features/members/member-changes';
import { getMembership } from '../features/members/memberships.queries';
import {
  buildAuditEvent,
  insertAuditEvents,
  type AuditEvent,
} from '../http/audit';

async function getProgramId(
  database: Queryable,
  nameOrId: string,
): Promise<string> {
  const programs = await database
    .selectFrom('programs')
    .select(['id', 'name'])
    .orderBy('name')
    .execute();
  const matches = programs.filter(
    ({ id, name }) =>
      id === nameOrId ||
      normalizeSearchText(name) === normalizeSearchText(nameOrId),
  );
  if (matches.length !== 1) {
    throw new Error(
      [
        `--program: "${nameOrId}" matches ${matches.length} programs. Use the id of one of these:`,
        ...programs.map(({ id, name }) => `  ${id}  ${name}`),
      ].join('\n'),
    );
  }
  return matches[0].id;
}

async function getFirstDepartmentId(
  database: Queryable,
  programId: string,
): Promise<string> {
  const { id } = await database
    .selectFrom('departments')
    .select('id')
    .where(eb => eb.and({ programId, retired: false }))
    .orderBy('name')
    .executeTakeFirstOrThrow();
  return id;
}

/** Adds, reactivates or promotes `account`, who is audited as the actor. */
export async function appointCoordinator(
  transaction: Queryable,
  programNameOrId: string,
  account: DirectoryAccount,
  now: Date,
): Promise<void> {
  const auditEvents: AuditEvent[] = [];
  const write: AuditedWrite = {
    transaction,
    recordChange: change => auditEvents.push(buildAuditEvent(change)),
  };
  const programId = await getProgramId(transaction, programNameOrId);
  await lockDirectoryAccounts(transaction, [account]);
  const { member } = await enrolAccount(write, account, {
    programId,
    role: 'coordinator',
    homeDepartmentId: await getFirstDepartmentId(transaction, programId),
  });
  if (!member) {
    throw new Error(`--coordinator: ${account.email} is in another program`);
  }
  if (member.role !== 'coordinator') {
    const before = await getMembership(transaction, programId, member.id);
    await saveMembership(write, before, { role: 'coordinator' });
  }
  await insertAuditEvents(transaction, auditEvents, {
    user: member,
    savedAt: now,
    now,
  });
}
