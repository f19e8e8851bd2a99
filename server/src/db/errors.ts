import { DatabaseError } from 'pg';

// SQLSTATE classes: connection, rollback, resources, operator intervention.
const TRANSIENT_SQLSTATE = /^(08|40|53|57)/;
const SOCKET_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg reports these conditions as plain Errors without a code.
const DRIVER_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** True if the same request may succeed when it is retried. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof DatabaseError) {
    return TRANSIENT_SQLSTATE.test(error.code ?? '');
  }
  if (!(error instanceof Error)) {
    return false;
  }
  return 'code' in error
    ? SOCKET_ERROR_CODE.test(String(error.code))
    : DRIVER_ERROR_MESSAGE.test(error.message);
}
