import { insertHourEntries } from '../dev/database/records';
import {
  getControl,
  getVisibleText,
  openTile,
  pickDateTime,
  selectOption,
  tapControl,
} from './support/actions';
import { expect, getDate, test } from './support/fixtures';

const DAY_SHIFT = { startTime: '06:00', endTime: '18:00', location: 'Main OR' };
let resident;

test.beforeEach(async ({ createUser }) => {
  resident = await createUser('gme');
});

function getDay(page, dayOffset) {
  return page.getByTestId(`day-${getDate(dayOffset)}`);
}

async function openNewEntry(page) {
  await openTile(page, 'Hours');
  await tapControl(page, /^Add hours: Today/);
}

function listStoredEntries(database) {
  return database
    .selectFrom('hour_entries')
    .selectAll()
    .where('userId', '=', resident.id)
    .orderBy('date')
    .execute();
}

test('Acceptance check 2: an entry added for today is pending and appears on today', async ({
  openApp,
}) => {
  const page = await openApp(resident);
  await openNewEntry(page);

  await pickDateTime(page, 'Start', '07:00');
  await pickDateTime(page, 'End', '19:00');
  await selectOption(page, 'Location', 'Ward 4 East');
  await tapControl(page, 'Save');

  await expect(
    getControl(getDay(page, 0), '07:00 – 19:00 Ward 4 East · 12 h Pending'),
  ).toBeVisible();
});

test('Acceptance check 3: today minus 14 is not selectable', async ({
  openApp,
}) => {
  const page = await openApp(resident);
  await openNewEntry(page);
  await tapControl(page, /^Date:/);
  const dateInput = page.getByRole('dialog').locator('input');

  await dateInput.fill(getDate(-14));
  await expect(getControl(page, 'Done')).toBeDisabled();

  await dateInput.fill(getDate(-13));
  await expect(getControl(page, 'Done')).toBeEnabled();
});

test('Acceptance check 4: tomorrow’s scheduled shift is visible without edit controls', async ({
  openApp,
  database,
}) => {
  await insertHourEntries(database, resident, [
    { ...DAY_SHIFT, date: getDate(1), status: 'scheduled' },
  ]);
  const page = await openApp(resident);

  await openTile(page, 'Hours');

  await expect(getVisibleText(getDay(page, 1), '06:00 – 18:00')).toBeVisible();
  await expect(getDay(page, 1).getByRole('button')).toHaveCount(0);
});

test('Acceptance check 5: "Did not work" excludes yesterday’s shift from the totals', async ({
  openApp,
  database,
}) => {
  await insertHourEntries(database, resident, [
    { ...DAY_SHIFT, date: getDate(-2) },
    { ...DAY_SHIFT, date: getDate(-1), status: 'scheduled' },
  ]);
  const page = await openApp(resident);
  await openTile(page, 'Hours');

  await tapControl(getDay(page, -1), /^06:00 – 18:00/);
  await tapControl(page, 'Did not work');

  await expect(getVisibleText(getDay(page, -1), 'Did not work')).toBeVisible();
  await expect(page.getByTestId('hours-summary')).toHaveText(
    /^3 of 80 h a week.*27 days off/,
  );
  await expect
    .poll(() => listStoredEntries(database))
    .toMatchObject([{ status: 'approved' }, { status: 'did_not_work' }]);
});

test('Acceptance check 6: 28 days of 90 h a week show measured 90, limit 80', async ({
  openApp,
  database,
}) => {
  const workedDates = Array.from({ length: 28 }, (_, index) =>
    getDate(-index),
  ).filter((_, index) => index % 7 !== 6);
  await insertHourEntries(
    database,
    resident,
    workedDates.map(date => ({ date, startTime: '06:00', endTime: '21:00' })),
  );
  const page = await openApp(resident);
  await openTile(page, 'Hours');

  await tapControl(page, /1 violation/);

  await expect(
    getControl(page, /^80 hours a week.*Measured 90 h Limit 80 h$/),
  ).toBeVisible();
});

test('Acceptance check 12: an entry saved offline waits, then reaches the server', async ({
  openApp,
  database,
}) => {
  const page = await openApp(resident);
  await openNewEntry(page);
  await selectOption(page, 'Location', 'Ward 4 East');

  await page.context().setOffline(true);
  await tapControl(page, 'Save');
  await expect(
    getVisibleText(getDay(page, 0), 'Waiting to sync'),
  ).toBeVisible();
  expect(await listStoredEntries(database)).toEqual([]);

  await page.context().setOffline(false);
  await expect(getVisibleText(page, 'Waiting to sync')).toBeHidden();
  expect(await listStoredEntries(database)).toMatchObject([
    { date: getDate(), status: 'pending' },
  ]);
});

test('a usual shift is logged and approved in 4 taps from Home', async ({
  openApp,
  database,
  program,
}) => {
  await insertHourEntries(database, resident, [
    { ...DAY_SHIFT, date: getDate(-1) },
  ]);
  const page = await openApp(resident);

  await openTile(page, 'Hours');
  await tapControl(page, /^Add hours: Today/);
  await tapControl(page, '06:00–18:00 Main OR', 'radio');
  await tapControl(page, 'Save and approve');

  await expect
    .poll(async () => (await listStoredEntries(database)).at(-1))
    .toMatchObject({
      date: getDate(),
      status: 'approved',
      locationId: program.locationIds['Main OR'],
    });
});

test('a queued entry survives a restart without the server', async ({
  openApp,
}) => {
  const page = await openApp(resident);
  await openNewEntry(page);
  await selectOption(page, 'Location', 'Ward 4 East');
  await page.route('**/api/**', route => route.abort());
  await tapControl(page, 'Save and approve');
  await expect(
    getVisibleText(getDay(page, 0), 'Waiting to sync'),
  ).toBeVisible();

  await page.reload();
  await openTile(page, 'Hours');

  await expect(
    getControl(getDay(page, 0), /Ward 4 East.*Approved Waiting to sync/),
  ).toBeVisible();
});

test('the sample resident opens a violation and sees its entries', async ({
  openApp,
}) => {
  const page = await openApp({ email: 'resident@example.org' });
  await openTile(page, 'Hours');

  await tapControl(page, /1 violation/);
  await tapControl(page, /^8 hours of rest/);

  await expect(getControl(page, /^11:00 – 23:00 Trauma Bay/)).toBeVisible();
  await expect(getControl(page, /^05:30 – 18:00 Main OR/)).toBeVisible();
});

test('the sample coordinator reads the history of the sample hours', async ({
  openApp,
}) => {
  const page = await openApp({ email: 'coordinator@example.org' });

  await tapControl(page, /Recent violations/);
  await tapControl(page, /^Maya Okafor/);
  await tapControl(page, /^History of hours/);

  await expect(getVisibleText(page, 'By Maya Okafor').first()).toBeVisible();
});
