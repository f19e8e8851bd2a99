import { Injectable } from '@nestjs/common';
import {
  ApiError,
  selectRedirectableItems,
  type Page,
  type Person,
  type WaitingItem,
  type WaitingItemKind,
  type WorkRedirection,
  type WorkRedirectionResult,
} from '@wardtally/domain';
import { Database, type Queryable } from '../../db/database';
import { lockUsers } from '../../db/locks';
import type { RequestContext } from '../../http/request-context';
import { WriteService } from '../../http/write.service';
import { SignedLinksService } from '../../pages/signed-links.service';
import { lockProgramSetup } from '../members/lock-program-setup';
import { getMember } from '../members/members.queries';
import { getMembership } from '../members/memberships.queries';
import { buildSupervisorMail } from '../observations/observation-mail';
import {
  buildRedirectionMail,
  redirectEvaluations,
  redirectLogs,
  redirectObservation,
  type Redirection,
} from './redirection';
import { listWaitingItems } from './waiting-work.queries';

async function getActiveFaculty(
  database: Queryable,
  programId: string,
  id: string,
): Promise<Person> {
  const faculty = await getMember(database, programId, id, ['faculty']);
  if (!faculty.isActive) {
    throw new ApiError(
      422,
      'faculty_deactivated',
      `${faculty.fullName} is deactivated. Choose someone else.`,
    );
  }
  return faculty;
}

function listIdsOfKind(
  items: readonly WaitingItem[],
  kind: WaitingItemKind,
): string[] {
  return items.filter(item => item.kind === kind).map(({ id }) => id);
}

@Injectable()
export class WaitingWorkService {
  constructor(
    private readonly database: Database,
    private readonly writes: WriteService,
    private readonly links: SignedLinksService,
  ) {}

  /** Has no cursor: later items appear as earlier ones are redirected. */
  async listItems(
    { user, now }: RequestContext,
    assigneeId: string,
  ): Promise<Page<WaitingItem>> {
    const { id } = await getMembership(
      this.database,
      user.programId,
      assigneeId,
    );
    return {
      items: await listWaitingItems(this.database, user.programId, id, now),
      nextCursor: null,
    };
  }

  redirectItems(
    context: RequestContext,
    assigneeId: string,
    { facultyId, itemIds }: WorkRedirection,
  ): Promise<WorkRedirectionResult> {
    const { programId } = context.user;
    return this.writes.runWrite(context, async write => {
      const { transaction } = write;
      const formerAssignee = await getMembership(
        transaction,
        programId,
        assigneeId,
      );
      // Waits for a write that the assignee started before losing access.
      await lockUsers(transaction, [assigneeId]);
      await lockProgramSetup(transaction, context.user);
      const faculty = await getActiveFaculty(transaction, programId, facultyId);
      const waitingItems = await listWaitingItems(
        transaction,
        programId,
        assigneeId,
        context.now,
      );
      return this.applyRedirection(
        { write, context, formerAssignee, faculty },
        selectRedirectableItems(waitingItems, itemIds, faculty),
      );
    });
  }

  private async applyRedirection(
    redirection: Redirection,
    items: readonly WaitingItem[],
  ): Promise<WorkRedirectionResult> {
    const { write, context, faculty } = redirection;
    const logCount = await redirectLogs(
      redirection,
      listIdsOfKind(items, 'procedure_log'),
    );
    const evaluations = await redirectEvaluations(
      redirection,
      listIdsOfKind(items, 'evaluation'),
    );
    const observationIds = listIdsOfKind(items, 'observation');
    for (const id of observationIds) {
      const observation = await redirectObservation(redirection, id);
      write.enqueueMail({
        userId: faculty.id,
        ...buildSupervisorMail(
          observation,
          context.user.programTimeZone,
          this.links,
        ),
      });
    }

    const redirectedCount =
      logCount + evaluations.redirectedCount + observationIds.length;
    if (redirectedCount > 0) {
      write.enqueueMail(buildRedirectionMail(redirection, redirectedCount));
    }
    return { redirectedCount, withdrawnCount: evaluations.withdrawnCount };
  }
}
