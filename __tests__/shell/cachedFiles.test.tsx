import { DAY_MS } from '@wardtally/domain';
import { launchApp, openFromMenu, pressControl } from '../support/app';
import { TestDevice } from '../support/TestDevice';

let device;

beforeEach(async () => {
  device = await TestDevice.create();
  await device.signIn('resident');
});

it('keeps cached files while the session lasts', async () => {
  await launchApp(device);

  expect(device.services.deleteCachedFiles).not.toHaveBeenCalled();
});

it('deletes cached files at sign-out', async () => {
  await launchApp(device);
  await openFromMenu('Settings');

  await pressControl('Sign out');
  await pressControl('Sign out');

  expect(device.services.deleteCachedFiles).toHaveBeenCalled();
});

it('deletes cached files of a session that expired while the app was closed', async () => {
  jest.setSystemTime(Date.now() + 30 * DAY_MS);

  await launchApp(device);

  expect(device.services.deleteCachedFiles).toHaveBeenCalled();
});
