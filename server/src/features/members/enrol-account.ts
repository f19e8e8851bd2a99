import type {
  EnrolmentResult,
  Membership,
  ProgramMember,
} from '@wardtally/domain';
import type { DirectoryAccount } from '../../adapters/directory';
import { deleteUserSessions } from '../auth/sessions.queries';
import { findActiveUser } from '../auth/users.queries';
import {
  findMemberByDirectoryId,
  insertMember,
  reactivateMember,
  type Enrolment,
} from './enrolment.queries';
import { recordMemberChange, type AuditedWrite } from './member-changes';

function toProgramMember({
  id,
  fullName,
  email,
  role,
}: Membership): ProgramMember {
  return { id, fullName, email, role };
}

/** The caller holds the lock of `account`. */
export async function enrolAccount(
  write: AuditedWrite,
  account: DirectoryAccount,
  enrolment: Enrolment,
): Promise<Omit<EnrolmentResult, 'email'>> {
  const { transaction } = write;
  const inserted = await insertMember(transaction, account, enrolment);
  if (inserted) {
    recordMemberChange(write, 'add', { after: inserted });
    return { outcome: 'added', member: toProgramMember(inserted) };
  }

  const before = await findMemberByDirectoryId(
    transaction,
    enrolment.programId,
    account.directoryId,
  );
  if (before && !before.deactivatedAt) {
    return { outcome: 'already_member', member: toProgramMember(before) };
  }
  if (!before || (await findActiveUser(transaction, account.directoryId))) {
    return { outcome: 'in_another_program' };
  }

  // A session from before the deactivation must not become valid again.
  await deleteUserSessions(transaction, before.id);
  const after = await reactivateMember(transaction, account, enrolment);
  recordMemberChange(write, 'reactivate', { before, after });
  return { outcome: 'reactivated', member: toProgramMember(after) };
}
