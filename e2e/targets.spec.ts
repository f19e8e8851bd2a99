import {
  getControl,
  getVisibleText,
  openFromMenu,
  openTile,
  selectOption,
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
let insertChestTubeLogs;
let page;

test.beforeEach(async ({ database, program, createUser, openApp }) => {
  ({ resident, insertChestTubeLogs } = await setUpProcedures({
    database,
    program,
    createUser,
  }));
  page = await openApp(await createUser('coordinator', 'jo.castillo'));
});

async function addSideField(choices = 'Left\nRight') {
  await openFromMenu(page, 'Log fields');
  await tapControl(page, 'Add a field');
  await getControl(page, 'Label', 'textbox').fill('Side');
  await tapControl(page, 'Choice', 'radio');
  await page.getByLabel('Choices').fill(choices);
}

async function saveFields(editorPage = page) {
  await tapControl(editorPage, 'Save fields');
  await expect(getVisibleText(editorPage, 'Log fields saved')).toBeVisible();
}

async function enterChestTubeTarget(editorPage, target) {
  await openTile(editorPage, 'Targets');
  await tapControl(editorPage, /^Chest tube/);
  await editorPage.getByLabel('Target count').fill(target);
}

test('a raised target shows its impact first, then reaches the trainee', async ({
  openApp,
}) => {
  await insertChestTubeLogs(5, 'confirmed');

  await enterChestTubeTarget(page, '8');
  await selectOption(page, 'Supervision level', 'Oversight');
  await expect(
    getVisibleText(page, '1 trainee would lose “Achieved”.'),
  ).toBeVisible();
  await tapControl(page, 'Save');

  await expect(getControl(page, 'Chest tube Oversight Target 8')).toBeVisible();
  const traineePage = await openApp(resident);
  await openTile(traineePage, 'Privileges');
  await expect(
    getControl(traineePage, /^Chest tube Oversight In progress.*5 of 8/),
  ).toBeVisible();
});

test('a target saved by another coordinator is shown before it is replaced', async ({
  openApp,
  createUser,
}) => {
  const otherPage = await openApp(await createUser('coordinator'));
  await enterChestTubeTarget(page, '8');
  await enterChestTubeTarget(otherPage, '6');
  await tapControl(otherPage, 'Save');
  await expect(getVisibleText(otherPage, 'Target saved')).toBeVisible();

  await tapControl(page, 'Save');
  await expect(getVisibleText(page, /shows the latest version/)).toBeVisible();
  await expect(getVisibleText(page, 'Target 6')).toBeVisible();
  await tapControl(page, 'Save');

  await expect(getControl(page, /^Chest tube.*Target 8$/)).toBeVisible();
});

test('the preview shows an unsaved field', async () => {
  await addSideField();

  await tapControl(page, 'Preview', 'tab');

  await expect(getControl(page, 'Side', 'radiogroup')).toHaveText('LeftRight');
});

test('an unsaved field is removed after a confirmation', async () => {
  await addSideField();

  await tapControl(page, 'Remove this field');
  await tapInDialog(page, 'Remove');

  await expect(page.getByTestId('log-field').last()).toContainText(
    'Follow-up date',
  );
});

test('added, reordered, required and retired fields reach the logger', async ({
  openApp,
}) => {
  await addSideField();
  await tapControl(page, 'Move Attempts up');
  await tapControl(page, 'Edit Complications');
  await tapControl(page, 'Required', 'checkbox');
  await tapControl(page, 'Edit Follow-up date');
  await tapControl(page, 'Retire field');
  await saveFields();

  const traineePage = await openApp(resident);
  await openLogger(traineePage);

  await expect(traineePage.getByText(/^Still needed/)).toContainText(
    'Attempts, Role, Complications, Side',
  );
  await expect(traineePage.getByText('Follow-up date')).toBeHidden();
});

for (const [choices, expectedError] of [
  ['Left', 'Enter at least two choices.'],
  [`Left\n${'x'.repeat(81)}`, 'Use at most 80 characters.'],
]) {
  test(`saving opens the field with the error "${expectedError}"`, async () => {
    await addSideField(choices);
    await tapControl(page, 'Finish editing Side');

    await tapControl(page, 'Save fields');

    await expect(getVisibleText(page, expectedError)).toBeVisible();
  });
}

test('fields saved by another coordinator are not overwritten', async ({
  openApp,
  createUser,
}) => {
  await addSideField();
  const otherPage = await openApp(await createUser('coordinator'));
  await openFromMenu(otherPage, 'Log fields');
  await tapControl(otherPage, 'Move Attempts up');
  await saveFields(otherPage);

  await tapControl(page, 'Save fields');
  await tapControl(page, 'Load the latest version');

  await expect(page.getByTestId('log-field').first()).toContainText('Attempts');
});

test('a log queued before a required field was added still arrives', async ({
  openApp,
}) => {
  const traineePage = await openApp(resident);
  await openLogger(traineePage);
  await fillAllButAttempts(traineePage);
  await traineePage.context().setOffline(true);
  await traineePage.getByLabel('Attempts').fill('1');
  await tapControl(traineePage, 'Submit');
  await expect(
    getControl(traineePage, /^Chest tube.*Waiting to sync/),
  ).toBeVisible();
  await addSideField();
  await saveFields();

  await traineePage.context().setOffline(false);

  await expect(
    getControl(traineePage, /Pending Main OR · Ada Moss$/),
  ).toBeVisible();
});
