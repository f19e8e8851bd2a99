import { readFile } from 'node:fs/promises';
import { insertHourEntries } from '../dev/database/records';
import {
  getControl,
  getVisibleText,
  openTile,
  pickDateTime,
  selectOption,
  tapControl,
  tapInDialog,
} from './support/actions';
import { expect, getDate, test } from './support/fixtures';
import { waitForMailText } from './support/mail';

let resident;
let page;

test.beforeEach(async ({ createUser, openApp }) => {
  resident = await createUser('gme', 'ann.lee');
  page = await openApp(await createUser('coordinator'));
});

async function chooseFile(name, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapControl(page, 'Choose a file');
  await (
    await fileChooser
  ).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

async function openImport() {
  await openTile(page, 'Schedules');
  await tapControl(page, 'Import a file');
}

/** Each shift is `[date, start, end]`. */
async function importShifts(shifts) {
  const rows = shifts.map(shift => `"Lee, Ann",${shift.join(',')},Main OR`);
  await openImport();
  await chooseFile(
    'block.csv',
    Buffer.from(['Trainee,Date,Start,End,Location', ...rows].join('\n')),
  );
}

function insertShiftToday(database) {
  return insertHourEntries(database, resident, [
    {
      date: getDate(),
      startTime: '07:00',
      endTime: '19:00',
      status: 'scheduled',
    },
  ]);
}

test('A coordinator corrects a foretold short rest and publishes; the resident sees two days ahead', async ({
  openApp,
}) => {
  await importShifts([
    [getDate(0), '11a', '11p'],
    [getDate(1), '5a', '3p'],
    [getDate(2), '8a', '4p'],
    [getDate(3), '9a', '5p'],
  ]);
  await expect(getVisibleText(page, 'Ann Lee')).toBeVisible();
  await expect(
    getVisibleText(page, /^Two shifts have \d h of rest/),
  ).toBeVisible();

  await tapControl(page, /^Correct .*05:00 – 15:00/);
  await pickDateTime(page, 'Start', '08:30');
  await tapControl(page, 'Apply');
  await expect(
    getVisibleText(page, 'No trainee would break a duty-hour rule.'),
  ).toBeVisible();
  await tapControl(page, 'Publish 4 changes');
  await expect(
    getControl(page, /^Ann Lee Scheduled .*11:00 – 23:00/),
  ).toBeVisible();

  const residentPage = await openApp(resident);
  await openTile(residentPage, 'Hours');
  await expect(residentPage.getByTestId(`day-${getDate(1)}`)).toContainText(
    '08:30 – 15:00',
  );
  await expect(residentPage.getByTestId(`day-${getDate(2)}`)).toContainText(
    '08:00 – 16:00',
  );
  await expect(residentPage.getByText('09:00 – 17:00')).toHaveCount(0);
});

test('A file whose dates fit both orders is read as the coordinator answers', async () => {
  const year = getDate().slice(0, 4);
  await importShifts([[`02/03/${year}`, '7a', '7p']]);

  await tapControl(page, 'Day first');

  await expect(getVisibleText(page, `Mar 2, ${year}`)).toBeVisible();
});

test('The downloaded template can be imported', async () => {
  await openImport();
  const download = page.waitForEvent('download');
  await tapControl(page, 'Excel template');

  await chooseFile(
    'template.xlsx',
    await readFile(await (await download).path()),
  );

  await expect(getVisibleText(page, '4 new')).toBeVisible();
});

test('One shift goes to several trainees on chosen weekdays', async ({
  createUser,
}) => {
  await createUser('gme', 'bo.park');
  await openTile(page, 'Schedules');
  await tapControl(page, 'Add shifts');
  await tapControl(page, /^Trainees:/);
  await tapControl(page, 'Select all');
  await tapInDialog(page, 'Done');
  await selectOption(page, 'Location', 'Main OR');
  await tapControl(page, 'Repeat on chosen weekdays', 'checkbox');
  await tapControl(page, 'Wed', 'checkbox');
  await pickDateTime(page, 'Last date', getDate(13));

  await tapControl(page, 'Preview');
  await tapControl(page, 'Publish 16 changes');

  await expect(getControl(page, /^(Ann Lee|Bo Park) Scheduled/)).toHaveCount(2);
});

test('An edit from a trainee’s schedule is published and mailed', async ({
  database,
}) => {
  await insertShiftToday(database);
  await openTile(page, 'Schedules');
  await tapControl(page, 'By trainee', 'tab');
  await tapControl(page, 'Ann Lee 1 shift · 12 h');
  await tapControl(page, /07:00 – 19:00/);
  await pickDateTime(page, 'End', '17:00');

  await tapControl(page, 'Preview');
  await tapControl(page, 'Publish 1 change');

  await expect(getControl(page, /07:00 – 17:00 .*Scheduled/)).toBeVisible();
  expect(await waitForMailText(resident.email, /Changed: .*/)).toContain(
    '07:00 to 17:00',
  );
});

test('A shift approved after the preview is reported instead of overwritten', async ({
  database,
}) => {
  const [{ id }] = await insertShiftToday(database);
  await importShifts([[getDate(), '8a', '4p']]);
  await expect(getVisibleText(page, '1 changed')).toBeVisible();
  await database
    .updateTable('hour_entries')
    .set({ status: 'approved', version: 2 })
    .where('id', '=', id)
    .execute();

  await tapControl(page, 'Publish 1 change');

  await expect(
    getVisibleText(page, /^The trainee has approved this shift/),
  ).toBeVisible();
  await expect(getControl(page, 'Nothing to publish')).toBeDisabled();
});
