import { pino, type DestinationStream, type Logger } from 'pino';
import type { ServerConfig } from './config';

/** Injection token of the pino Logger. */
export const LOGGER = Symbol('LOGGER');

interface SerializedError {
  type: string;
  code?: unknown;
  stack?: string[];
  cause?: SerializedError;
}

/** Omits `message`: PostgreSQL, SMTP and LDAP errors quote personal data in it. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack
      ?.replace(error.message, '')
      .split('\n')
      .filter(line => line.startsWith('    at '))
      .map(line => line.trim()),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(
  level: ServerConfig['LOG_LEVEL'],
  destination?: DestinationStream,
): Logger {
  return pino(
    {
      level,
      serializers: {
        err: serializeError,
        // Fastify's default serializer logs the URL and the client's address.
        req: (request: { method: string }) => ({ method: request.method }),
      },
    },
    destination,
  );
}
