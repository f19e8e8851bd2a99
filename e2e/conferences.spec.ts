import { createCodePayload } from '../server/src/features/conferences/conference-codes';
import {
  getControl,
  getVisibleText,
  openTile,
  pickDateTime,
  selectOption,
  tapControl,
  tapInDialog,
} from './support/actions';
import { test } from './support/conferenceFixtures';
import { expect, getDate } from './support/fixtures';

const SUCCESS = 'Attendance recorded for Grand Rounds';

test('Acceptance check 9: Home shows a student only Evaluations and Scan', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('ume'));

  await expect(page.getByTestId('home-tile')).toHaveText([
    /Evaluations/,
    /Scan/,
  ]);
});

test('Acceptance check 10: a valid code is recorded, and a second scan is "Already recorded"', async ({
  cameraDevice: { page, pointCameraAt },
  openRoster,
}) => {
  const coordinatorPage = await openRoster();
  await tapControl(coordinatorPage, 'Show code');
  await pointCameraAt(coordinatorPage);

  await openTile(page, 'Scan');
  await expect(getVisibleText(page, SUCCESS)).toBeVisible();
  await tapControl(page, 'Home');
  await openTile(page, 'Scan');

  await expect(getVisibleText(page, 'Already recorded')).toBeVisible();
  await expect(getVisibleText(coordinatorPage, '1 present')).toBeVisible();
});

test('Acceptance check 11: a denied camera shows an explanation and a settings button', async ({
  createUser,
  openApp,
}) => {
  // Chromium denies every permission that the list omits.
  const page = await openApp(await createUser('gme'), { permissions: [] });

  await openTile(page, 'Scan');

  await expect(
    getVisibleText(page, /^Wardtally needs the camera/),
  ).toBeVisible();
  await expect(getControl(page, 'Open settings')).toBeVisible();
});

test('the shared projector page shows a code that can be scanned', async ({
  cameraDevice,
  openRoster,
  page: projectorPage,
}) => {
  const coordinatorPage = await openRoster({
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await tapControl(coordinatorPage, 'Projector link');
  await expect(getVisibleText(coordinatorPage, 'Link copied')).toBeVisible();
  await projectorPage.goto(
    await coordinatorPage.evaluate(() => navigator.clipboard.readText()),
  );
  await cameraDevice.pointCameraAt(projectorPage);

  await openTile(cameraDevice.page, 'Scan');

  await expect(getVisibleText(cameraDevice.page, SUCCESS)).toBeVisible();
});

test('the preview reads a pasted screenshot of the code', async ({
  createUser,
  openApp,
  openRoster,
}) => {
  const page = await openApp(await createUser('gme'), {
    permissions: ['camera', 'clipboard-read', 'clipboard-write'],
  });
  await openTile(page, 'Scan');
  const coordinatorPage = await openRoster();
  await tapControl(coordinatorPage, 'Show code');
  const screenshot = await getControl(
    coordinatorPage,
    'Attendance code',
    'img',
  ).screenshot();
  await page.evaluate(
    bytes => {
      const image = new Blob([new Uint8Array(bytes)], { type: 'image/png' });
      return navigator.clipboard.write([
        new ClipboardItem({ [image.type]: image }),
      ]);
    },
    [...screenshot],
  );

  await page.getByLabel('Paste a code').press('ControlOrMeta+v');

  await expect(getVisibleText(page, SUCCESS)).toBeVisible();
});

test('a scan made offline waits, and is recorded on reconnect', async ({
  conference,
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('ume'), {
    permissions: ['camera'],
  });
  await page.context().setOffline(true);
  await openTile(page, 'Scan');

  await page
    .getByLabel('Paste a code')
    .fill(createCodePayload(conference, new Date()));
  await tapControl(page, 'Use code');
  await expect(getControl(page, 'Waiting to sync', 'heading')).toBeVisible();
  await page.context().setOffline(false);

  await expect(getVisibleText(page, SUCCESS)).toBeVisible();
});

test('the coordinator marks a trainee present and removes the record', async ({
  createUser,
  openRoster,
}) => {
  await createUser('gme', 'ada.moss');
  const page = await openRoster();

  await tapControl(page, 'Absent (1)', 'tab');
  await tapControl(page, 'Mark present: Ada Moss');
  await getControl(page, 'Reason', 'textbox').fill('Phone was flat');
  await tapInDialog(page, 'Mark present');
  await tapControl(page, 'Present (1)', 'tab');
  await expect(getVisibleText(page, 'Reason: Phone was flat')).toBeVisible();

  await tapControl(page, 'Remove: Ada Moss');
  await getControl(page, 'Reason', 'textbox').fill('Wrong person');
  await tapInDialog(page, 'Remove record');
  await tapControl(page, 'Absent (1)', 'tab');
  await expect(
    getVisibleText(page, 'Earlier record removed: Wrong person'),
  ).toBeVisible();
});

test('leaving the roster with an unsaved reason asks first', async ({
  createUser,
  openRoster,
}) => {
  await createUser('gme', 'ada.moss');
  const page = await openRoster();
  await tapControl(page, 'Absent (1)', 'tab');
  await tapControl(page, 'Mark present: Ada Moss');
  await getControl(page, 'Reason', 'textbox').fill('Phone was flat');
  await tapInDialog(page, 'Close');

  await tapControl(page, 'Back');

  await expect(getVisibleText(page, 'Leave without saving?')).toBeVisible();
});

test('leaving through the menu asks about a reason on the roster below', async ({
  createUser,
  openRoster,
}) => {
  await createUser('gme', 'ada.moss');
  const page = await openRoster();
  await tapControl(page, 'Absent (1)', 'tab');
  await tapControl(page, 'Mark present: Ada Moss');
  await getControl(page, 'Reason', 'textbox').fill('Phone was flat');
  await tapInDialog(page, 'Close');
  await tapControl(page, 'Edit');

  await tapControl(page, 'Menu');
  await tapControl(page, 'Settings', 'link');

  await expect(getVisibleText(page, 'Leave without saving?')).toBeVisible();
});

test('each trainee of the roster keeps their own unsaved reason', async ({
  createUser,
  openRoster,
}) => {
  await createUser('gme', 'ada.moss');
  await createUser('gme', 'ben.ortiz');
  const page = await openRoster();
  const reasonInput = getControl(page, 'Reason', 'textbox');
  await tapControl(page, 'Absent (2)', 'tab');
  await tapControl(page, 'Mark present: Ada Moss');
  await reasonInput.fill('Phone was flat');
  await tapInDialog(page, 'Close');
  await tapControl(page, 'Mark present: Ben Ortiz');
  await reasonInput.fill('Was presenting');
  await tapInDialog(page, 'Mark present');

  await tapControl(page, 'Mark present: Ada Moss');

  await expect(reasonInput).toHaveValue('Phone was flat');
});

test('the coordinator creates, edits and deletes a weekly series', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('coordinator'));
  await openTile(page, 'Conferences');

  await tapControl(page, 'New conference');
  await getControl(page, 'Title', 'textbox').fill('Journal Club');
  await selectOption(page, 'Location', 'Main OR');
  await pickDateTime(page, 'Date', getDate(1));
  await tapControl(page, 'Repeat weekly', 'checkbox');
  await pickDateTime(page, 'Repeat until', getDate(15));
  await tapControl(page, 'Save');
  await expect(getControl(page, /^Journal Club/)).toHaveCount(3);

  await tapControl(page, /^Journal Club Tomorrow/);
  await tapControl(page, 'Edit');
  await getControl(page, 'Title', 'textbox').fill('Tumor Board');
  await tapControl(page, 'Also change the following weeks', 'checkbox');
  await tapControl(page, 'Save');
  await expect(getControl(page, 'Conference', 'heading')).toBeVisible();
  await tapControl(page, 'Back');
  await expect(getControl(page, /^Tumor Board/)).toHaveCount(3);

  await tapControl(page, /^Tumor Board Tomorrow/);
  await tapControl(page, 'Delete');
  await tapControl(page, 'Also delete the following weeks', 'checkbox');
  await tapInDialog(page, 'Delete');
  await expect(getControl(page, /^Grand Rounds/)).toBeVisible();
  await expect(getControl(page, /^Tumor Board/)).toHaveCount(0);
});
