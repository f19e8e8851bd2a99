import { insertProgram, insertUser } from '../dev/database/records';
import { insertSampleEvaluations } from '../dev/sampleData/evaluations';
import { insertSampleHours } from '../dev/sampleData/hours';
import { insertSampleObservations } from '../dev/sampleData/observations';
import { SAMPLE_PEOPLE } from '../dev/sampleData/people';
import { insertSampleProcedures } from '../dev/sampleData/procedures';
import { MEDICINE_PROGRAM } from '../dev/sampleData/programs';
import { expectAccessible } from './support/accessibility';
import {
  getControl,
  getVisibleText,
  openFromMenu,
  pickDateTime,
  selectOption,
  tapControl,
  tapInDialog,
} from './support/actions';
import { test as baseTest, expect, getDate } from './support/fixtures';
import { waitForMailText } from './support/mail';

const test = baseTest.extend({
  /** New accounts with the records of the sample logins, keyed by login. */
  users: async ({ database, program, createUser }, provide) => {
    const otherProgram = await insertProgram(database, MEDICINE_PROGRAM);
    const users = {};
    for (const { login, role, fullName, email } of SAMPLE_PEOPLE) {
      users[login] = login.startsWith('other.')
        ? await insertUser(database, otherProgram, {
            role,
            fullName,
            email: `${otherProgram.id}.${email}`,
          })
        : await createUser(role, `sam.${login}`);
    }
    const context = {
      database,
      program,
      otherProgram,
      users,
      now: new Date(),
      today: getDate(),
    };
    await insertSampleHours(context);
    await insertSampleProcedures(context);
    await insertSampleEvaluations(context);
    await insertSampleObservations(context);
    await provide(users);
  },
});

async function checkMenuScreen(page, label) {
  await openFromMenu(page, label);
  await expectAccessible(page);
}

/** Taps the first matching control, and checks the resulting view. */
async function checkAfterTap(page, name, role = 'button') {
  await getControl(page, name, role).first().tap();
  await expectAccessible(page);
}

async function checkScreen(page, title) {
  await expect(getControl(page, title, 'heading')).toBeVisible();
  await expectAccessible(page);
}

async function checkDialog(page, openerName, closerName = 'Cancel') {
  await getControl(page, openerName).first().tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page);
  await tapInDialog(page, closerName);
}

/** Fails if Back leaves the form without a confirmation. */
async function discardForm(page) {
  await tapControl(page, 'Back');
  await tapInDialog(page, 'Leave');
}

async function setUpObservation(page, supervisor) {
  await openFromMenu(page, 'Observations');
  await tapControl(page, 'New observation');
  await selectOption(page, 'Activity', 'History and physical');
  await selectOption(page, 'Supervisor', supervisor.fullName);
}

test('sign-in is accessible', async ({ page, createUser }) => {
  const { email } = await createUser('gme');
  await page.goto('/');
  await checkAfterTap(page, 'Send me a passcode');
  await getControl(page, 'Email', 'textbox').fill(email);
  await tapControl(page, 'Send me a passcode');
  await expect(getControl(page, 'Passcode', 'textbox')).toBeVisible();
  await expectAccessible(page);
});

test('empty states are accessible', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('gme'));
  for (const label of [
    'Hours',
    'Violations',
    'Privileges',
    'Procedures',
    'Evaluations',
    'Observations',
  ]) {
    await checkMenuScreen(page, label);
  }
});

test('a failed load is accessible', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser('coordinator'));
  await page.context().setOffline(true);
  await openFromMenu(page, 'Evaluation results');
  await expect(getControl(page, 'Retry')).toBeVisible();
  await expectAccessible(page);
});

test.describe('accessible to a resident:', () => {
  let page;

  test.beforeEach(async ({ users, openApp }) => {
    page = await openApp(users.resident);
  });

  test('Home, the menu and Settings', async ({ users, openApp }) => {
    await openApp(users.resident);
    await expectAccessible(page);
    await checkDialog(page, 'Menu', 'Close menu');
    await checkMenuScreen(page, 'Settings');
    await checkDialog(page, /^Sign out device/);
    await checkDialog(page, 'Sign out');
  });

  test('hours', async () => {
    await checkMenuScreen(page, 'Hours');
    await checkDialog(page, 'Worked as scheduled', 'Close');
    await checkAfterTap(page, /^Add hours: Today/);
    await checkDialog(page, /^Location:/, 'Close');
    await tapControl(page, 'Moonlighting', 'radio');
    await checkDialog(page, 'Back', 'Leave');
    await checkAfterTap(page, /^06:00.*Pending/);
    await checkDialog(page, 'Delete');
  });

  test('violations', async () => {
    await checkMenuScreen(page, 'Violations');
    await checkAfterTap(page, /Measured/);
    await checkAfterTap(page, 'Add an explanation');
    await page.getByLabel('What happened?').fill('A late emergency');
    await discardForm(page);
  });

  test('the outlook, leave and unsent work', async () => {
    await checkMenuScreen(page, 'Looking ahead');
    await checkAfterTap(page, /^Leave/);
    await page.context().setOffline(true);
    await tapControl(page, 'Mark as leave');
    await checkDialog(page, /^Remove /);
    await pickDateTime(page, 'First day', getDate(3));
    await discardForm(page);
    await checkMenuScreen(page, 'Settings');
  });

  test('a failed item and its discard dialog', async () => {
    await openFromMenu(page, 'Looking ahead');
    await checkAfterTap(page, /^Leave/);
    await page.context().setOffline(true);
    await tapControl(page, 'Mark as leave');
    await openFromMenu(page, 'Settings');
    await page.route('**/api/leave-days', route =>
      route.fulfill({
        status: 400,
        json: { code: 'invalid_request', message: 'The request is malformed.' },
      }),
    );
    await page.context().setOffline(false);

    await expect(getVisibleText(page, 'Needs attention')).toBeVisible();
    await expectAccessible(page);
    await checkDialog(page, 'Discard');
  });

  test('privileges', async () => {
    await checkMenuScreen(page, 'Privileges');
    await checkAfterTap(page, /^Chest tube/);
    await checkAfterTap(page, /^Chest tube.*Confirmed/);
  });

  test('procedures', async () => {
    await checkMenuScreen(page, 'Procedures');
    await checkAfterTap(page, /Rejected/);
    await tapControl(page, 'Back');
    await checkAfterTap(page, 'Log a procedure');
    await page.getByLabel('Attempts').fill('2');
    await discardForm(page);
  });

  test('evaluations', async ({ users }) => {
    await checkMenuScreen(page, 'Evaluations');
    await checkAfterTap(page, 'Requested', 'tab');
    await checkAfterTap(page, 'Completed', 'tab');
    await checkAfterTap(page, /^From /);
    await tapControl(page, 'Back');
    await checkAfterTap(page, 'Request evaluation');
    await tapControl(page, 'A faculty member', 'radio');
    await selectOption(page, 'Faculty member', users.faculty3.fullName);
    await tapControl(page, 'Start evaluation');
    await checkScreen(page, 'Evaluation');
    await checkDialog(page, 'Delete this evaluation');
  });

  test('observations', async () => {
    await checkMenuScreen(page, 'Observations');
    await checkAfterTap(page, /Completed/);
    await tapControl(page, 'Back');
    await checkAfterTap(page, 'Progress', 'tab');
    await checkAfterTap(page, 'New observation');
    await selectOption(page, 'Activity', 'History and physical');
    await discardForm(page);
  });

  test('the hand-over and its dispute page', async ({ users }) => {
    await setUpObservation(page, users.faculty3);
    await tapControl(page, 'Hand over phone');
    await checkAfterTap(page, 'Submit rating');
    await tapControl(page, /^Level 3/, 'radio');
    await page.getByLabel('Your name').fill(users.faculty3.fullName);
    await tapControl(page, /^I observed this/, 'checkbox');
    await tapControl(page, 'Submit rating');
    await checkScreen(page, 'Rating saved');

    await page.goto(await waitForMailText(users.faculty3.email, /http\S+/));
    await expectAccessible(page);
    await tapControl(page, 'Dispute this observation');
    await checkScreen(page, 'Dispute recorded');
  });

  test('a request and its rating page', async ({ users }) => {
    await setUpObservation(page, users.faculty3);
    await tapControl(page, 'Send request');
    const link = await waitForMailText(users.faculty3.email, /http\S+/);

    await page.goto(link);
    await expectAccessible(page);
    await tapControl(page, /^4\./, 'radio');
    await tapControl(page, 'Submit rating');
    await checkScreen(page, 'Thank you');
    await page.goto(link.slice(0, -4));
    await checkScreen(page, 'This link is not valid');
  });
});

test.describe('accessible to faculty:', () => {
  let page;

  test.beforeEach(async ({ users, openApp }) => {
    page = await openApp(users.faculty);
  });

  test('Home and confirmations', async () => {
    await expectAccessible(page);
    await checkMenuScreen(page, 'To Confirm');
    await checkDialog(page, /^Reject /, 'Close');
  });

  test('evaluations', async () => {
    await openFromMenu(page, 'Evaluations');
    await checkAfterTap(page, /Due /);
    await checkAfterTap(page, 'Submit');
    await tapControl(page, 'Back');
    await tapControl(page, 'Request evaluation');
    await selectOption(page, 'Form', 'Shift feedback');
    await checkDialog(page, /^Trainee:/, 'Close');
    await discardForm(page);
    await tapControl(page, 'Completed', 'tab');
    await checkAfterTap(page, 'About me', 'radio');
    await checkAfterTap(page, /, set 1/);
  });

  test('observations', async () => {
    await checkMenuScreen(page, 'Observations');
    await checkAfterTap(page, /Requested/);
    await tapControl(page, /^Level 2/, 'radio');
    await discardForm(page);
    await tapControl(page, 'History', 'tab');
    await checkAfterTap(page, /On device/);
    await checkDialog(page, 'Dispute this observation');
  });
});

test.describe('accessible to a coordinator:', () => {
  let page;

  test.beforeEach(async ({ users, openApp }) => {
    page = await openApp(users.coordinator);
  });

  test('Home, targets and log fields', async () => {
    await expectAccessible(page);
    await checkMenuScreen(page, 'Targets');
    await tapControl(page, /^Chest tube/);
    await page.getByLabel('Target count').fill('8');
    await expectAccessible(page);
    await checkDialog(page, /^Supervision level:/, 'Close');
    await discardForm(page);
    await tapControl(page, /^Log fields/);
    await checkAfterTap(page, 'Edit Role');
    await tapControl(page, 'Retire field');
    await checkAfterTap(page, 'Preview', 'tab');
    await discardForm(page);
  });

  test('assignments', async () => {
    await checkMenuScreen(page, 'Outstanding evaluations');
    await checkDialog(page, /^Remind:/);
    await checkAfterTap(page, 'By evaluator', 'tab');
    await checkDialog(page, /^Withdraw:/);
    await tapControl(page, 'Assign a form');
    await selectOption(page, 'Form', 'Shift feedback');
    await expectAccessible(page);
    await checkDialog(page, /^Evaluators:/, 'Done');
    await discardForm(page);
  });

  test('evaluation results and forms', async () => {
    await checkMenuScreen(page, 'Evaluation results');
    await checkMenuScreen(page, 'Evaluation forms');
    await checkDialog(page, 'New form', 'Close');
    await checkAfterTap(page, /^Shift feedback/);
    await checkDialog(page, 'Retire');
    await checkDialog(page, 'Remove question 1');
    await tapControl(page, 'Add question');
    await discardForm(page);
  });

  test('observed activities', async () => {
    await checkMenuScreen(page, 'Observed activities');
    await checkAfterTap(page, /^History and physical/);
    await tapControl(page, 'Add a level');
    await discardForm(page);
  });
});
