import { Injectable } from '@nestjs/common';
import {
  ApiError,
  assertVersion,
  emailSchema,
  parseEmailList,
  type EnrolmentRequest,
  type EnrolmentResponse,
  type EnrolmentResult,
  type Membership,
  type MembershipUpdate,
  type ProgramMember,
} from '@wardtally/domain';
import { Directory, type DirectoryAccount } from '../../adapters/directory';
import { Database } from '../../db/database';
import type { RequestContext } from '../../http/request-context';
import { WriteService, type Write } from '../../http/write.service';
import { deleteUserSessions } from '../auth/sessions.queries';
import { findActiveUser } from '../auth/users.queries';
import {
  findMemberByDirectoryId,
  insertMember,
  lockDirectoryAccounts,
  reactivateMember,
  type Enrolment,
} from './enrolment.queries';
import { lockProgramSetup } from './lock-program-setup';
import {
  assertDepartmentAssignable,
  recordMemberChange,
} from './member-changes';
import { getDirectoryId, getMembership } from './memberships.queries';

function toProgramMember({
  id,
  fullName,
  email,
  role,
}: Membership): ProgramMember {
  return { id, fullName, email, role };
}

/** The caller holds the lock of `account`. */
async function enrolAccount(
  write: Write,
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

/** Returns the normalized address, or undefined unless `text` has exactly one. */
function parseEmail(text: string): string | undefined {
  const emails = parseEmailList(text);
  return emails.length === 1
    ? emailSchema.safeParse(emails[0]).data
    : undefined;
}

/** Looks people up before the transaction, so that a slow directory holds no connection. */
@Injectable()
export class EnrolmentService {
  constructor(
    private readonly database: Database,
    private readonly directory: Directory,
    private readonly writes: WriteService,
  ) {}

  async enrolMembers(
    context: RequestContext,
    { emails, role, homeDepartmentId }: EnrolmentRequest,
  ): Promise<EnrolmentResponse> {
    const { programId } = context.user;
    const enrolment = { programId, role, homeDepartmentId };
    const accountsByAddress = await this.findAccounts(emails);
    const accounts = [...accountsByAddress.values()].filter(
      account => account !== undefined,
    );

    return this.writes.runWrite(context, async write => {
      const { transaction } = write;
      await lockProgramSetup(transaction, context.user);
      await lockDirectoryAccounts(transaction, accounts);
      await assertDepartmentAssignable(
        transaction,
        programId,
        homeDepartmentId,
      );
      const results: EnrolmentResult[] = [];
      for (const email of emails) {
        const address = parseEmail(email);
        const account = address && accountsByAddress.get(address);
        if (account) {
          const result = await enrolAccount(write, account, enrolment);
          results.push({ email, ...result });
        } else {
          const outcome = address ? 'not_in_directory' : 'invalid_email';
          results.push({ email, outcome });
        }
      }
      return { results };
    });
  }

  /** Looks up the directory id, because the address may now be someone else's. */
  async reactivateMembership(
    context: RequestContext,
    id: string,
    { version, ...fields }: MembershipUpdate,
  ): Promise<Membership> {
    const { programId } = context.user;
    const account = await this.directory.findById(
      await getDirectoryId(this.database, programId, id),
    );
    if (!account) {
      throw new ApiError(
        422,
        'not_in_directory',
        'This person no longer has an account on the institution system.',
      );
    }

    return this.writes.runWrite(context, async write => {
      const { transaction } = write;
      await lockProgramSetup(transaction, context.user);
      await lockDirectoryAccounts(transaction, [account]);
      const before = await getMembership(transaction, programId, id);
      assertVersion(before, version, 'person');
      await assertDepartmentAssignable(
        transaction,
        programId,
        fields.homeDepartmentId,
      );
      const { outcome } = await enrolAccount(write, account, {
        ...fields,
        programId,
      });
      if (outcome === 'in_another_program') {
        throw new ApiError(
          409,
          outcome,
          `${before.fullName} is now in another program, which must deactivate them first.`,
        );
      }
      return getMembership(transaction, programId, id);
    });
  }

  private async findAccounts(
    emails: readonly string[],
  ): Promise<Map<string, DirectoryAccount | undefined>> {
    const addresses = emails.flatMap(email => parseEmail(email) ?? []);
    const accounts = await this.directory.findByEmails(addresses);
    return new Map(
      addresses.map((address, index) => [address, accounts[index]]),
    );
  }
}
