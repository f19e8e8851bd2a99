import { userInfo } from 'node:os';

function readPort(variable: string, defaultPort: number): number {
  return Number(process.env[variable] || defaultPort);
}

export const API_PORT = readPort('PORT', 3000);
// Not 8081, which the Metro server of `npm run android` and `npm run ios` uses.
export const PREVIEW_PORT = readPort('PREVIEW_PORT', 8090);
export const MAILBOX_PORT = readPort('MAILBOX_PORT', 1080);
export const SMTP_PORT = readPort('SMTP_PORT', 1025);

export const DATABASE_URL =
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(process.env.PGUSER || userInfo().username)}@localhost:5432/wardtally_dev`;
