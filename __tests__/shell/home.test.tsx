import { screen } from '@testing-library/react-native';
import { launchApp, pressControl } from '../support/app';
import { TestDevice } from '../support/TestDevice';

let device;

beforeEach(async () => {
  device = await TestDevice.create();
  await device.signIn('resident');
  await launchApp(device);
  // The phone reports a connection, but the server does not answer.
  device.server.network.isOffline = true;
  await pressControl('Refresh');
});

it('says when its counts could not be updated', () => {
  expect(screen.getByText('Could not update')).toBeOnTheScreen();
});

it('drops the warning after a successful refresh', async () => {
  device.server.network.isOffline = false;

  await pressControl('Refresh');

  expect(screen.queryByText('Could not update')).toBeNull();
});
