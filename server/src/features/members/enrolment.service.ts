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
} from '@wardtally/domain';
import { Directory, type DirectoryAccount } from '../../adapters/directory';
import { Database } from '../../db/database';
import type { RequestContext } from '../../http/request-context';
import { WriteService } from '../../http/write.service';
import { enrolAccount } from './enrol-account';
import { lockDirectoryAccounts } from './enrolment.queries';
import { lockProgramSetup } from './lock-program-setup';
import { assertDepartmentAssignable } from './member-changes';
import { getDirectoryId, getMembership } from './memberships.queries';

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
