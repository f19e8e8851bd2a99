import {
  ApiError,
  createScheduleFileSizeError,
  MAX_SCHEDULE_FILE_BYTES,
} from '@wardtally/domain';
import type { FastifyRequest } from 'fastify';

function createMissingFileError(): ApiError {
  return new ApiError(
    400,
    'invalid_request',
    'The file did not arrive. Choose it again.',
  );
}

/** Returns the content of the first file in a multipart request. */
export async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const content = await request
    .file({
      limits: { fileSize: MAX_SCHEDULE_FILE_BYTES, files: 1, fields: 10 },
    })
    .then(file => file?.toBuffer())
    .catch((error: unknown) => {
      // The parser reports a malformed body as a plain Error, which would be a 500.
      throw error instanceof
        request.server.multipartErrors.RequestFileTooLargeError
        ? createScheduleFileSizeError()
        : createMissingFileError();
    });
  if (!content) {
    throw createMissingFileError();
  }
  return content;
}
