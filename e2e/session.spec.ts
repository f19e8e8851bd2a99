import { DAY_MS } from '@wardtally/domain';
import {
  getControl,
  getVisibleText,
  openFromMenu,
  tapControl,
  tapInDialog,
} from './support/actions';
import { expect, test } from './support/fixtures';

test.describe('Acceptance check 1: last active 31 days ago, the app opens on Sign in', () => {
  test('by the clock of the device, without the server', async ({
    createUser,
    openApp,
  }) => {
    const page = await openApp(await createUser('gme'));

    await page.route('**/api/**', route => route.abort());
    await page.clock.setSystemTime(Date.now() + 31 * DAY_MS);
    await page.reload();

    await expect(getControl(page, 'Send me a passcode')).toBeVisible();
  });

  test('by the records of the server', async ({
    createUser,
    openApp,
    database,
  }) => {
    const resident = await createUser('gme');
    const page = await openApp(resident);
    await page.goto('about:blank');

    await database
      .updateTable('sessions')
      .set({ lastActiveAt: new Date(Date.now() - 31 * DAY_MS).toISOString() })
      .where('userId', '=', resident.id)
      .execute();
    await page.goto('/');

    await expect(getControl(page, 'Send me a passcode')).toBeVisible();
  });
});

test('an unknown account is told so', async ({ page }) => {
  await page.goto('/');

  await getControl(page, 'Email', 'textbox').fill('unknown@example.org');
  await tapControl(page, 'Send me a passcode');

  await expect(
    getVisibleText(page, 'No account on the institution system'),
  ).toBeVisible();
});

test('sign-out ends the session on the server', async ({
  createUser,
  openApp,
  database,
}) => {
  const faculty = await createUser('faculty');
  const page = await openApp(faculty);

  await openFromMenu(page, 'Settings');
  await tapControl(page, 'Sign out');
  await tapInDialog(page, 'Sign out');

  await expect(getControl(page, 'Send me a passcode')).toBeVisible();
  await expect
    .poll(() =>
      database
        .selectFrom('sessions')
        .select('id')
        .where('userId', '=', faculty.id)
        .execute(),
    )
    .toEqual([]);
});
