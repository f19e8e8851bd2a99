import { Injectable } from '@nestjs/common';
import {
  getScanWindowStatus,
  getSecondsUntilRotation,
  SCAN_LEAD_MINUTES,
  type ProjectorLink,
} from '@wardtally/domain';
import { Clock } from '../../adapters/clock';
import { Database } from '../../db/database';
import { buildMessagePage, type HtmlPage } from '../../pages/send-page';
import { SignedLinksService } from '../../pages/signed-links.service';
import { createCodePayload } from './conference-codes';
import { findLinkedConference, getConference } from './conferences.queries';
import { buildCodePage } from './projector-page';

export const PROJECTOR_ROUTE = 'projector';

const INVALID_LINK_PAGE = buildMessagePage(
  'This link does not work',
  'It is incomplete, or its conference was deleted. Ask the program coordinator for a new one.',
);
const ENDED_PAGE = buildMessagePage(
  'This conference has ended',
  'Scanning is closed.',
);

@Injectable()
export class ProjectorService {
  constructor(
    private readonly database: Database,
    private readonly links: SignedLinksService,
    private readonly clock: Clock,
  ) {}

  async getLink(programId: string, id: string): Promise<ProjectorLink> {
    const conference = await getConference(this.database, programId, id);
    return { url: this.links.createUrl(PROJECTOR_ROUTE, conference.id) };
  }

  async getPage(token: string): Promise<{ status: number; page: HtmlPage }> {
    const id = this.links.readRecordId(PROJECTOR_ROUTE, token);
    const conference = id && (await findLinkedConference(this.database, id));
    if (!conference) {
      return { status: 404, page: INVALID_LINK_PAGE };
    }

    const now = this.clock.now();
    const secondsLeft = getSecondsUntilRotation(now);
    const windowStatus = getScanWindowStatus(conference, now);
    if (windowStatus === 'closed') {
      return { status: 410, page: ENDED_PAGE };
    }
    if (windowStatus === 'not_open') {
      const page = buildMessagePage(
        conference.title,
        `Leave this page open. The code appears ${SCAN_LEAD_MINUTES} minutes before the start.`,
      );
      return { status: 200, page: { ...page, refreshSeconds: secondsLeft } };
    }
    const payload = createCodePayload(conference, now);
    return {
      status: 200,
      page: await buildCodePage(conference.title, payload, secondsLeft),
    };
  }
}
