import { ResultCodeError } from 'ldapts';

function getMessage(error: Error): string {
  // Node reports a host with several unreachable addresses without a message.
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join(', ');
  }
  // An ldapts error has only a result code as its message; its name says more.
  return error instanceof ResultCodeError
    ? `${error.name} (${error.message.trim()})`
    : error.message;
}

/** Joins the messages of `error` and its causes, for the operator's terminal. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) {
    return String(error);
  }
  return error.cause
    ? `${getMessage(error)}: ${describeError(error.cause)}`
    : getMessage(error);
}
