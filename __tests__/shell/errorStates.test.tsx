import { screen } from '@testing-library/react-native';
import { ApiError } from '@wardtally/domain';
import { advanceTime, launchApp, pressControl } from '../support/app';
import { seedLog } from '../support/procedures';
import { TestDevice } from '../support/TestDevice';

const LATENCY_MS = 5000;
let device;

beforeEach(async () => {
  device = await TestDevice.create();
  await device.signIn('faculty');
  seedLog(device);
  await launchApp(device);
});

it('says what to do after a 500', async () => {
  await pressControl(/^To Confirm/);
  device.server.writeErrors.push(new ApiError(500, 'internal', 'It failed.'));

  await pressControl(/^Confirm Chest tube/);

  expect(
    screen.getByText('It failed. Try again in a moment.'),
  ).toBeOnTheScreen();
});

describe('Retry above a cached list', () => {
  beforeEach(async () => {
    const { network } = device.server;
    await advanceTime(LATENCY_MS);
    network.isOffline = true;
    await pressControl(/^To Confirm/);
    network.isOffline = false;
    network.latencyMs = LATENCY_MS;
    await pressControl('Retry');
  });

  it('is busy during the request', () => {
    expect(screen.getByRole('button', { name: 'Retry' })).toBeBusy();
  });

  it('disappears after the response', async () => {
    await advanceTime(LATENCY_MS);

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});
