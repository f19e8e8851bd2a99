import { Injectable } from '@nestjs/common';
import {
  dateSchema,
  EVALUATION_VIEWS,
  getEvaluationSortKey,
  idSchema,
  instantSchema,
  matchesSearch,
  type Evaluation,
  type EvaluationQuery,
  type EvaluationRelease,
  type EvaluationReleaseQuery,
  type EvaluationSubjectQuery,
  type Page,
  type Person,
} from '@wardtally/domain';
import { z } from 'zod';
import { Database } from '../../db/database';
import { buildPage, decodeCursor } from '../../http/pagination';
import type { RequestContext } from '../../http/request-context';
import { listEvaluationsAfter } from './evaluation-reads.queries';
import { listActiveNames, listKnownTrainees } from './participants.queries';
import { listReleasesAfter } from './releases.queries';

const PAGE_SIZE = 30;
// Smaller, because each completed evaluation carries its answers.
const COMPLETED_PAGE_SIZE = 20;
const MAX_SEARCH_RESULTS = 10;
const dateSortKeySchema = z.tuple([dateSchema, idSchema]);
const instantSortKeySchema = z.tuple([instantSchema, idSchema]);
const releaseSortKeySchema = z.tuple([idSchema]);

@Injectable()
export class EvaluationListsService {
  constructor(private readonly database: Database) {}

  async listEvaluations(
    { user }: RequestContext,
    query: EvaluationQuery,
  ): Promise<Page<Evaluation>> {
    const { sortField, status } = EVALUATION_VIEWS[query.view];
    const pageSize = status === 'completed' ? COMPLETED_PAGE_SIZE : PAGE_SIZE;
    const rows = await listEvaluationsAfter(this.database, user, {
      ...query,
      sortKey: decodeCursor(
        query.cursor,
        sortField === 'dueAt' ? dateSortKeySchema : instantSortKeySchema,
      ),
      limit: pageSize + 1,
    });
    return buildPage(rows, pageSize, row =>
      getEvaluationSortKey(row, query.view),
    );
  }

  async listReleases(
    { user }: RequestContext,
    { subjectId, cursor }: EvaluationReleaseQuery,
  ): Promise<Page<EvaluationRelease>> {
    const rows = await listReleasesAfter(this.database, user, {
      subjectId,
      previousId: decodeCursor(cursor, releaseSortKeySchema)?.[0],
      limit: COMPLETED_PAGE_SIZE + 1,
    });
    return buildPage(rows, COMPLETED_PAGE_SIZE, ({ id }) => [id]);
  }

  async listSubjects(
    { user }: RequestContext,
    { role, search }: EvaluationSubjectQuery,
  ): Promise<Page<Person>> {
    if (search === undefined) {
      return {
        items: await listKnownTrainees(this.database, user, role),
        nextCursor: null,
      };
    }
    const trainees = await listActiveNames(this.database, user.programId, role);
    const matches = trainees.filter(({ fullName }) =>
      matchesSearch(fullName, search),
    );
    return { items: matches.slice(0, MAX_SEARCH_RESULTS), nextCursor: null };
  }
}
