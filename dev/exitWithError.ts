import { ConfigError } from '../server/src/config';
import { PostgresUnavailableError } from './database/postgres';

/** Prints setup errors as instructions, and other errors with their stack. */
export function exitWithError(error: unknown): never {
  const isSetupError =
    error instanceof PostgresUnavailableError || error instanceof ConfigError;
  console.error(isSetupError ? error.message : error);
  process.exit(1);
}
