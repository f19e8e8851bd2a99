import { z } from 'zod';

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string().describe('Text that can be shown to the user.'),
  conflictingId: z
    .string()
    .optional()
    .describe('The record that the request conflicts with.'),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/**
 * An error response of the API. Domain rules throw it, the server serializes
 * it, and the client rebuilds it from the response.
 */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly conflictingId?: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }

  static fromBody(status: number, body: ErrorBody): ApiError {
    return new ApiError(status, body.code, body.message, body.conflictingId);
  }

  toBody(): ErrorBody {
    const { code, message, conflictingId } = this;
    return { code, message, conflictingId };
  }
}

/** Also used for records of other users, so that their ids are not disclosed. */
export function createNotFoundError(recordLabel: string): ApiError {
  return new ApiError(404, 'not_found', `That ${recordLabel} was not found.`);
}

export function createDuplicateIdError(recordLabel: string): ApiError {
  return new ApiError(
    409,
    'duplicate_id',
    `This ${recordLabel} was already saved.`,
  );
}

export const VERSION_CONFLICT = 'version_conflict';

export function isVersionConflict(error: unknown): boolean {
  return error instanceof ApiError && error.code === VERSION_CONFLICT;
}

export function assertVersion(
  record: { version: number },
  expectedVersion: number,
  recordLabel: string,
): void {
  if (record.version !== expectedVersion) {
    throw new ApiError(
      409,
      VERSION_CONFLICT,
      `This ${recordLabel} was changed after you opened it. Check the latest version first.`,
    );
  }
}
