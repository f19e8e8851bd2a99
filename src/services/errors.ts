import { ApiError } from '@wardtally/domain';

/** No response from the API: offline, a timeout, or a captive portal's page. */
export class NetworkError extends Error {}

export function toError(thrown: unknown): Error {
  return thrown instanceof Error ? thrown : new Error(String(thrown));
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) {
    // The message of a 500 does not say what to do next.
    return error.status === 500
      ? `${error.message} Try again in a moment.`
      : error.message;
  }
  if (error instanceof NetworkError) {
    return 'This needs a connection. Check your signal and try again.';
  }
  return 'Something went wrong on this phone. Try again.';
}
