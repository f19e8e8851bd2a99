import { Injectable } from '@nestjs/common';
import {
  findCautionsInRange,
  resolveReviewRange,
  summarizeEvaluationResults,
  summarizeObservedActivities,
  summarizeReviewHours,
  type HourHistoryEvent,
  type Page,
  type PageQuery,
  type ReportRangeQuery,
  type ReportTrainee,
  type TraineeReview,
} from '@wardtally/domain';
import { z } from 'zod';
import { Database } from '../../db/database';
import { buildPage, decodeCursor } from '../../http/pagination';
import {
  getRequestDate,
  type RequestContext,
} from '../../http/request-context';
import {
  listCompletedObservations,
  listEvaluationsOfTrainee,
} from './queries/assessments.queries';
import { loadTraineeConferences } from './queries/attendance.queries';
import {
  listExplainedViolations,
  listHourHistoryBefore,
  loadDutyRecords,
} from './queries/hours.queries';
import {
  listReviewPrivileges,
  loadTargetSummaries,
} from './queries/procedures.queries';
import { getTrainee, listTrainees } from './queries/trainees.queries';
import { createReportScope } from './report-scope';

const HISTORY_PAGE_SIZE = 50;
const historySortKeySchema = z.tuple([z.coerce.number().pipe(z.int())]);

@Injectable()
export class TraineesService {
  constructor(private readonly database: Database) {}

  async listTrainees({ user }: RequestContext): Promise<Page<ReportTrainee>> {
    return {
      items: await listTrainees(this.database, user.programId),
      nextCursor: null,
    };
  }

  async getReview(
    context: RequestContext,
    id: string,
    query: ReportRangeQuery,
  ): Promise<TraineeReview> {
    const { database } = this;
    const range = resolveReviewRange(query, getRequestDate(context));
    const scope = createReportScope(context, range);
    const trainee = await getTrainee(database, scope.programId, id);

    // Two batches, so that one review does not take every pooled connection.
    const [getDutyRecords, violations, privileges] = await Promise.all([
      loadDutyRecords(database, [id], range),
      listExplainedViolations(database, id, range),
      listReviewPrivileges(database, scope, trainee),
    ]);
    const [getTargets, evaluations, observations, getConferences] =
      await Promise.all([
        loadTargetSummaries(database, scope.programId, [id]),
        listEvaluationsOfTrainee(database, scope, trainee),
        listCompletedObservations(database, scope, trainee),
        loadTraineeConferences(database, scope, [id]),
      ]);
    const dutyRecords = getDutyRecords(id);
    return {
      trainee,
      range,
      hours: summarizeReviewHours(dutyRecords.entries, range),
      violations,
      cautions: findCautionsInRange(dutyRecords, range),
      targets: getTargets(id),
      privileges,
      evaluationResults: summarizeEvaluationResults(evaluations),
      activities: summarizeObservedActivities(observations),
      conferences: getConferences(id),
    };
  }

  async listHourHistory(
    { user }: RequestContext,
    id: string,
    { cursor }: PageQuery,
  ): Promise<Page<HourHistoryEvent>> {
    const trainee = await getTrainee(this.database, user.programId, id);
    const events = await listHourHistoryBefore(
      this.database,
      trainee.id,
      decodeCursor(cursor, historySortKeySchema)?.[0],
      HISTORY_PAGE_SIZE + 1,
    );
    return buildPage(events, HISTORY_PAGE_SIZE, event => [String(event.id)]);
  }
}
