import { insertHourEntries } from '../dev/database/records';
import { insertSampleEvaluations } from '../dev/sampleData/evaluations';
import { insertSampleObservations } from '../dev/sampleData/observations';
import { SAMPLE_PEOPLE } from '../dev/sampleData/people';
import { createCodePayload } from '../server/src/features/conferences/conference-codes';
import { expectAccessible } from './support/accessibility';
import {
  getControl,
  getVisibleText,
  openFromMenu,
  openTile,
  selectOption,
  tapControl,
  tapInDialog,
} from './support/actions';
import { test } from './support/conferenceFixtures';
import { expect, getDate } from './support/fixtures';
import { setUpProcedures } from './support/procedures';

// Targets are smallest on the narrowest phone.
test.use({ viewport: { width: 320, height: 568 } });

async function tapAndCheck(page, name, role = 'button') {
  await tapControl(page, name, role);
  await expectAccessible(page);
}

async function checkMenuScreen(page, label) {
  await openFromMenu(page, label);
  await expect(getControl(page, label, 'heading')).toBeVisible();
  await expectAccessible(page);
}

async function checkChildScreen(page, buttonName) {
  await tapAndCheck(page, buttonName);
  await tapControl(page, 'Back');
}

async function checkDialog(page, buttonName, closeButtonName) {
  await tapControl(page, buttonName);
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page);
  await tapInDialog(page, closeButtonName);
}

test.describe('conferences', () => {
  test('the list and the form are accessible', async ({
    createUser,
    openApp,
  }) => {
    const page = await openApp(await createUser('coordinator'));

    await checkMenuScreen(page, 'Conferences');
    await tapAndCheck(page, 'Past', 'tab');
    await tapControl(page, 'New conference');
    await tapControl(page, 'Repeat weekly', 'checkbox');
    await tapAndCheck(page, 'Save');
    await checkDialog(page, /^Location:/, 'Close');
    await checkDialog(page, 'Back', 'Leave');
  });

  test('the roster and the code are accessible', async ({
    createUser,
    openRoster,
  }) => {
    await createUser('gme', 'ada.moss');
    const page = await openRoster();

    await tapAndCheck(page, 'Absent (1)', 'tab');
    await checkDialog(page, 'Mark present: Ada Moss', 'Close');
    await checkDialog(page, 'Delete', 'Cancel');
    await checkChildScreen(page, 'Edit');
    await checkChildScreen(page, 'Show code');
  });

  test('the projector page is accessible', async ({
    openRoster,
    page: projectorPage,
  }) => {
    const page = await openRoster({
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    await tapControl(page, 'Projector link');
    await expect(getVisibleText(page, 'Link copied')).toBeVisible();

    await projectorPage.goto(
      await page.evaluate(() => navigator.clipboard.readText()),
    );

    await expect(
      getControl(projectorPage, 'Attendance code', 'img'),
    ).toBeVisible();
    await expectAccessible(projectorPage);
  });
});

test.describe('for a trainee', () => {
  test('the scanner, its results and the history are accessible', async ({
    conference,
    createUser,
    openApp,
  }) => {
    const page = await openApp(await createUser('gme'), {
      permissions: ['camera'],
    });

    await checkMenuScreen(page, 'Scan');
    await page.getByLabel('Paste a code').fill('invalid payload');
    await tapAndCheck(page, 'Use code');
    await tapControl(page, 'Scan again');
    await page
      .getByLabel('Paste a code')
      .fill(createCodePayload(conference, new Date()));
    await tapControl(page, 'Use code');
    await expect(getVisibleText(page, /^Attendance recorded/)).toBeVisible();
    await expectAccessible(page);
    await tapAndCheck(page, 'Attendance history');
  });

  test('the explanation of a denied camera is accessible', async ({
    createUser,
    openApp,
  }) => {
    const page = await openApp(await createUser('gme'), { permissions: [] });

    await openTile(page, 'Scan');

    await expect(getControl(page, 'Open settings')).toBeVisible();
    await expectAccessible(page);
  });

  test('the export screen and its progress are accessible', async ({
    createUser,
    openApp,
  }) => {
    const page = await openApp(await createUser('gme'));
    // The request is never answered, so the progress stays visible.
    await page.route(/format=csv/, () => {});

    await checkMenuScreen(page, 'Export my records');
    await checkDialog(page, 'Export CSV', 'Cancel');
  });
});

test.describe('for the coordinator of a running program', () => {
  let procedures;
  let page;

  test.beforeEach(async ({ database, program, createUser, openApp }) => {
    procedures = await setUpProcedures({ database, program, createUser });
    await insertHourEntries(database, procedures.resident, [
      // The rest between the first two shifts is a violation.
      { date: getDate(-1), startTime: '11:00', endTime: '23:00' },
      {
        date: getDate(0),
        startTime: '05:00',
        endTime: '09:00',
        source: 'scheduled',
      },
      {
        date: getDate(1),
        startTime: '01:00',
        endTime: '06:00',
        status: 'scheduled',
      },
    ]);
    await createUser('gme', 'ben.ortiz');
    page = await openApp(await createUser('coordinator', 'jo.castillo'));
  });

  test('Home is accessible', async () => {
    await expect(getVisibleText(page, 'Still to set up')).toBeVisible();
    await expect(getVisibleText(page, 'Need attention')).toBeVisible();

    await expectAccessible(page);
  });

  test('the schedule and its shifts are accessible', async () => {
    await checkMenuScreen(page, 'Schedules');
    await checkChildScreen(page, 'Import a file');
    await tapAndCheck(page, 'By trainee', 'tab');
    await tapAndCheck(page, /^Alex Morgan/);
    await checkChildScreen(page, /05:00 – 09:00/);
    await tapAndCheck(page, /01:00 – 06:00/);
    await checkDialog(page, 'Withdraw', 'Cancel');
  });

  test('adding, previewing and correcting shifts is accessible', async () => {
    await openTile(page, 'Schedules');
    await tapControl(page, 'Add shifts');
    await tapControl(page, 'Repeat on chosen weekdays', 'checkbox');
    await tapAndCheck(page, 'Preview');
    await tapControl(page, 'Repeat on chosen weekdays', 'checkbox');
    await tapAndCheck(page, /^Trainees:/);
    await tapControl(page, 'Select all');
    await tapInDialog(page, 'Done');
    await selectOption(page, 'Location', 'Main OR');

    await tapControl(page, 'Preview');
    await tapAndCheck(page, /^Shifts/, 'tab');
    await tapAndCheck(page, /^To check/, 'tab');
    await checkChildScreen(page, /^Correct .*07:00 – 19:00/);
    await checkDialog(page, 'Publish 1 change', 'Cancel');
  });

  test('adding people is accessible', async () => {
    await checkMenuScreen(page, 'People');
    await tapAndCheck(page, 'Add people');
    await checkDialog(page, /^Role:/, 'Close');
    await selectOption(page, 'Home department', 'Critical Care');
    await page
      .getByLabel('Email addresses')
      .fill(`${procedures.resident.email}, unknown@example.org`);
    await tapControl(page, 'Add 2 people');
    await expect(getControl(page, 'Done')).toBeVisible();
    await expectAccessible(page);
  });

  test('deactivating a person and redirecting their work is accessible', async () => {
    await procedures.insertChestTubeLogs(1, 'pending');
    await openFromMenu(page, 'People');

    await tapAndCheck(page, /^Ada Moss/);
    await checkDialog(page, 'Deactivate', 'Deactivate');
    await tapAndCheck(page, 'Deactivated', 'tab');
    await tapAndCheck(page, /^Redirect 1 item Waiting/);
    await tapControl(page, 'Clear');
    await checkDialog(page, 'Back', 'Leave');
  });

  for (const [title, entryLabel, entryName] of [
    ['Departments', 'department', /^Critical Care/],
    ['Locations', 'location', /^Main OR/],
    ['Procedures', 'procedure', /^Chest tube/],
  ]) {
    test(`${title} and its editor are accessible`, async () => {
      await checkMenuScreen(page, title);
      await checkChildScreen(page, entryName);
      await tapControl(page, `New ${entryLabel}`);
      await tapAndCheck(page, 'Save');
    });
  }

  test('Trainees is accessible', async () => {
    await checkMenuScreen(page, 'Trainees');
    await checkDialog(page, /^Show:/, 'Close');
    await checkDialog(page, /^Remind/, 'Cancel');
  });

  test('a trainee’s review is accessible', async ({
    database,
    program,
    createUser,
  }) => {
    const users = { resident: procedures.resident };
    for (const { login, role } of SAMPLE_PEOPLE) {
      users[login] ??= await createUser(role, login);
    }
    const context = {
      database,
      program,
      users,
      now: new Date(),
      today: getDate(),
    };
    await insertSampleEvaluations(context);
    await insertSampleObservations(context);
    await tapControl(page, /Recent violations/);

    await tapAndCheck(page, /^Alex Morgan/);
    await checkChildScreen(page, /^Violations and cautions/);
    await checkChildScreen(page, /^Observation levels/);
    await checkChildScreen(page, /^Attendance/);
    await checkChildScreen(page, /^History of hours/);
    await tapAndCheck(page, /^Evaluation results/);
    await tapAndCheck(page, 'All evaluations', 'tab');
    await tapControl(page, 'Back');
    await tapAndCheck(page, /^Privileges and supervision/);
    await tapAndCheck(page, /^Arterial line/);
    await checkDialog(page, /^Level:/, 'Close');
  });

  test('Reports is accessible', async () => {
    await checkMenuScreen(page, 'Reports');
    await checkDialog(page, /^Report:/, 'Close');
    await checkDialog(page, /^Trainee:/, 'Close');
  });
});
