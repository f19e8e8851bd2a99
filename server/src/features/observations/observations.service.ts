import { Injectable } from '@nestjs/common';
import {
  completeObservation,
  createObservation,
  disputeObservation,
  idSchema,
  instantSchema,
  MAX_QUEUE_AGE_MS,
  type EpaProgress,
  type NewObservation,
  type Observation,
  type ObservationQuery,
  type ObservationRating,
  type Page,
} from '@wardtally/domain';
import { z } from 'zod';
import { Database } from '../../db/database';
import { assertIdUnused } from '../../db/new-ids';
import { buildPage, decodeCursor } from '../../http/pagination';
import {
  getEffectiveTime,
  type RequestContext,
} from '../../http/request-context';
import { WriteService } from '../../http/write.service';
import { SignedLinksService } from '../../pages/signed-links.service';
import { getMember } from '../members/members.queries';
import { listEpaProgress } from './epa-progress.queries';
import { getEpaVersion } from './epas.queries';
import {
  changeSupervisedObservation,
  recordObservationChange,
} from './observation-changes';
import { buildSupervisorMail } from './observation-mail';
import {
  insertObservation,
  listObservationsBefore,
} from './observations.queries';

// The app loads every open request at once, and the history as it is scrolled.
const OPEN_PAGE_SIZE = 50;
const HISTORY_PAGE_SIZE = 20;
const sortKeySchema = z.tuple([instantSchema, idSchema]);

@Injectable()
export class ObservationsService {
  constructor(
    private readonly database: Database,
    private readonly writes: WriteService,
    private readonly links: SignedLinksService,
  ) {}

  async listObservations(
    { user, now }: RequestContext,
    { cursor, ...filters }: ObservationQuery,
  ): Promise<Page<Observation>> {
    const pageSize =
      filters.filter === 'open' ? OPEN_PAGE_SIZE : HISTORY_PAGE_SIZE;
    const observations = await listObservationsBefore(this.database, user, {
      ...filters,
      now,
      sortKey: decodeCursor(cursor, sortKeySchema),
      limit: pageSize + 1,
    });
    return buildPage(observations, pageSize, ({ observedAt, id }) => [
      observedAt,
      id,
    ]);
  }

  async listProgress({ user }: RequestContext): Promise<Page<EpaProgress>> {
    return {
      items: await listEpaProgress(this.database, user.id),
      nextCursor: null,
    };
  }

  createObservation(
    context: RequestContext,
    input: NewObservation,
  ): Promise<Observation> {
    const { id: traineeId, programId, programTimeZone } = context.user;
    const { id, epaId, epaVersion, supervisorId } = input;
    return this.writes.runWrite(context, async write => {
      const { transaction } = write;
      await assertIdUnused(transaction, {
        table: 'observations',
        id,
        ownerColumn: 'traineeId',
        ownerId: traineeId,
        recordLabel: 'observation',
      });
      const observation = createObservation(input, {
        trainee: context.user,
        epa: await getEpaVersion(transaction, programId, epaId, epaVersion),
        supervisor: supervisorId
          ? await getMember(transaction, programId, supervisorId, ['faculty'])
          : undefined,
        savedAt: getEffectiveTime(context, MAX_QUEUE_AGE_MS),
        now: context.now,
      });
      await insertObservation(transaction, programId, observation);
      recordObservationChange(write, 'create', observation);
      if (supervisorId) {
        write.enqueueMail({
          userId: supervisorId,
          ...buildSupervisorMail(observation, programTimeZone, this.links),
        });
      }
      return observation;
    });
  }

  completeObservation(
    context: RequestContext,
    id: string,
    rating: ObservationRating,
  ): Promise<Observation> {
    const savedAt = getEffectiveTime(context, MAX_QUEUE_AGE_MS);
    return changeSupervisedObservation(this.writes, context, {
      id,
      action: 'complete',
      command: observation => completeObservation(observation, rating, savedAt),
    });
  }

  disputeObservation(
    context: RequestContext,
    id: string,
  ): Promise<Observation> {
    return changeSupervisedObservation(this.writes, context, {
      id,
      action: 'dispute',
      command: observation => disputeObservation(observation, context.now),
    });
  }
}
