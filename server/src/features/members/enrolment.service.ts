import { Injectable } from '@nestjs/common';
import {
  ApiError,
  emailSchema,
  type EnrolmentRequest,
  type EnrolmentResponse,
  type EnrolmentResult,
  type ProgramMember,
} from '@wardtally/domain';
import { Directory, type DirectoryAccount } from '../../adapters/directory';
import type { Queryable } from '../../db/database';
import type { RequestContext } from '../../http/request-context';
import { WriteService, type Write } from '../../http/write.service';
import { deleteUserSessions } from '../auth/sessions.queries';
import {
  getDepartment,
  insertMember,
  lockMemberByDirectoryId,
  reactivateMember,
  type MemberRow,
  type Membership,
} from './enrolment.queries';

function toProgramMember({
  id,
  fullName,
  email,
  role,
}: MemberRow): ProgramMember {
  return { id, fullName, email, role };
}

function recordMemberChange(
  write: Write,
  action: string,
  change: { before?: MemberRow; after: MemberRow },
): void {
  write.recordChange({
    ...change,
    action,
    recordId: change.after.id,
    ownerId: change.after.id,
    fields: ['role', 'homeDepartmentId', 'deactivatedAt'],
  });
}

async function assertDepartmentAssignable(
  transaction: Queryable,
  { programId, homeDepartmentId }: Membership,
): Promise<void> {
  const { name, retired } = await getDepartment(
    transaction,
    programId,
    homeDepartmentId,
  );
  if (retired) {
    throw new ApiError(
      422,
      'department_retired',
      `${name} is retired. Choose another home department.`,
    );
  }
}

async function enrolAccount(
  write: Write,
  account: DirectoryAccount,
  membership: Membership,
): Promise<Omit<EnrolmentResult, 'email'>> {
  const { transaction } = write;
  const inserted = await insertMember(transaction, account, membership);
  if (inserted) {
    recordMemberChange(write, 'member.add', { after: inserted });
    return { outcome: 'added', member: toProgramMember(inserted) };
  }

  const before = await lockMemberByDirectoryId(
    transaction,
    membership.programId,
    account.directoryId,
  );
  if (!before) {
    return { outcome: 'in_another_program' };
  }
  if (!before.deactivatedAt) {
    return { outcome: 'already_member', member: toProgramMember(before) };
  }

  // A session from before the deactivation must not become valid again.
  await deleteUserSessions(transaction, before.id);
  const after = await reactivateMember(transaction, account, membership);
  recordMemberChange(write, 'member.reactivate', { before, after });
  return { outcome: 'reactivated', member: toProgramMember(after) };
}

/** Returns the normalized address, or undefined if `text` is not one. */
function parseEmail(text: string): string | undefined {
  return emailSchema.safeParse(text).data;
}

@Injectable()
export class EnrolmentService {
  constructor(
    private readonly directory: Directory,
    private readonly writes: WriteService,
  ) {}

  async enrolMembers(
    context: RequestContext,
    { emails, role, homeDepartmentId }: EnrolmentRequest,
  ): Promise<EnrolmentResponse> {
    const { programId } = context.user;
    const membership = { programId, role, homeDepartmentId };
    // Before the transaction, so that a slow directory holds no connection.
    const accountsByAddress = await this.findAccounts(emails);

    return this.writes.runWrite(context, async write => {
      await assertDepartmentAssignable(write.transaction, membership);
      const results: EnrolmentResult[] = [];
      for (const email of emails) {
        const address = parseEmail(email);
        const account = address && accountsByAddress.get(address);
        if (account) {
          const result = await enrolAccount(write, account, membership);
          results.push({ email, ...result });
        } else {
          const outcome = address ? 'not_in_directory' : 'invalid_email';
          results.push({ email, outcome });
        }
      }
      return { results };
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
