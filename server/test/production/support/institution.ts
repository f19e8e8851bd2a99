import { randomBytes } from 'node:crypto';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../../../dev/database/postgres';
import { TestMailbox } from '../../test-mailbox';
import { setUpDeployment } from './deployment';
import { findFreePort } from './find-free-port';
import { setUpSlapd } from './test-slapd';

export const PROGRAM_TIME_ZONE = 'America/Chicago';

export function buildProgramArgs(coordinatorEmail) {
  return [
    '--name=General Surgery',
    `--time-zone=${PROGRAM_TIME_ZONE}`,
    `--coordinator=${coordinatorEmail}`,
    '--location=Ward 4 East',
  ];
}

/** A deployment with a directory, an SMTP server and, per test, an empty database. */
export function setUpInstitution() {
  const deployment = setUpDeployment();
  const slapd = setUpSlapd();
  const mailbox = new TestMailbox();
  beforeAll(() => mailbox.start());
  afterAll(() => mailbox.stop());

  beforeEach(async () => {
    const databaseUrl = await createTemporaryDatabase();
    mailbox.isAvailable = true;
    deployment.writeSettings({
      ...slapd.getSettings(),
      DATABASE_URL: databaseUrl,
      PORT: await findFreePort(),
      PUBLIC_URL: 'https://wardtally.example.org',
      APP_SECRET: randomBytes(32).toString('hex'),
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'wardtally@example.org',
    });
    return () => dropDatabase(databaseUrl);
  });
  return { deployment, slapd, mailbox };
}
