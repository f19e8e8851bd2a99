import { setImmediate } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import {
  compareTraineeUrgency,
  findCautionsInRange,
  getWindowRange,
  getWindowTotals,
  isBehindOnHours,
  summarizeAttendance,
  type DateRange,
  type DutyRecords,
  type HoursOverview,
  type Page,
  type TraineeOverview,
} from '@wardtally/domain';
import { Database } from '../../db/database';
import {
  getRequestDate,
  type RequestContext,
} from '../../http/request-context';
import { loadTraineeConferences } from './queries/attendance.queries';
import { loadDutyRecords } from './queries/hours.queries';
import {
  loadOverviewCounts,
  type OverviewCounts,
} from './queries/overview.queries';
import { loadTargetSummaries } from './queries/procedures.queries';
import { listCurrentTrainees } from './queries/trainees.queries';
import { createReportScope } from './report-scope';

function buildHoursOverview(
  records: DutyRecords,
  counts: OverviewCounts,
  range: DateRange,
): HoursOverview {
  return {
    meanWeeklyHours: getWindowTotals(records.entries, range.to).meanWeeklyHours,
    violationCount: counts.violationCount,
    cautionCount: findCautionsInRange(records, range).length,
    unapprovedCount: counts.unapprovedCount,
    daysSinceLastLog: counts.daysSinceLastLog,
    isBehind: isBehindOnHours(counts),
  };
}

@Injectable()
export class OverviewService {
  constructor(private readonly database: Database) {}

  /** Most urgent first, then by name. The program's size bounds it to one page. */
  async listOverview(context: RequestContext): Promise<Page<TraineeOverview>> {
    const { database } = this;
    const range = getWindowRange(getRequestDate(context));
    const scope = createReportScope(context, range);
    const trainees = await listCurrentTrainees(database, scope.programId);
    const ids = trainees.map(trainee => trainee.id);
    const [getDutyRecords, getCounts, getTargets, getConferences] =
      await Promise.all([
        loadDutyRecords(database, ids, range),
        loadOverviewCounts(database, scope, ids),
        loadTargetSummaries(database, scope.programId, ids),
        loadTraineeConferences(database, scope, ids),
      ]);

    const items: TraineeOverview[] = [];
    for (const trainee of trainees) {
      const counts = getCounts(trainee.id);
      const isResident = trainee.role === 'gme';
      items.push({
        ...trainee,
        hours: isResident
          ? buildHoursOverview(getDutyRecords(trainee.id), counts, range)
          : null,
        targets: isResident ? getTargets(trainee.id) : null,
        attendance: summarizeAttendance(getConferences(trainee.id)),
        overdueEvaluationCount: counts.overdueEvaluationCount,
      });
      // Lets other requests run while the cautions of a large program are found.
      await setImmediate();
    }
    return { items: items.sort(compareTraineeUrgency), nextCursor: null };
  }
}
