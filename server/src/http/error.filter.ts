import {
  Catch,
  HttpException,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import { ApiError, createNotFoundError } from '@wardtally/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { DirectoryUnavailableError } from '../adapters/directory';
import { MailUnavailableError } from '../adapters/mailer';
import { isTransientDatabaseError } from '../db/errors';
import { buildMessagePage, sendPage } from '../pages/send-page';

function getFrameworkStatus(error: unknown): number {
  if (error instanceof HttpException) {
    return error.getStatus();
  }
  if (error instanceof Error && 'statusCode' in error) {
    return Number(error.statusCode);
  }
  return 500;
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof DirectoryUnavailableError) {
    return new ApiError(
      503,
      'directory_unavailable',
      'The institution system is not answering. Try again in a few minutes.',
    );
  }
  if (error instanceof MailUnavailableError) {
    return new ApiError(
      503,
      'mail_unavailable',
      'The message could not be sent. Try again in a few minutes.',
    );
  }
  // Not a 500, because the app stops retrying an item after five of those.
  if (isTransientDatabaseError(error)) {
    return new ApiError(
      503,
      'database_unavailable',
      'Wardtally is briefly unavailable. Try again in a moment.',
    );
  }

  const status = getFrameworkStatus(error);
  if (status === 404) {
    return createNotFoundError('address');
  }
  if (status === 413) {
    return new ApiError(413, 'too_large', 'This is too large to send.');
  }
  if (status >= 400 && status < 500) {
    return new ApiError(status, 'invalid_request', 'The request is malformed.');
  }
  return new ApiError(500, 'internal', 'Something went wrong on the server.');
}

export function sendError(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = toApiError(error);
  if (apiError.status >= 500) {
    request.log.error({ err: error }, 'request failed');
  }
  // A mangled link is opened by a person in a browser.
  if (
    !request.url.startsWith('/api/') &&
    request.headers.accept?.includes('text/html')
  ) {
    const title =
      apiError.status < 500 ? 'This link is not valid' : 'That did not work';
    return sendPage(
      reply,
      apiError.status,
      buildMessagePage(title, apiError.message),
    );
  }
  reply
    .status(apiError.status)
    .type('application/json')
    .send(apiError.toBody());
}

/** Gives every error response the body `{ code, message }`. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const http = host.switchToHttp();
    sendError(error, http.getRequest(), http.getResponse());
  }
}
