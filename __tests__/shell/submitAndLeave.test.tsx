import { fireEvent, screen } from '@testing-library/react-native';
import { ApiError } from '@wardtally/domain';
import {
  advanceTime,
  launchApp,
  pressControl,
  selectOption,
} from '../support/app';
import { buildFields, seedScheduledShift } from '../support/hours';
import { TestDevice } from '../support/TestDevice';

const REJECTION = new ApiError(422, 'rejected', 'Not accepted.');
const LATENCY_MS = 400;
let device;

beforeEach(async () => {
  device = await TestDevice.create();
  await device.signIn('resident');
  await launchApp(device);
  await pressControl(/^Hours/);
  await pressControl(/^Add hours: Today/);
  await selectOption('Location', 'Main OR');
  device.server.network.latencyMs = LATENCY_MS;
});

/** Returns before the server has answered. */
async function pressWithoutWaiting(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

it('shows the entry in its list before the server has answered', async () => {
  await pressWithoutWaiting('Save');

  expect(screen.getByRole('heading', { name: 'Hours' })).toBeOnTheScreen();
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
});

it('reports success only after the server has accepted the write', async () => {
  await pressWithoutWaiting('Save');
  expect(screen.queryByText('Hours saved')).toBeNull();

  await advanceTime(LATENCY_MS);

  expect(screen.getByText('Hours saved')).toBeOnTheScreen();
});

it('keeps a rejected entry when the reopened form is left', async () => {
  device.server.writeErrors.push(REJECTION);
  await pressControl('Save');

  await pressControl('Back');

  expect(screen.getByRole('heading', { name: 'Hours' })).toBeOnTheScreen();
  expect(screen.getByText('Needs attention')).toBeOnTheScreen();
});

it('shows a rejection as a toast when the user has moved on', async () => {
  device.server.writeErrors.push(REJECTION);
  await pressWithoutWaiting('Save');

  await pressWithoutWaiting(/^Add hours: Yesterday/);
  await advanceTime(LATENCY_MS);

  expect(screen.getByRole('heading', { name: 'Add hours' })).toBeOnTheScreen();
  expect(screen.getByText('Not accepted.')).toBeOnTheScreen();
});

it('offers to open an overlapping shift that only the server knew', async () => {
  seedScheduledShift(device, buildFields(0, '06:00', '18:00'));

  await pressControl('Save');
  await advanceTime();

  expect(
    screen.getByRole('button', { name: 'Open that shift' }),
  ).toBeOnTheScreen();
});
