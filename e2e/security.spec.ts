import { expectAccessible } from './support/accessibility';
import {
  getControl,
  getVisibleText,
  openFromMenu,
  tapControl,
  tapInDialog,
} from './support/actions';
import { expect, test as baseTest } from './support/fixtures';
import { waitForMailText } from './support/mail';

async function attachVirtualAuthenticator(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

async function signOut(page) {
  await tapControl(page, 'Sign out');
  await tapInDialog(page, 'Sign out');
}

const test = baseTest.extend({
  resident: async ({ createUser }, provide) => provide(await createUser('gme')),

  /** The resident's Settings, after adding a passkey. */
  passkeyPage: async ({ resident, openApp }, provide) => {
    const page = await openApp(resident);
    await attachVirtualAuthenticator(page);
    await openFromMenu(page, 'Settings');
    await tapControl(page, 'Add a passkey');
    await expect(page.getByTestId('passkey')).toHaveCount(1);
    await provide(page);
  },
});

test('a passkey added in Settings signs its owner in', async ({
  passkeyPage: page,
  resident,
}) => {
  await signOut(page);

  await tapControl(page, 'Use a passkey');

  await expect(getVisibleText(page, resident.fullName)).toBeVisible();
});

test('a replayed assertion is rejected', async ({ passkeyPage: page }) => {
  await signOut(page);
  const signInRequest = page.waitForRequest('**/api/auth/sign-in');
  await tapControl(page, 'Use a passkey');
  await expect(getControl(page, 'Home', 'heading')).toBeVisible();

  const replay = await page.request.fetch(await signInRequest);

  expect(await replay.json()).toMatchObject({ code: 'passkey_rejected' });
});

test("a passkey is rejected with another account's email", async ({
  passkeyPage: page,
  createUser,
}) => {
  const coordinator = await createUser('coordinator', 'ada.moss');
  await signOut(page);

  await getControl(page, 'Email', 'textbox').fill(coordinator.email);
  await tapControl(page, 'Use a passkey');

  await expect(getVisibleText(page, /passkey was not accepted/)).toBeVisible();
});

test('a passkey and its removal dialog are accessible', async ({
  passkeyPage: page,
}) => {
  await expectAccessible(page);

  await tapControl(page, /^Remove passkey/);

  await expect(
    getControl(page, 'Remove this passkey?', 'heading'),
  ).toBeVisible();
  await expectAccessible(page);
});

test('a removed passkey is rejected', async ({ passkeyPage: page }) => {
  await tapControl(page, /^Remove passkey/);
  await tapInDialog(page, 'Remove');
  await expect(getVisibleText(page, 'No passkeys yet')).toBeVisible();
  await signOut(page);

  await tapControl(page, 'Use a passkey');

  await expect(getVisibleText(page, /passkey was not accepted/)).toBeVisible();
});

test('a device cannot add a second passkey', async ({ passkeyPage: page }) => {
  await tapControl(page, 'Add a passkey');

  await expect(getVisibleText(page, /already has a passkey/)).toBeVisible();
});

test('one device signs out another', async ({ resident, openApp }) => {
  const lostDevice = await openApp(resident);
  const page = await openApp(resident);
  await openFromMenu(page, 'Settings');

  await tapControl(page, /^Sign out device/);
  await tapInDialog(page, 'Sign out');
  await expect(page.getByTestId('signed-in-device')).toHaveCount(1);
  await lostDevice.reload();

  await expect(getControl(lostDevice, 'Send me a passcode')).toBeVisible();
});

test('a passcode sent by text message signs in', async ({ page }) => {
  await page.goto('/');
  await getControl(page, 'Email', 'textbox').fill('resident@example.org');

  await tapControl(page, 'Text me a passcode instead');
  await getControl(page, 'Passcode', 'textbox').fill(
    await waitForMailText('12025550100@sms.example.org', /\d{8}/),
  );

  await expect(getVisibleText(page, 'Maya Okafor')).toBeVisible();
});

test('Settings opened offline loads the passkeys on reconnect', async ({
  resident,
  openApp,
}) => {
  const page = await openApp(resident);
  await page.context().setOffline(true);
  await openFromMenu(page, 'Settings');
  await expect(
    getVisibleText(page, 'Connect to see your passkeys'),
  ).toBeVisible();

  await page.context().setOffline(false);

  await expect(getVisibleText(page, 'No passkeys yet')).toBeVisible();
});
