import { Injectable } from '@nestjs/common';
import {
  ApiError,
  assertObservationCompletable,
  assertObservationDisputable,
  completeObservation,
  disputeObservation,
  type Observation,
  type ObservationRating,
} from '@wardtally/domain';
import { Clock } from '../../adapters/clock';
import { Database } from '../../db/database';
import { WriteService, type WriteContext } from '../../http/write.service';
import { SignedLinksService } from '../../pages/signed-links.service';
import { changeSupervisedObservation } from './observation-changes';
import { DISPUTE_LINK_ROUTE, REQUEST_LINK_ROUTE } from './observation-mail';
import {
  findActiveSupervisor,
  getSupervisedObservation,
} from './observations.queries';

export const INVALID_LINK = 'invalid_link';

/** All that a valid link gives access to. */
export interface OpenedLink {
  observation: Observation;
  timeZone: string;
  /** Has the supervisor as the acting user. */
  context: WriteContext;
}

@Injectable()
export class ObservationLinksService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly links: SignedLinksService,
    private readonly writes: WriteService,
  ) {}

  async openRequestLink(token: string): Promise<OpenedLink> {
    const link = await this.openLink(REQUEST_LINK_ROUTE, token);
    assertObservationCompletable(link.observation, link.context.now);
    return link;
  }

  async openDisputeLink(token: string): Promise<OpenedLink> {
    const link = await this.openLink(DISPUTE_LINK_ROUTE, token);
    assertObservationDisputable(link.observation, link.context.now);
    return link;
  }

  completeObservation(
    { observation, context }: OpenedLink,
    rating: ObservationRating,
  ): Promise<Observation> {
    return changeSupervisedObservation(this.writes, context, {
      id: observation.id,
      action: 'complete',
      command: current => completeObservation(current, rating, context.now),
    });
  }

  disputeObservation({
    observation,
    context,
  }: OpenedLink): Promise<Observation> {
    return changeSupervisedObservation(this.writes, context, {
      id: observation.id,
      action: 'dispute',
      command: current => disputeObservation(current, context.now),
    });
  }

  /** The links of a deactivated supervisor are invalid, as their sessions are. */
  private async openLink(route: string, token: string): Promise<OpenedLink> {
    const id = this.links.readRecordId(route, token);
    const supervisor = id && (await findActiveSupervisor(this.database, id));
    if (!supervisor) {
      throw new ApiError(
        404,
        INVALID_LINK,
        'Open the link from the message again. If you copied it, check that you copied all of it.',
      );
    }
    const now = this.clock.now();
    return {
      observation: await getSupervisedObservation(
        this.database,
        supervisor.id,
        id,
      ),
      timeZone: supervisor.programTimeZone,
      context: { user: supervisor, now, savedAt: now },
    };
  }
}
