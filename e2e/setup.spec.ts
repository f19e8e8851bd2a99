import { randomUUID } from 'node:crypto';
import { insertProgram } from '../server/src/commands/insert-program';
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
import { TEST_DOMAIN } from './support/addresses';
import { expect, test } from './support/fixtures';
import { openLogger, setUpProcedures } from './support/procedures';

function createEmail(mailboxName) {
  return `${mailboxName}+${randomUUID().slice(0, 6)}@${TEST_DOMAIN}`;
}

function getNameInput(page) {
  return getControl(page, 'Name', 'textbox');
}

async function addPerson(page, stepName, emailList) {
  await tapControl(page, stepName);
  await page.getByLabel('Email addresses').fill(emailList);
  await tapControl(page, 'Add 1 person');
  await tapControl(page, 'Done');
}

async function addFirstLocation(page) {
  await tapControl(page, /^Add locations/);
  await tapControl(page, 'New location');
  await getNameInput(page).fill('Ward 2');
  await tapControl(page, 'Save');
  await expect(getControl(page, 'Ward 2 Urology')).toBeVisible();
  await tapControl(page, 'Back');
}

async function addFirstProcedure(page) {
  await openTile(page, 'Targets');
  await tapControl(page, 'Add a procedure');
  await getNameInput(page).fill('Cystoscopy');
  await tapControl(page, /^Where it is done:/);
  await tapControl(page, /^Ward 2/, 'checkbox');
  await tapInDialog(page, 'Done');
  await tapControl(page, 'Save');
  await expect(getControl(page, /^Cystoscopy Direct/)).toBeVisible();
  await tapControl(page, 'Back');
}

async function openPerson(page, fullName) {
  await openFromMenu(page, 'People');
  await tapControl(page, new RegExp(`^${fullName}`));
}

test('a coordinator takes a new program to a logged shift and procedure', async ({
  database,
  openApp,
}) => {
  const email = createEmail('jo.castillo');
  await insertProgram(
    database,
    {
      name: 'Urology',
      timeZone: 'America/New_York',
      departmentName: 'Urology',
      locationNames: [],
    },
    { directoryId: email, email, fullName: 'Jo Castillo' },
  );
  const residentEmail = createEmail('alex.morgan');
  const page = await openApp({ email });
  await expect(getVisibleText(page, '0 of 7 done')).toBeVisible();

  await addFirstLocation(page);
  await addPerson(page, /^Add trainees/, `Morgan, Alex <${residentEmail}>`);
  await addPerson(page, /^Add faculty/, createEmail('ada.moss'));
  await addFirstProcedure(page);
  await expect(getVisibleText(page, '4 of 7 done')).toBeVisible();

  const residentPage = await openApp({ email: residentEmail });
  await openTile(residentPage, 'Hours');
  await tapControl(residentPage, /^Add hours: Today/);
  await pickDateTime(residentPage, 'Start', '07:00');
  await pickDateTime(residentPage, 'End', '19:00');
  await selectOption(residentPage, 'Location', 'Ward 2');
  await tapControl(residentPage, 'Save');
  await expect(
    getControl(residentPage, '07:00 – 19:00 Ward 2 · 12 h Pending'),
  ).toBeVisible();

  await tapControl(residentPage, 'Back');
  await openLogger(residentPage);
  await selectOption(residentPage, 'Location', 'Ward 2');
  await selectOption(residentPage, 'Procedure', 'Cystoscopy');
  await selectOption(residentPage, 'Observer', 'Ada Moss');
  await tapControl(residentPage, 'Submit');
  await expect(
    getControl(residentPage, /^Cystoscopy.*Pending Ward 2 · Ada Moss$/),
  ).toBeVisible();
});

test('a shift form without trainees leads to adding one', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('coordinator'));
  await openTile(page, 'Schedules');
  await tapControl(page, 'Add shifts');

  await tapControl(page, 'Add trainees');
  await selectOption(page, 'Home department', 'Critical Care');
  await page.getByLabel('Email addresses').fill(createEmail('bo.li'));
  await tapControl(page, 'Add 1 person');
  await tapControl(page, 'Done');

  await tapControl(page, /^Trainees:/);
  await expect(getControl(page, /^Bo Li/, 'checkbox')).toBeVisible();
});

test.describe('in a running program', () => {
  let procedures;
  let page;

  test.beforeEach(async ({ database, program, createUser, openApp }) => {
    procedures = await setUpProcedures({ database, program, createUser });
    page = await openApp(await createUser('coordinator', 'jo.castillo'));
  });

  test('the optional steps can be skipped', async () => {
    await tapControl(page, 'Skip the rest');

    await expect(getVisibleText(page, 'Still to set up')).toBeHidden();
  });

  test('entries of a pasted list that fail are kept for correction', async () => {
    const email = createEmail('bo.li');
    await openFromMenu(page, 'People');
    await tapControl(page, 'Add people');
    await selectOption(page, 'Home department', 'Critical Care');
    await page
      .getByLabel('Email addresses')
      .fill(`${email}, unknown@example.org; Bo Li <${email}>\nSam Roy`);

    await tapControl(page, 'Add 3 people');

    await expect(page.getByTestId('enrolment-result')).toHaveText([
      /No account/,
      /Not an address/,
      /^Bo LiAdded/,
    ]);
    await tapControl(page, 'Correct the list');
    await expect(page.getByLabel('Email addresses')).toHaveValue(
      'unknown@example.org\nSam Roy',
    );
  });

  test("a deactivated observer's log is redirected and confirmed", async ({
    createUser,
    openApp,
  }) => {
    const successor = await createUser('faculty', 'sam.roy');
    await procedures.insertChestTubeLogs(2, 'pending');
    await openPerson(page, 'Ada Moss');
    await tapControl(page, 'Deactivate');
    await tapInDialog(page, 'Deactivate');

    await tapControl(page, 'Redirect 2 items Waiting on Ada Moss');
    await getControl(page, /^Chest tube/, 'checkbox')
      .first()
      .tap();
    await selectOption(page, 'Redirect to', 'Sam Roy');
    await tapControl(page, 'Redirect 1 item');
    await expect(page.getByRole('checkbox')).toHaveCount(1);

    const successorPage = await openApp(successor);
    await openTile(successorPage, 'To Confirm');
    await tapControl(successorPage, 'Confirm Chest tube by Alex Morgan');
    await expect(
      getVisibleText(successorPage, 'Nothing to confirm'),
    ).toBeVisible();
  });

  test('an existing member is not counted as added', async () => {
    await openFromMenu(page, 'People');
    await tapControl(page, 'Add people');
    await selectOption(page, 'Home department', 'Critical Care');
    await page
      .getByLabel('Email addresses')
      .fill(`${procedures.resident.email}, ${createEmail('bo.li')}`);

    await tapControl(page, 'Add 2 people');

    await expect(
      getVisibleText(page, /^1 person can now sign in/),
    ).toBeVisible();
  });

  test('a change of role signs the person out', async ({ openApp }) => {
    const residentPage = await openApp(procedures.resident);
    await openPerson(page, 'Alex Morgan');
    await selectOption(page, 'Role', 'Faculty');
    await tapControl(page, 'Save');
    await expect(getControl(page, /^Alex Morgan Faculty/)).toBeVisible();

    await tapControl(residentPage, 'Refresh');

    await expect(getControl(residentPage, 'Send me a passcode')).toBeVisible();
  });

  test('a deactivated person can be reactivated', async () => {
    await openPerson(page, 'Alex Morgan');
    await tapControl(page, 'Deactivate');
    await tapInDialog(page, 'Deactivate');

    await tapControl(page, 'Deactivated', 'tab');
    await tapControl(page, /^Alex Morgan Resident/);
    await tapControl(page, 'Reactivate');

    await expect(getVisibleText(page, 'Nobody is deactivated')).toBeVisible();
  });

  test('the last coordinator is told to appoint another first', async () => {
    await openPerson(page, 'Jo Castillo');
    await tapControl(page, 'Deactivate');

    await tapControl(page.getByRole('dialog'), 'Deactivate');

    await expect(page.getByRole('dialog')).toContainText(
      'Make someone else a coordinator first.',
    );
  });

  test('departments are added one after another', async () => {
    await openFromMenu(page, 'Departments');
    await tapControl(page, 'New department');
    await getNameInput(page).fill('Anesthesia');
    await tapControl(page, 'Save and add another');
    await expect(getNameInput(page)).toHaveValue('');
    await getNameInput(page).fill('Radiology');
    await tapControl(page, 'Save');

    await expect(getControl(page, /No locations$/)).toHaveText([
      /Anesthesia/,
      /Radiology/,
    ]);
  });

  test("another coordinator's edit is not overwritten", async ({
    createUser,
    openApp,
  }) => {
    await openFromMenu(page, 'Locations');
    await tapControl(page, /^Main OR/);
    await getNameInput(page).fill('OR 1');
    const otherPage = await openApp(await createUser('coordinator'));
    await openFromMenu(otherPage, 'Locations');
    await tapControl(otherPage, /^Main OR/);
    await tapControl(otherPage, 'Retired', 'checkbox');
    await tapControl(otherPage, 'Save');
    await expect(getControl(otherPage, /^Main OR.*Retired$/)).toBeVisible();

    await tapControl(page, 'Save');
    await tapControl(page, 'Replace my edits with the latest version');

    await expect(getNameInput(page)).toHaveValue('Main OR');
    await expect(getControl(page, 'Retired', 'checkbox')).toBeChecked();
  });

  test('a save without a connection keeps the input', async () => {
    await openFromMenu(page, 'Procedures');
    await tapControl(page, /^Chest tube/);
    await getNameInput(page).fill('Thoracostomy');
    await page.context().setOffline(true);

    await tapControl(page, 'Save');

    await expect(page.getByRole('alert')).toContainText('connection');
    await expect(getNameInput(page)).toHaveValue('Thoracostomy');
  });
});
