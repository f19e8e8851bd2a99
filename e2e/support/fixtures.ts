import { randomUUID } from 'node:crypto';
import { test as baseTest } from '@playwright/test';
import { addDays } from '@wardtally/domain';
import { insertProgram, insertUser } from '../../dev/database/records';
import { SURGERY_PROGRAM } from '../../dev/sampleData/programs';
import { createPool, Database } from '../../server/src/db/database';
import { toLocalDateTime } from '../../server/src/time-zones';
import { signIn } from './actions';
import { DATABASE_URL, TEST_DOMAIN } from './addresses';
import { deriveFullName } from './TestDirectory';

export { expect } from '@playwright/test';

export function getDate(dayOffset = 0) {
  return addDays(
    toLocalDateTime(new Date(), SURGERY_PROGRAM.timeZone).date,
    dayOffset,
  );
}

export const test = baseTest.extend({
  databaseUrl: [DATABASE_URL, { scope: 'worker' }],

  database: [
    async ({ databaseUrl }, provide) => {
      const pool = createPool(databaseUrl);
      await provide(new Database(pool));
      await pool.end();
    },
    { scope: 'worker' },
  ],

  /** A program of this test alone, with the sample departments and locations. */
  program: async ({ database }, provide) =>
    provide(await insertProgram(database, SURGERY_PROGRAM)),

  /** `createUser('faculty', 'ada.moss')` enrols "Ada Moss" in the program. */
  createUser: ({ database, program }, provide) =>
    provide((role, mailboxName = 'alex.morgan') => {
      const email = `${mailboxName}+${randomUUID().slice(0, 6)}@${TEST_DOMAIN}`;
      return insertUser(database, program, {
        email,
        role,
        fullName: deriveFullName(email),
      });
    }),

  /** Opens the app on a new device, signs in, and returns its page. */
  openApp: async ({ browser }, provide) => {
    const contexts = [];
    await provide(async ({ email }, contextOptions = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const page = await context.newPage();
      await page.goto('/');
      await signIn(page, email);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
