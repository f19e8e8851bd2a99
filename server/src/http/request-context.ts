import { hash } from 'node:crypto';
import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { SECOND_MS } from '@wardtally/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { SessionUser } from '../features/auth/sessions.queries';
import { timeZoneSchema, toLocalDateTime } from '../time-zones';
import { createValidationError } from './validation';

export interface IdempotentRequest {
  key: string;
  requestHash: string;
}

export interface RequestContext {
  user: SessionUser;
  now: Date;
  /** When the device saved the request: `now` minus Queued-Seconds. */
  savedAt: Date;
  /** The device's IANA time zone, or else the program's. */
  timeZone: string;
  idempotency?: IdempotentRequest;
}

export interface ContextRequest extends FastifyRequest {
  requestContext?: RequestContext;
}

const headersSchema = z.object({
  'idempotency-key': z.string().min(1).max(100).optional(),
  'time-zone': timeZoneSchema.optional(),
  'queued-seconds': z.coerce
    .number()
    .min(0)
    .max(2 ** 31)
    .default(0),
});

function hashRequest({ method, url, body }: FastifyRequest): string {
  return hash('sha256', JSON.stringify([method, url, body]));
}

export function buildRequestContext(
  request: FastifyRequest,
  user: SessionUser,
  now: Date,
): RequestContext {
  const { data: headers, error } = headersSchema.safeParse(request.headers);
  if (error) {
    throw createValidationError(error.issues);
  }
  const key = headers['idempotency-key'];
  return {
    user,
    now,
    savedAt: new Date(now.getTime() - headers['queued-seconds'] * SECOND_MS),
    timeZone: headers['time-zone'] ?? user.programTimeZone,
    idempotency: key ? { key, requestHash: hashRequest(request) } : undefined,
  };
}

/** Returns the device's current date. */
export function getRequestDate({ now, timeZone }: RequestContext): string {
  return toLocalDateTime(now, timeZone).date;
}

/**
 * Returns the time against which a write is validated: when it was saved, or
 * now if it was queued for longer than `maxQueueAgeMs`.
 */
export function getEffectiveTime(
  { now, savedAt }: RequestContext,
  maxQueueAgeMs: number,
): Date {
  return now.getTime() - savedAt.getTime() <= maxQueueAgeMs ? savedAt : now;
}

/** Injects the RequestContext into a handler of a @Roles() route. */
export const Context = createParamDecorator(
  (_data: unknown, execution: ExecutionContext) =>
    execution.switchToHttp().getRequest<ContextRequest>().requestContext,
);
