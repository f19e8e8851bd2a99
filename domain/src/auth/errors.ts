import { ApiError } from '../common';

/** The only error code on which the app signs out. */
export const SESSION_ENDED = 'session_ended';

export function createSessionEndedError(): ApiError {
  return new ApiError(
    401,
    SESSION_ENDED,
    'Your session has ended. Sign in again.',
  );
}

export function createUnknownAccountError(): ApiError {
  return new ApiError(
    404,
    'unknown_account',
    'No account on the institution system',
  );
}
