import {
  insertObservationFromSpec,
  insertStarterEpas,
} from '../dev/database/observations';
import { updateEpa } from '../server/src/features/observations/epas.queries';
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
import { waitForMailText } from './support/mail';

const ACTIVITY = 'History and physical examination';

test.describe('with the starter activities', () => {
  let trainee;
  let supervisor;
  let epa;

  test.beforeEach(async ({ createUser, database, program }) => {
    trainee = await createUser('gme');
    supervisor = await createUser('faculty', 'ada.moss');
    [epa] = await insertStarterEpas(database, program.id);
  });

  async function startObservation(page) {
    await openTile(page, 'Observations');
    await tapControl(page, 'New observation');
    await selectOption(page, 'Activity', ACTIVITY);
    await selectOption(page, 'Supervisor', 'Ada Moss');
  }

  async function rateOnDevice(page) {
    await startObservation(page);
    await tapControl(page, 'Hand over phone');
    await tapControl(page, 'Level 3: Needed indirect supervision', 'radio');
    await page.getByLabel('Comment (optional)').fill('Thorough and kind');
    await page.getByLabel('Your name').fill('Ada Moss');
    await tapControl(page, /^I observed this/, 'checkbox');
    await tapControl(page, 'Submit rating');
    await tapControl(page, 'I have my phone back');
  }

  /** Opens the mailed link in a browser without a session or JavaScript. */
  async function openMailedLink(browser) {
    const page = await browser.newPage({ javaScriptEnabled: false });
    await page.goto(await waitForMailText(supervisor.email, /http\S+/));
    return page;
  }

  async function openEpaEditor(page) {
    await openFromMenu(page, 'Observed activities');
    await tapControl(page, new RegExp(`^${ACTIVITY}`));
  }

  async function reopenObservations(page) {
    await page.reload();
    await openTile(page, 'Observations');
  }

  test('Mode A: the supervisor rates on the phone, and the trainee gets the summary', async ({
    openApp,
  }) => {
    const page = await openApp(trainee);

    await rateOnDevice(page);

    await expect(getControl(page, 'Level 3 of 4', 'heading')).toBeVisible();
    await expect(getVisibleText(page, 'Thorough and kind')).toBeVisible();
    await expect(
      getVisibleText(page, 'Recorded on the trainee’s device'),
    ).toBeVisible();
    await expect(
      getControl(page, /^Level over time: 3 on/, 'img'),
    ).toBeVisible();
    await expect(getVisibleText(page, 'Waiting to sync')).toBeHidden();
  });

  test('Mode A: a dispute from the receipt removes the rating from progress', async ({
    openApp,
    browser,
  }) => {
    const page = await openApp(trainee);
    await rateOnDevice(page);

    const linkPage = await openMailedLink(browser);
    await tapControl(linkPage, 'Dispute this observation');
    await expect(
      getControl(linkPage, 'Dispute recorded', 'heading'),
    ).toBeVisible();
    await linkPage.close();

    await reopenObservations(page);
    await expect(getVisibleText(page, 'Disputed')).toBeVisible();
    await tapControl(page, 'Progress', 'tab');
    await expect(
      getVisibleText(page, 'AAMC EPA 1 · Not observed yet'),
    ).toBeVisible();
  });

  test('Mode B: a supervisor who never signed in finishes from the mail in 3 taps', async ({
    openApp,
    browser,
  }) => {
    const page = await openApp(trainee);
    await startObservation(page);
    await tapControl(page, 'Send request');
    await expect(getVisibleText(page, 'Requested')).toBeVisible();

    const linkPage = await openMailedLink(browser);
    await tapControl(linkPage, '4. Ready to do it unsupervised', 'radio');
    await tapControl(linkPage, 'Submit rating');

    await expect(getControl(linkPage, 'Thank you', 'heading')).toBeVisible();
    await linkPage.close();
    await reopenObservations(page);
    await expect(
      getControl(page, /Completed.*Ready to do it unsupervised/),
    ).toBeVisible();
  });

  test('Mode B: faculty complete a request in the app without signal', async ({
    openApp,
    database,
  }) => {
    await insertObservationFromSpec(database, {
      trainee,
      supervisor,
      epa,
      observedAt: new Date(),
    });
    const page = await openApp(supervisor);
    await tapControl(page, 'Observations, 1 pending');
    await tapControl(page, /Alex Morgan/);
    await page.context().setOffline(true);

    await tapControl(page, /^Level 2/, 'radio');
    await tapControl(page, 'Submit rating');
    await tapControl(page, 'History', 'tab');
    await expect(getVisibleText(page, 'Waiting to sync')).toBeVisible();
    await page.context().setOffline(false);
    await expect(getVisibleText(page, 'Waiting to sync')).toBeHidden();

    const traineePage = await openApp(trainee);
    await openTile(traineePage, 'Observations');
    await expect(
      getControl(traineePage, /Completed.*Needed direct supervision/),
    ).toBeVisible();
  });

  test('faculty dispute an on-device observation in the app', async ({
    openApp,
    database,
  }) => {
    await insertObservationFromSpec(database, {
      trainee,
      supervisor,
      epa,
      observedAt: new Date(),
      rating: { level: 4, comment: '' },
      isOnDevice: true,
    });
    const page = await openApp(supervisor);
    await openTile(page, 'Observations');
    await tapControl(page, 'History', 'tab');
    await tapControl(page, /Alex Morgan/);

    await tapControl(page, 'Dispute this observation');
    await tapInDialog(page, 'Dispute');

    await expect(getVisibleText(page, 'Disputed')).toBeVisible();
  });

  test('a coordinator changes the levels of an activity', async ({
    openApp,
    createUser,
  }) => {
    const page = await openApp(await createUser('coordinator'));
    await openEpaEditor(page);

    await tapControl(page, 'Add a level');
    await tapControl(page, 'Save');
    await expect(getVisibleText(page, 'Describe this level.')).toBeVisible();
    await getControl(page, 'Level 5', 'textbox').fill('Ready to teach it');
    await tapControl(page, 'Save');

    await expect(getVisibleText(page, 'AAMC EPA 1 · 5 levels')).toBeVisible();
  });

  test('a coordinator loads the latest version of an activity after a conflict', async ({
    openApp,
    createUser,
    database,
  }) => {
    const page = await openApp(await createUser('coordinator'));
    await openEpaEditor(page);
    const titleInput = getControl(page, 'Title', 'textbox');
    await titleInput.fill('My title');
    await updateEpa(database, { ...epa, title: 'Their title', version: 2 });

    await tapControl(page, 'Save');
    await tapControl(page, 'Replace my edits with the latest version');

    await expect(titleInput).toHaveValue('Their title');
  });
});

test.describe('the coordinator of a new program', () => {
  let page;

  test.beforeEach(async ({ openApp, createUser }) => {
    page = await openApp(await createUser('coordinator'));
    await openFromMenu(page, 'Observed activities');
  });

  test('adds the starter activities', async () => {
    await tapControl(page, 'Add 13 AAMC Core EPAs');

    await expect(getVisibleText(page, ACTIVITY)).toBeVisible();
    await expect(getVisibleText(page, 'Starter set')).toBeHidden();
  });

  test('is told of an invalid field that is out of view', async () => {
    await tapControl(page, 'New activity');
    await getControl(page, 'Code', 'textbox').fill('GS 1');
    await getControl(page, 'Title', 'textbox').fill('Hernia repair');
    await tapControl(page, 'Add a level');

    await tapControl(page, 'Save');

    await expect(getVisibleText(page, /needs your attention/)).toBeInViewport();
  });

  test('creates an activity and retires it', async () => {
    await tapControl(page, 'New activity');
    await getControl(page, 'Code', 'textbox').fill('GS 1');
    await getControl(page, 'Title', 'textbox').fill('Hernia repair');
    await tapControl(page, 'Remove level 1');
    await tapInDialog(page, 'Remove');
    await tapControl(page, 'Save');

    await tapControl(page, 'Hernia repair GS 1 · 3 levels');
    await tapControl(page, /^Retired/, 'checkbox');
    await tapControl(page, 'Save');

    await expect(getVisibleText(page, 'Retired')).toBeVisible();
  });
});
