import { getSiblingDatabaseUrl } from '../../dev/database/postgres';

/** The browser tests use four consecutive ports, starting at E2E_PORT. */
export const APP_PORT = Number(process.env.E2E_PORT || 4300);
export const API_PORT = APP_PORT + 1;
export const SMTP_PORT = APP_PORT + 2;
export const MAILBOX_PORT = APP_PORT + 3;

export const APP_URL = `http://localhost:${APP_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const MAILBOX_URL = `http://127.0.0.1:${MAILBOX_PORT}`;
export const DATABASE_URL = getSiblingDatabaseUrl(`wardtally_e2e_${APP_PORT}`);

/** The test directory has an account for every address in this domain. */
export const TEST_DOMAIN = 'e2e.example.org';
