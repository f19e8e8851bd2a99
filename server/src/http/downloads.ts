import { StreamableFile } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import {
  buildFileName,
  FILE_MIME_TYPES,
  type FileFormat,
} from '@wardtally/domain';

/** Documents a route that returns `createDownload()` in one of `formats`. */
export function RespondsWithFile(
  formats: readonly FileFormat[],
): MethodDecorator {
  const content = Object.fromEntries(
    formats.map(format => [
      FILE_MIME_TYPES[format],
      { schema: { type: 'string', format: 'binary' } },
    ]),
  );
  return ApiResponse({ status: 200, description: 'Success', content });
}

/** `baseName` is the file's name without its extension. */
export function createDownload(
  baseName: string,
  format: FileFormat,
  content: Buffer,
): StreamableFile {
  return new StreamableFile(content, {
    type: FILE_MIME_TYPES[format],
    disposition: `attachment; filename="${buildFileName(baseName, format)}"`,
  });
}
