import {
  getControl,
  getVisibleText,
  openFromMenu,
  openTile,
  tapControl,
  tapInDialog,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  fillAllButAttempts,
  openLogger,
  setUpProcedures,
} from './support/procedures';

let resident;
let observer;
let insertChestTubeLogs;

test.beforeEach(async ({ database, program, createUser }) => {
  ({ resident, observer, insertChestTubeLogs } = await setUpProcedures({
    database,
    program,
    createUser,
  }));
});

function getChestTubePrivilege(page) {
  return page.getByTestId('privilege').filter({ hasText: 'Chest tube' });
}

test('Acceptance check 7: Submit is disabled until required fields are filled, then the log is pending', async ({
  openApp,
}) => {
  const page = await openApp(resident);
  await openLogger(page);
  await fillAllButAttempts(page);
  await expect(getControl(page, 'Submit')).toBeDisabled();
  await expect(getVisibleText(page, 'Still needed: Attempts')).toBeVisible();

  await page.getByLabel('Attempts').fill('1');
  await tapControl(page, 'Submit');

  await expect(getControl(page, /^Chest tube.*Pending/)).toBeVisible();
});

test('Acceptance check 8: a confirmation in 2 taps raises the completed count by 1', async ({
  openApp,
}) => {
  await insertChestTubeLogs(1, 'pending');
  const traineePage = await openApp(resident);
  await openTile(traineePage, 'Privileges');
  await expect(getChestTubePrivilege(traineePage)).toContainText('0 of 5');
  const observerPage = await openApp(observer);

  await openTile(observerPage, 'To Confirm');
  await tapControl(observerPage, 'Confirm Chest tube by Alex Morgan');

  await expect(
    getVisibleText(observerPage, 'Nothing to confirm'),
  ).toBeVisible();
  await openFromMenu(traineePage, 'Procedures');
  await expect(getControl(traineePage, /^Chest tube.*Confirmed/)).toBeVisible();
  await openFromMenu(traineePage, 'Privileges');
  await expect(getChestTubePrivilege(traineePage)).toContainText('1 of 5');
});

test('a log is rejected, edited, resubmitted and confirmed', async ({
  openApp,
}) => {
  await insertChestTubeLogs(1, 'pending');
  const observerPage = await openApp(observer);
  await openTile(observerPage, 'To Confirm');
  await tapControl(observerPage, /^Reject Chest tube/);
  await observerPage.getByLabel('Reason').fill('You assisted');
  await tapInDialog(observerPage, 'Reject');

  const traineePage = await openApp(resident);
  await openTile(traineePage, 'Procedures');
  await tapControl(traineePage, /^Chest tube.*Rejected.*You assisted/);
  await tapControl(traineePage, 'Assisted', 'radio');
  await tapControl(traineePage, 'Resubmit');
  await expect(
    getControl(traineePage, /Pending Main OR · Ada Moss$/),
  ).toBeVisible();

  await tapControl(observerPage, 'Back');
  await openTile(observerPage, 'To Confirm');
  await expect(getVisibleText(observerPage, 'Assisted')).toBeVisible();
  await tapControl(observerPage, /^Confirm Chest tube/);
  await expect(
    getVisibleText(observerPage, 'Nothing to confirm'),
  ).toBeVisible();

  await tapControl(traineePage, 'Confirmed', 'radio');
  await expect(getControl(traineePage, /^Chest tube.*Confirmed/)).toBeVisible();
});

test('a repeat procedure takes 4 taps from Home, plus its fields', async ({
  openApp,
}) => {
  await insertChestTubeLogs(1, 'confirmed');
  const page = await openApp(resident);

  await openTile(page, 'Procedures');
  await tapControl(page, 'Log a procedure');
  await tapControl(page, 'Chest tube · Main OR', 'radio');
  await tapControl(page.getByLabel('Role'), 'Performed', 'radio');
  await page.getByLabel('Attempts').fill('1');
  await tapControl(page, 'Submit');

  await expect(
    getControl(page, /^Chest tube.*Pending.*Ada Moss$/),
  ).toBeVisible();
});

test('a log at another department’s location counts on the other tab', async ({
  openApp,
}) => {
  await insertChestTubeLogs(5, 'confirmed', 'Surgical ICU');
  const page = await openApp(resident);
  await openTile(page, 'Privileges');
  await expect(getChestTubePrivilege(page)).toContainText('0 of 5');

  await tapControl(page, 'Other departments', 'tab');

  await expect(
    getControl(page, /^Chest tube Critical Care.*Achieved.*5 of 5/),
  ).toBeVisible();
});

test('scrolling loads the next page of logs', async ({ openApp, database }) => {
  await insertChestTubeLogs(1, 'confirmed', 'Trauma Bay');
  await database
    .updateTable('procedure_logs')
    .set({ performedAt: '2020-01-01T12:00:00Z' })
    .where('userId', '=', resident.id)
    .execute();
  await insertChestTubeLogs(60, 'confirmed');
  const page = await openApp(resident);
  await openTile(page, 'Procedures');
  await getControl(page, 'All', 'radio').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await getControl(page, /Trauma Bay/).isVisible()).toBe(true);
  }).toPass();
});

test('the search field of a picker stays in place while it filters', async ({
  openApp,
}) => {
  const page = await openApp(resident);
  await openLogger(page);
  await tapControl(page, /^Location:/);
  const searchInput = page.getByLabel('Search', { exact: true });
  await searchInput.tap();
  const initialBox = await searchInput.boundingBox();

  await searchInput.fill('trauma');

  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(1);
  expect(await searchInput.boundingBox()).toEqual(initialBox);
});
