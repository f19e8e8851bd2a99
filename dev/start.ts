// `npm run dev`: the mailbox, the API and the browser preview.
import concurrently from 'concurrently';
import waitOn from 'wait-on';
import { createDatabaseIfMissing } from './database/postgres';
import { exitWithError } from './exitWithError';
import { startMailbox } from './mailbox';
import { SAMPLE_PEOPLE } from './sampleData/people';
import {
  API_PORT,
  DATABASE_URL,
  MAILBOX_PORT,
  PREVIEW_PORT,
  SMTP_PORT,
} from './settings';

const API_URL = `http://127.0.0.1:${API_PORT}`;

async function startPrintingMailbox(): Promise<void> {
  const { smtp } = await startMailbox(SMTP_PORT, MAILBOX_PORT);
  smtp.on('new', ({ to, text }) => {
    console.log(`[mail] ${to[0]?.address}: ${text?.split('\n')[0]}`);
  });
}

function startProcesses(): void {
  const { result } = concurrently(
    [
      { name: 'api', command: 'npm run --silent server:watch' },
      {
        name: 'preview',
        command: `expo start --port ${PREVIEW_PORT} --localhost`,
        env: {
          EXPO_PUBLIC_API_URL: API_URL,
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
        },
      },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
}

function printAddresses(): void {
  const logins = SAMPLE_PEOPLE.filter(person => person.description).map(
    person => `  ${person.email.padEnd(31)}${person.description}`,
  );
  console.log(`
Wardtally is running.
  App      http://localhost:${PREVIEW_PORT}
  Mailbox  http://localhost:${MAILBOX_PORT}
  API      ${API_URL}/api

Sign in with one of these. The passcode appears here and in the mailbox.
${logins.join('\n')}
`);
}

async function startDevEnvironment(): Promise<void> {
  await createDatabaseIfMissing(DATABASE_URL);
  await startPrintingMailbox();
  startProcesses();
  await waitOn({
    resources: [`tcp:127.0.0.1:${API_PORT}`, `tcp:localhost:${PREVIEW_PORT}`],
  });
  printAddresses();
}

startDevEnvironment().catch(exitWithError);
