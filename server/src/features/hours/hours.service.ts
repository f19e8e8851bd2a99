import { Injectable } from '@nestjs/common';
import {
  approveHourEntries,
  assertHourEntryDeletable,
  createHourEntry,
  dateSchema,
  getHourEntry,
  getVisibleRange,
  HOUR_STATUS_ACTIONS,
  idSchema,
  instantSchema,
  updateHourEntry,
  type BatchApprovalResult,
  type BatchStatus,
  type HourEntry,
  type HourEntryQuery,
  type HourEntryUpdate,
  type HourStatusAction,
  type NewHourEntry,
  type Page,
  type RecordVersion,
} from '@wardtally/domain';
import { z } from 'zod';
import { Database } from '../../db/database';
import { buildPage, decodeCursor } from '../../http/pagination';
import {
  getRequestDate,
  type RequestContext,
} from '../../http/request-context';
import { WriteService } from '../../http/write.service';
import { getLocation } from '../catalog/catalog.queries';
import { saveHourChanges } from './hour-changes';
import { loadHourRuleContext } from './hour-rule-context';
import { listEntriesAfter } from './hours.queries';

const PAGE_SIZE = 200;
const sortKeySchema = z.tuple([dateSchema, instantSchema, idSchema]);

@Injectable()
export class HoursService {
  constructor(
    private readonly database: Database,
    private readonly writes: WriteService,
  ) {}

  async listEntries(
    context: RequestContext,
    query: HourEntryQuery,
  ): Promise<Page<HourEntry>> {
    const visibleRange = getVisibleRange(getRequestDate(context));
    const entries = await listEntriesAfter(this.database, context.user.id, {
      from: query.from ?? visibleRange.from,
      to: query.to && query.to < visibleRange.to ? query.to : visibleRange.to,
      sortKey: decodeCursor(query.cursor, sortKeySchema),
      limit: PAGE_SIZE + 1,
    });
    return buildPage(entries, PAGE_SIZE, ({ date, start, id }) => [
      date,
      start,
      id,
    ]);
  }

  createEntry(
    context: RequestContext,
    input: NewHourEntry,
  ): Promise<HourEntry> {
    return this.writes.runWrite(context, async write => {
      const { transaction } = write;
      const [rules] = await Promise.all([
        loadHourRuleContext(transaction, context, []),
        getLocation(transaction, context.user.programId, input.locationId),
      ]);
      const after = createHourEntry(input, rules);
      await saveHourChanges(write, rules, 'create', [{ after }]);
      return after;
    });
  }

  updateEntry(
    context: RequestContext,
    id: string,
    update: HourEntryUpdate,
  ): Promise<HourEntry> {
    return this.writes.runWrite(context, async write => {
      const { transaction } = write;
      const [rules] = await Promise.all([
        loadHourRuleContext(transaction, context, [id]),
        getLocation(transaction, context.user.programId, update.locationId),
      ]);
      const before = getHourEntry(id, rules);
      const after = updateHourEntry(before, update, rules);
      await saveHourChanges(write, rules, 'update', [{ before, after }]);
      return after;
    });
  }

  deleteEntry(
    context: RequestContext,
    { id, version }: RecordVersion,
  ): Promise<HourEntry> {
    return this.writes.runWrite(context, async write => {
      const rules = await loadHourRuleContext(write.transaction, context, [id]);
      const before = getHourEntry(id, rules);
      assertHourEntryDeletable(before, version, rules);
      await saveHourChanges(write, rules, 'delete', [{ before }]);
      return before;
    });
  }

  changeStatus(
    context: RequestContext,
    { id, version }: RecordVersion,
    action: HourStatusAction,
  ): Promise<HourEntry> {
    return this.writes.runWrite(context, async write => {
      const rules = await loadHourRuleContext(write.transaction, context, [id]);
      const before = getHourEntry(id, rules);
      const after = HOUR_STATUS_ACTIONS[action].command(before, version, rules);
      await saveHourChanges(write, rules, action, [{ before, after }]);
      return after;
    });
  }

  approveEntries(
    context: RequestContext,
    records: readonly RecordVersion[],
    status: BatchStatus,
  ): Promise<BatchApprovalResult> {
    return this.writes.runWrite(context, async write => {
      const ids = records.map(record => record.id);
      const rules = await loadHourRuleContext(write.transaction, context, ids);
      const result = approveHourEntries(records, status, rules);
      const changes = result.approved.map(after => ({
        before: getHourEntry(after.id, rules),
        after,
      }));
      await saveHourChanges(write, rules, 'approve', changes);
      return result;
    });
  }
}
