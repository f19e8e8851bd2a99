import { StandardSchemaValidationPipe } from '@nestjs/common';
import { ApiError } from '@wardtally/domain';
import type {
  FastifyReply,
  FastifyRequest,
  HookHandlerDoneFunction,
} from 'fastify';

const MAX_BODY_DEPTH = 10;

interface ValidationIssue {
  readonly message: string;
  readonly path?: readonly (PropertyKey | { key: PropertyKey })[];
}

export function createValidationError([
  firstIssue,
]: readonly ValidationIssue[]): ApiError {
  const fieldPath = firstIssue.path
    ?.map(segment =>
      String(typeof segment === 'object' ? segment.key : segment),
    )
    .join('.');
  const message = fieldPath
    ? `${fieldPath}: ${firstIssue.message}`
    : firstIssue.message;
  return new ApiError(400, 'invalid_request', message);
}

export function createValidationPipe(): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({
    exceptionFactory: createValidationError,
  });
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  return (
    maxDepth === 0 ||
    Object.values(value).some(child => exceedsDepth(child, maxDepth - 1))
  );
}

/** Hashing and validation recurse, so deep nesting would overflow the stack. */
export function limitBodyDepth(
  request: FastifyRequest,
  _reply: FastifyReply,
  done: HookHandlerDoneFunction,
): void {
  if (exceedsDepth(request.body, MAX_BODY_DEPTH)) {
    const message = `The request is nested more than ${MAX_BODY_DEPTH} levels deep.`;
    done(createValidationError([{ message }]));
  } else {
    done();
  }
}
