import { screen } from '@testing-library/react-native';
import { SECOND_MS } from '@wardtally/domain';
import QRCode from 'react-native-qrcode-svg';
import { FAKE_USERS } from '../../dev/fakeApi/fakeData';
import {
  advanceTime,
  launchApp,
  pressControl,
  setOnline,
} from '../support/app';
import { seedConference } from '../support/conferences';
import { TestDevice } from '../support/TestDevice';
import { NOW } from '../support/time';

let device;
let conference;
let releaseWakeLock;

beforeEach(async () => {
  device = await TestDevice.create();
  await device.signIn('coordinator');
  conference = seedConference(device);
  releaseWakeLock = jest.fn();
  device.services.keepScreenAwake.mockReturnValue(releaseWakeLock);
  await launchApp(device);
  await pressControl('Conferences');
  await pressControl(/Grand Rounds/);
  await pressControl('Show code');
});

/** Advances in steps, so that the screen renders between timers. */
async function advanceToSecond(second) {
  while (Date.now() < Date.parse(NOW) + second * SECOND_MS) {
    await advanceTime(SECOND_MS);
  }
}

function getDisplayedPayload() {
  return screen.UNSAFE_queryByType(QRCode)?.props.value;
}

function getServerPayload() {
  return device.server.conferences.getCode(conference.id).payload;
}

it('rotates the code on the minute of the server', async () => {
  const firstPayload = getServerPayload();

  await advanceToSecond(58);
  expect(getDisplayedPayload()).toBe(firstPayload);
  await advanceToSecond(61);

  expect(getDisplayedPayload()).not.toBe(firstPayload);
  expect(getDisplayedPayload()).toBe(getServerPayload());
});

it('counts down to the next code', async () => {
  await advanceToSecond(43);

  expect(screen.getByText('New code in 17 s')).toBeOnTheScreen();
});

it('updates the head count', async () => {
  device.server.conferences.recordScan(FAKE_USERS[0].id, getServerPayload());

  await advanceToSecond(20);

  expect(screen.getByText('1 present')).toBeOnTheScreen();
});

it('keeps the current code during a short loss of signal', async () => {
  await setOnline(device, false);

  await advanceToSecond(50);

  expect(getDisplayedPayload()).toBe(getServerPayload());
});

it('hides a code that could not be renewed', async () => {
  await setOnline(device, false);

  await advanceToSecond(75);

  expect(getDisplayedPayload()).toBeUndefined();
  expect(screen.getByText('The code could not be renewed')).toBeOnTheScreen();
});

it('shows a code again when the signal returns', async () => {
  await setOnline(device, false);
  await advanceToSecond(75);

  await setOnline(device, true);

  expect(getDisplayedPayload()).toBe(getServerPayload());
});

it('keeps the screen awake until the code is closed', async () => {
  expect(releaseWakeLock).not.toHaveBeenCalled();

  await pressControl('Back');

  expect(releaseWakeLock).toHaveBeenCalledTimes(1);
});
