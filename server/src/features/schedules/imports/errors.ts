import { ApiError, MAX_SCHEDULE_ROWS } from '@wardtally/domain';

const MAX_QUOTED_LENGTH = 80;

export function quoteCell(text: string): string {
  return text.length > MAX_QUOTED_LENGTH
    ? `“${text.slice(0, MAX_QUOTED_LENGTH)}…”`
    : `“${text}”`;
}

/** Rejects the whole file. */
export function createFileError(message: string): ApiError {
  return new ApiError(422, 'unreadable_file', message);
}

/** Rejects one row; it becomes a problem of the preview. */
export function createRowError(message: string): ApiError {
  return new ApiError(422, 'unreadable_row', message);
}

export function createRowLimitError(): ApiError {
  return new ApiError(
    413,
    'too_large',
    `This file has more than ${MAX_SCHEDULE_ROWS.toLocaleString('en-US')} rows. Import one block at a time.`,
  );
}
