import { Injectable } from '@nestjs/common';
import {
  ApiError,
  assertShiftChangeable,
  createNotFoundError,
  SCHEDULE_PREVIEW_OUTDATED,
  SHIFT_CHANGES,
  type ScheduleCorrection,
  type ScheduleDraft,
  type SchedulePreview,
  type ShiftCounts,
  type ShiftEdit,
  type ShiftPattern,
} from '@wardtally/domain';
import { Database } from '../../../db/database';
import { lockUsers } from '../../../db/locks';
import type { RequestContext } from '../../../http/request-context';
import { WriteService } from '../../../http/write.service';
import { getLocation } from '../../catalog/catalog.queries';
import { ShiftTimeConverter } from '../shift-time-converter';
import { saveShiftChanges } from '../shifts/shift-changes';
import { getShift } from '../shifts/shifts.queries';
import { buildPreview } from './build-preview';
import { applyCorrection, buildPatternDraft } from './drafts';
import {
  computeChecksum,
  countShifts,
  listDraftUserIds,
  listEntryChanges,
  loadPlans,
} from './plans';
import { listActiveResidents } from './plans.queries';
import {
  deleteDraft,
  deleteExpiredDrafts,
  getDraft,
  insertDraft,
  updateDraft,
} from './previews.queries';

/**
 * A preview can be megabytes and goes stale, so it is built after its write
 * and is never stored as the response to an idempotency key.
 */
@Injectable()
export class SchedulePreviewsService {
  constructor(
    private readonly database: Database,
    private readonly writes: WriteService,
  ) {}

  async getPreview(
    context: RequestContext,
    id: string,
  ): Promise<SchedulePreview> {
    const { user, now } = context;
    const draft = await getDraft(this.database, user.programId, id, now);
    const plans = await loadPlans(this.database, context, draft);
    return buildPreview(id, draft, plans, user.programTimeZone);
  }

  async createPreview(
    context: RequestContext,
    draft: ScheduleDraft,
  ): Promise<SchedulePreview> {
    const { user, now } = context;
    const { previewId } = await this.writes.runWrite(context, async write => {
      await deleteExpiredDrafts(write.transaction, user.programId, now);
      const id = await insertDraft(
        write.transaction,
        user.programId,
        draft,
        now,
      );
      write.recordChange({
        action: 'schedule_preview.create',
        recordId: id,
        fields: ['source'],
        after: draft,
      });
      return { previewId: id };
    });
    return this.getPreview(context, previewId);
  }

  async previewPattern(
    context: RequestContext,
    pattern: ShiftPattern,
  ): Promise<SchedulePreview> {
    const { programId, programTimeZone } = context.user;
    await getLocation(this.database, programId, pattern.locationId);
    const residents = await listActiveResidents(
      this.database,
      programId,
      pattern.userIds,
    );
    const traineeIds = new Set(residents.map(({ id }) => id));
    if (!pattern.userIds.every(id => traineeIds.has(id))) {
      throw createNotFoundError('trainee');
    }
    return this.createPreview(
      context,
      buildPatternDraft(pattern, programTimeZone),
    );
  }

  async previewEdit(
    context: RequestContext,
    id: string,
    edit: ShiftEdit,
  ): Promise<SchedulePreview> {
    const { programId, programTimeZone } = context.user;
    await getLocation(this.database, programId, edit.locationId);
    const entry = await getShift(this.database, programId, id);
    assertShiftChangeable(entry, edit.version);
    const residents = await listActiveResidents(this.database, programId, [
      entry.userId,
    ]);
    if (residents.length === 0) {
      throw new ApiError(
        422,
        'former_trainee',
        'This person is no longer a resident or fellow. Their shift can only be withdrawn.',
      );
    }
    const fields = new ShiftTimeConverter(programTimeZone).toHourFields(edit);
    return this.createPreview(context, {
      source: 'form',
      shifts: [{ id, row: 1, userId: entry.userId, ...fields }],
      editedEntry: { id, version: entry.version, date: entry.date },
    });
  }

  async correctPreview(
    context: RequestContext,
    id: string,
    correction: ScheduleCorrection,
  ): Promise<SchedulePreview> {
    const { user, now } = context;
    if (correction.kind === 'edit_row') {
      const { locationId } = correction.fields;
      await getLocation(this.database, user.programId, locationId);
    }
    await this.writes.runWrite(context, async write => {
      const draft = await getDraft(write.transaction, user.programId, id, now);
      await updateDraft(
        write.transaction,
        id,
        applyCorrection(draft, correction, user.programTimeZone),
      );
      write.recordChange({
        action: 'schedule_preview.correct',
        recordId: id,
        fields: ['kind'],
        after: correction,
      });
      return { previewId: id };
    });
    return this.getPreview(context, id);
  }

  /** Publishes exactly what the preview with `checksum` showed, or nothing. */
  publishPreview(
    context: RequestContext,
    id: string,
    checksum: string,
  ): Promise<ShiftCounts> {
    const { user, now } = context;
    return this.writes.runWrite(context, async write => {
      const { transaction } = write;
      const draft = await getDraft(transaction, user.programId, id, now);
      await lockUsers(transaction, listDraftUserIds(draft));
      const plans = await loadPlans(transaction, context, draft);
      if (computeChecksum(plans) !== checksum) {
        throw new ApiError(
          409,
          SCHEDULE_PREVIEW_OUTDATED,
          'Some hours changed after this preview was made, so nothing was published. Check it again, then publish.',
        );
      }
      await saveShiftChanges(write, context, listEntryChanges(plans, now));
      await deleteDraft(transaction, id);
      const counts = countShifts(plans);
      write.recordChange({
        action: 'schedule_preview.publish',
        recordId: id,
        fields: SHIFT_CHANGES,
        after: counts,
      });
      return counts;
    });
  }
}
