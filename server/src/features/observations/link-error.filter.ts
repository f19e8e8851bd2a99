import {
  Catch,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import {
  OBSERVATION_COMPLETED,
  OBSERVATION_DISPUTED,
  OBSERVATION_EXPIRED,
} from '@wardtally/domain';
import type { FastifyReply } from 'fastify';
import { toApiError } from '../../http/error.filter';
import { buildMessagePage, sendPage } from '../../pages/send-page';
import { INVALID_LINK } from './observation-links.service';

const TITLES_BY_CODE: Record<string, string | undefined> = {
  [INVALID_LINK]: 'This link is not valid',
  [OBSERVATION_EXPIRED]: 'This link has expired',
  [OBSERVATION_COMPLETED]: 'Already completed',
  [OBSERVATION_DISPUTED]: 'Already disputed',
};

/** Answers with a page, because the reader of a link is a person in a browser. */
@Catch()
export class LinkErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const { status, code, message } = toApiError(error);
    if (status >= 500) {
      reply.log.error({ err: error }, 'request failed');
    }
    const title = TITLES_BY_CODE[code] ?? 'That did not work';
    sendPage(reply, status, buildMessagePage(title, message));
  }
}
