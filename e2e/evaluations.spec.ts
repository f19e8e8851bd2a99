import { insertStarterForms } from '../dev/database/evaluationForms';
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
import { listMail, waitForMailText } from './support/mail';

async function rateQuestions(page, ratings) {
  for (const [index, rating] of ratings.entries()) {
    await tapControl(
      page.getByTestId(`question-${index + 1}`),
      `${rating} of 5`,
      'radio',
    );
  }
}

async function selectAll(page, label) {
  await tapControl(page, new RegExp(`^${label}:`));
  await tapControl(page, 'Select all');
  await tapInDialog(page, 'Done');
}

test('a student requests an evaluation, faculty complete it offline, and the student reads it', async ({
  database,
  program,
  createUser,
  openApp,
}) => {
  await insertStarterForms(database, program.id);
  const faculty = await createUser('faculty', 'ada.moss');
  const studentPage = await openApp(await createUser('ume', 'sam.lee'));
  await openTile(studentPage, 'Evaluations');
  await tapControl(studentPage, 'Request evaluation');
  await selectOption(studentPage, 'Evaluator', 'Ada Moss');
  await tapControl(studentPage, 'Send request');
  await waitForMailText(faculty.email, /Sam Lee asked you for an evaluation/);

  const facultyPage = await openApp(faculty);
  await expect(getControl(facultyPage, 'Evaluations, 1 pending')).toBeVisible();
  await facultyPage.context().setOffline(true);
  await openTile(facultyPage, 'Evaluations');
  await tapControl(facultyPage, /^Sam Lee/);
  await rateQuestions(facultyPage, [4, 3, 5]);
  await tapControl(facultyPage, 'Yes', 'radio');
  await facultyPage
    .getByLabel('Strengths and next steps')
    .fill('<b>Kind</b> to patients');
  await tapControl(facultyPage, 'Submit');
  await tapInDialog(facultyPage, 'Submit');
  await tapControl(facultyPage, 'Completed', 'tab');
  await expect(getVisibleText(facultyPage, 'Waiting to sync')).toBeVisible();
  await facultyPage.context().setOffline(false);
  await expect(getVisibleText(facultyPage, 'Waiting to sync')).toBeHidden();

  await tapControl(studentPage, 'Completed', 'tab');
  await tapControl(studentPage, /^From Ada Moss/);
  for (const answer of [
    '4 of 5',
    '3 of 5',
    '5 of 5',
    'Yes',
    '<b>Kind</b> to patients',
  ]) {
    await expect(getVisibleText(studentPage, answer)).toBeVisible();
  }
});

test('faculty find a trainee by name, and their draft survives a reload', async ({
  database,
  program,
  createUser,
  openApp,
}) => {
  await insertStarterForms(database, program.id);
  await createUser('gme', 'sam.lee');
  const page = await openApp(await createUser('faculty'));
  await openTile(page, 'Evaluations');
  await tapControl(page, 'Request evaluation');
  await selectOption(page, 'Form', 'Shift feedback');
  await tapControl(page, /^Trainee:/);
  await page.getByLabel('Search by name').fill('lee');
  await tapInDialog(page, 'Sam Lee', 'radio');
  await tapControl(page, 'Start evaluation');
  await rateQuestions(page, [2]);
  await tapControl(page, 'Back');
  await expect(getVisibleText(page, 'Draft')).toBeVisible();

  await page.reload();
  await openTile(page, 'Evaluations');
  await tapControl(page, /^Sam Lee/);

  await expect(getControl(page, '2 of 5', 'radio')).toBeChecked();
});

test('a trainee starts and deletes an evaluation offline', async ({
  database,
  program,
  createUser,
  openApp,
}) => {
  await insertStarterForms(database, program.id);
  await createUser('faculty', 'ada.moss');
  const student = await createUser('ume');
  const page = await openApp(student);
  await openTile(page, 'Evaluations');
  await tapControl(page, 'Request evaluation');
  await tapControl(page, 'A faculty member', 'radio');
  await selectOption(page, 'Faculty member', 'Ada Moss');
  await page.context().setOffline(true);
  await tapControl(page, 'Start evaluation');

  await tapControl(page, 'Delete this evaluation');
  await tapInDialog(page, 'Delete');
  await expect(getVisibleText(page, 'No evaluations to do')).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(() =>
      database
        .selectFrom('audit_events')
        .select('action')
        .where('actorId', '=', student.id)
        .execute(),
    )
    .toContainEqual({ action: 'evaluation.withdraw' });
});

test('a coordinator adapts a starter form, assigns it and sends a reminder', async ({
  createUser,
  openApp,
}) => {
  const faculty = await createUser('faculty', 'ada.moss');
  await createUser('gme', 'sam.lee');
  const page = await openApp(await createUser('coordinator'));

  await openFromMenu(page, 'Evaluation forms');
  await tapControl(page, 'New form');
  await tapInDialog(page, /^Shift feedback/, 'radio');
  await tapControl(page, 'Add question');
  await getControl(page, 'Question 4', 'textbox').fill('Led the handover');
  await tapControl(page, 'Save form');
  await expect(getControl(page, /^Shift feedback.*4 questions/)).toBeVisible();

  await openFromMenu(page, 'Outstanding evaluations');
  await tapControl(page, 'Assign a form');
  await selectOption(page, 'Form', 'Shift feedback');
  await selectAll(page, 'Evaluators');
  await selectAll(page, 'People to evaluate');
  await tapControl(page, 'Assign 1 evaluation');
  await expect(getVisibleText(page, '0 of 1 completed')).toBeVisible();

  await tapControl(page, /^Remind:/);
  await tapInDialog(page, 'Send reminder');
  await expect
    .poll(async () =>
      (await listMail(faculty.email)).map(({ subject }) => subject),
    )
    .toContain('Reminder: 1 evaluation to complete');
});

test.describe('the form editor', () => {
  let page;

  test.beforeEach(async ({ database, program, createUser, openApp }) => {
    await insertStarterForms(database, program.id);
    page = await openApp(await createUser('coordinator'));
    await openFromMenu(page, 'Evaluation forms');
    await tapControl(page, /^Shift feedback/);
  });

  test('saves moved and removed questions', async () => {
    await tapControl(page, 'Move up: Question 3');
    await tapControl(page, 'Remove question 1');
    await tapInDialog(page, 'Remove');
    await tapControl(page, 'Save form');

    await tapControl(page, /^Shift feedback.*2 questions/);

    await expect(getControl(page, 'Question 1', 'textbox')).toHaveValue(
      'One thing to try on the next shift',
    );
  });

  test('keeps a typed question when its removal is cancelled', async () => {
    const questionInput = getControl(page, 'Question 3', 'textbox');
    await questionInput.fill('What went well?');

    await tapControl(page, 'Remove question 3');
    await expect(page.getByRole('dialog')).toContainText('What went well?');
    await tapInDialog(page, 'Cancel');

    await expect(questionInput).toHaveValue('What went well?');
  });

  test('removes a blank question without asking', async () => {
    await tapControl(page, 'Add question');

    await tapControl(page, 'Remove question 4');

    await expect(page.getByTestId(/^question-/)).toHaveCount(3);
  });

  test('marks a blank question', async () => {
    await tapControl(page, 'Add question');

    await tapControl(page, 'Save form');

    await expect(page.getByTestId('question-4')).toContainText(
      'Enter the question.',
    );
  });

  test('offers the latest version after a conflict', async ({
    database,
    program,
  }) => {
    await database
      .updateTable('evaluation_forms')
      .set({ name: 'Night feedback', version: 2 })
      .where(eb => eb.and({ programId: program.id, name: 'Shift feedback' }))
      .execute();
    await tapControl(page, 'Save form');

    await tapControl(page, 'Replace my edits with the latest version');

    await expect(getControl(page, 'Name', 'textbox')).toHaveValue(
      'Night feedback',
    );
  });

  test('retires a form', async () => {
    await tapControl(page, 'Retire');
    await tapInDialog(page, 'Retire');

    await expect(getControl(page, /^Shift feedback.*Retired/)).toBeVisible();
  });
});
