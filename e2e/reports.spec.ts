import { readFile } from 'node:fs/promises';
import { insertProcedures } from '../dev/database/procedureRecords';
import { insertHourEntries } from '../dev/database/records';
import { extractPdfText } from '../server/test/pdf-text';
import {
  getControl,
  getVisibleText,
  openFromMenu,
  openTile,
  pickDateTime,
  selectOption,
  tapControl,
  tapInDialog,
} from './support/actions';
import { expect, getDate, test } from './support/fixtures';
import { waitForMailText } from './support/mail';

let page, overLimitResident, newResident, compliantResident;

function buildShifts(endTime) {
  return Array.from({ length: 28 }, (_, age) => age)
    .filter(age => age % 7 !== 0)
    .map(age => ({ date: getDate(-age), startTime: '06:00', endTime }));
}

async function downloadFile(appPage, buttonName) {
  const download = appPage.waitForEvent('download');
  await tapControl(appPage, buttonName);
  return readFile(await (await download).path());
}

async function downloadCsvLines(appPage) {
  const content = await downloadFile(appPage, 'Export CSV');
  return content.toString().trim().split('\r\n').slice(1);
}

test.beforeEach(async ({ database, createUser, openApp }) => {
  compliantResident = await createUser('gme', 'ada.moss');
  newResident = await createUser('gme', 'ben.ortiz');
  overLimitResident = await createUser('gme', 'cleo.park');
  await insertHourEntries(database, compliantResident, buildShifts('16:00'));
  await insertHourEntries(database, overLimitResident, buildShifts('20:00'));
  page = await openApp(await createUser('coordinator'));
});

test('The packet of the trainee over 80 hours is three taps from Home', async () => {
  await tapControl(page, /Over 80 hours/);
  await tapControl(page, /Cleo Park.*84 h/);
  const content = await downloadFile(page, 'Review packet (PDF)');

  const text = await extractPdfText(content);
  expect(text).toContain('Cleo Park');
  expect(text).toContain('work averaged 84 h a week');
});

test('Trainees lists the one over 80 hours and the one who logged nothing first', async () => {
  await openFromMenu(page, 'Trainees');

  await expect(page.getByTestId('trainee')).toHaveText([
    /Cleo Park.*Over 80 hours/,
    /Ben Ortiz.*Nothing logged/,
    /Ada Moss.*60 h/,
  ]);
});

test('One action reminds those who are behind on hours', async () => {
  await tapControl(page, /Behind on hours/);
  await tapControl(page, 'Remind 1 behind on hours');
  await tapInDialog(page, 'Send');

  await expect(getVisibleText(page, 'Reminded 1 trainee.')).toBeVisible();
  expect(await waitForMailText(newResident.email, /.* asks you/)).toBe(
    'Alex Morgan asks you',
  );
});

test('A trainee sees the supervision level and reason that the coordinator set', async ({
  database,
  program,
  openApp,
}) => {
  await insertProcedures(database, program, [
    { name: 'Chest tube', locations: ['Main OR'], target: 5 },
  ]);
  await openFromMenu(page, 'Trainees');
  await tapControl(page, /Ada Moss/);
  await tapControl(page, /^Privileges and supervision/);
  await tapControl(page, /^Chest tube/);
  await selectOption(page, 'Level', 'Oversight');
  await getControl(page, 'Reason', 'textbox').fill('Signed off in December');
  await tapControl(page, 'Save');
  await expect(
    getVisibleText(page, 'Level set by a coordinator: Signed off in December'),
  ).toBeVisible();

  const residentPage = await openApp(compliantResident);
  await openTile(residentPage, 'Privileges');

  await expect(residentPage.getByTestId('privilege')).toContainText(
    /Oversight.*Signed off in December/,
  );
});

test('A review says when the program has no targets or conferences', async () => {
  await openFromMenu(page, 'Trainees');

  await tapControl(page, /Ben Ortiz/);

  await expect(getVisibleText(page, 'No targets set')).toBeVisible();
  await expect(
    getVisibleText(page, 'No conferences in this period'),
  ).toBeVisible();
});

test('A report covers the chosen trainee and dates', async () => {
  await openFromMenu(page, 'Reports');
  await selectOption(page, 'Trainee', 'Cleo Park');
  await pickDateTime(page, 'First day', getDate(-1));

  expect(await downloadCsvLines(page)).toEqual([
    expect.stringMatching(/^Cleo Park,.*,14$/),
  ]);
});

test('A trainee exports their own hours', async ({ openApp }) => {
  const residentPage = await openApp(compliantResident);
  await openFromMenu(residentPage, 'Export my records');

  expect(await downloadCsvLines(residentPage)).toEqual(
    Array(24).fill(expect.stringMatching(/^Ada Moss,.*,10$/)),
  );
});
