import { screen } from '@testing-library/react-native';
import { completeObservation } from '@wardtally/domain';
import { launchApp, pressControl, setOnline } from '../support/app';
import {
  listServerObservations,
  openObservations,
  seedObservationRequest,
} from '../support/observations';
import { TestDevice } from '../support/TestDevice';

let device;
let request;

beforeEach(async () => {
  device = await TestDevice.create();
  await device.signIn('faculty');
  request = seedObservationRequest(device);
});

it('counts only open requests on the Home tile', async () => {
  seedObservationRequest(device, { ageDays: 15 });

  await launchApp(device);

  expect(
    screen.getByRole('button', { name: 'Observations, 1 pending' }),
  ).toBeOnTheScreen();
});

it('refuses a rating without a level', async () => {
  await openObservations(device);
  await pressControl(/Maya Okafor/);

  await pressControl('Submit rating');

  expect(screen.getByText('Choose a level.')).toBeOnTheScreen();
  expect(listServerObservations(device)).toEqual([request]);
});

describe('a request completed after a cold start offline', () => {
  beforeEach(async () => {
    await launchApp(device);
    await setOnline(device, false);
    screen.unmount();
    await openObservations(device);
    await pressControl(/Maya Okafor/);
    await pressControl(/^Level 2/, 'radio');
    await pressControl('Submit rating');
  });

  it('moves from To do to History at once', async () => {
    expect(screen.getByText('No requests to complete')).toBeOnTheScreen();

    await pressControl('History', 'tab');

    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  });

  it('reaches the server on reconnect', async () => {
    await setOnline(device, true);

    expect(listServerObservations(device)).toMatchObject([
      { status: 'completed', level: 2 },
    ]);
  });

  it('needs attention if the link was used in the meantime', async () => {
    device.server.observations.saveObservation(
      completeObservation(request, { level: 4, comment: '' }, new Date()),
    );

    await setOnline(device, true);
    await pressControl('History', 'tab');
    await pressControl(/Needs attention/);

    expect(screen.getByText(/has already been rated/)).toBeOnTheScreen();
    expect(screen.getByText('Level 4 of 4')).toBeOnTheScreen();
  });
});
