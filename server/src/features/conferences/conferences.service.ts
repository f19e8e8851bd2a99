import { Injectable } from '@nestjs/common';
import {
  assertValidConferenceEnd,
  assertValidRepeatUntil,
  countWeeklyConferences,
  getScanWindowStatus,
  getSecondsUntilRotation,
  idSchema,
  instantSchema,
  type Conference,
  type ConferenceCode,
  type ConferenceDeletion,
  type ConferenceQuery,
  type ConferenceUpdate,
  type NewConference,
  type Page,
} from '@wardtally/domain';
import { z } from 'zod';
import { Database } from '../../db/database';
import { assertIdUnused } from '../../db/new-ids';
import { buildPage, decodeCursor } from '../../http/pagination';
import type { RequestContext } from '../../http/request-context';
import { WriteService } from '../../http/write.service';
import { toLocalDateTime } from '../../time-zones';
import { getLocation } from '../catalog/catalog.queries';
import {
  lockConferencesInScope,
  saveConferenceChange,
  saveNewConferences,
} from './conference-changes';
import { createCodePayload } from './conference-codes';
import { buildWeeklyConferences, shiftByWeeks } from './conference-series';
import {
  getConference,
  getConferenceWithSecret,
  getSortColumn,
  listConferences,
} from './conferences.queries';

const PAGE_SIZE = 50;
// Smaller, because the attendees of each past conference are counted.
const PAST_PAGE_SIZE = 20;
const sortKeySchema = z.tuple([instantSchema, idSchema]);

@Injectable()
export class ConferencesService {
  constructor(
    private readonly database: Database,
    private readonly writes: WriteService,
  ) {}

  async listConferences(
    { user, now }: RequestContext,
    { period, cursor }: ConferenceQuery,
  ): Promise<Page<Conference>> {
    const pageSize = period === 'past' ? PAST_PAGE_SIZE : PAGE_SIZE;
    const rows = await listConferences(this.database, user.programId, {
      period,
      now,
      sortKey: decodeCursor(cursor, sortKeySchema),
      limit: pageSize + 1,
    });
    return buildPage(rows, pageSize, row => [
      row[getSortColumn(period)],
      row.id,
    ]);
  }

  async getCode(
    { user, now }: RequestContext,
    id: string,
  ): Promise<ConferenceCode> {
    const conference = await getConferenceWithSecret(
      this.database,
      user.programId,
      id,
    );
    return {
      payload: createCodePayload(conference, now),
      secondsLeft: getSecondsUntilRotation(now),
      windowStatus: getScanWindowStatus(conference, now),
      attendeeCount: conference.attendeeCount,
    };
  }

  createConference(
    context: RequestContext,
    input: NewConference,
  ): Promise<Conference> {
    const { programId, programTimeZone } = context.user;
    return this.writes.runWrite(context, async write => {
      const { transaction } = write;
      const startDate = toLocalDateTime(input.start, context.timeZone).date;
      const repeatUntil = input.repeatUntil ?? startDate;
      assertValidConferenceEnd(input);
      assertValidRepeatUntil(startDate, repeatUntil);
      await getLocation(transaction, programId, input.locationId);
      await assertIdUnused(transaction, {
        table: 'conferences',
        id: input.id,
        ownerColumn: 'programId',
        ownerId: programId,
        recordLabel: 'conference',
      });

      const conferences = buildWeeklyConferences(
        input,
        countWeeklyConferences(startDate, repeatUntil),
        { id: programId, timeZone: programTimeZone },
      );
      await saveNewConferences(write, conferences);
      return getConference(transaction, programId, input.id);
    });
  }

  updateConference(
    context: RequestContext,
    id: string,
    update: ConferenceUpdate,
  ): Promise<Conference> {
    const { programId, programTimeZone } = context.user;
    return this.writes.runWrite(context, async write => {
      const { transaction } = write;
      const conferences = await lockConferencesInScope(transaction, programId, {
        ...update,
        id,
      });
      assertValidConferenceEnd(update);
      await getLocation(transaction, programId, update.locationId);

      for (const before of conferences) {
        const weekCount = before.weekIndex - conferences[0].weekIndex;
        const fields = shiftByWeeks(update, weekCount, programTimeZone);
        await saveConferenceChange(write, 'update', before, fields);
      }
      return getConference(transaction, programId, id);
    });
  }

  deleteConference(
    context: RequestContext,
    id: string,
    deletion: ConferenceDeletion,
  ): Promise<Conference> {
    const { programId } = context.user;
    return this.writes.runWrite(context, async write => {
      const { transaction } = write;
      const conferences = await lockConferencesInScope(transaction, programId, {
        ...deletion,
        id,
      });
      const response = await getConference(transaction, programId, id);
      const deletedAt = context.now.toISOString();
      for (const before of conferences) {
        await saveConferenceChange(write, 'delete', before, { deletedAt });
      }
      return response;
    });
  }
}
