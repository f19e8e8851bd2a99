import { act, fireEvent, screen } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '@wardtally/domain';
import { selectPayload } from '../../src/services/conferences/selectPayload';
import {
  advanceTime,
  launchApp,
  openFromMenu,
  pressControl,
  setOnline,
} from '../support/app';
import { seedConference } from '../support/conferences';
import { TestDevice } from '../support/TestDevice';

const SUCCESS = 'Attendance recorded for Grand Rounds';
const MENU_URL = 'https://example.org/menu';
let device;
let payload;

beforeEach(async () => {
  device = await TestDevice.create();
  await device.signIn('student');
  ({ payload } = device.server.conferences.getCode(seedConference(device).id));
});

async function openScanner() {
  await launchApp(device);
  await pressControl('Scan');
}

async function readCode(text = payload) {
  fireEvent(screen.getByTestId('scanner'), 'codeRead', text);
  await advanceTime();
}

function getHeading(name) {
  return screen.getByRole('heading', { name });
}

describe('results', () => {
  beforeEach(openScanner);

  it('records attendance with one tap from Home', async () => {
    await readCode();

    expect(getHeading(SUCCESS)).toBeOnTheScreen();
  });

  it('sends one request for 20 reads, and keeps the success on screen', async () => {
    const { onCodeRead } = screen.getByTestId('scanner').props;

    for (let readCount = 0; readCount < 20; readCount += 1) {
      act(() => onCodeRead(payload));
      await advanceTime(100);
    }
    await advanceTime(10 * MINUTE_MS);

    expect(device.server.conferences.receivedPayloads).toEqual([payload]);
    expect(getHeading(SUCCESS)).toBeOnTheScreen();
  });

  it('shows "Already recorded" for a second scan', async () => {
    await readCode();
    await pressControl('Scan again');

    await readCode();

    expect(getHeading('Already recorded')).toBeOnTheScreen();
  });

  it('explains why an expired code is not a conference code', async () => {
    await advanceTime(3 * MINUTE_MS);

    await readCode();

    expect(getHeading('Not a conference code')).toBeOnTheScreen();
    expect(screen.getByText(/^This code has expired/)).toBeOnTheScreen();
  });

  it('says what to do after any other code', async () => {
    await readCode(MENU_URL);

    expect(screen.getByText(/^Scan the code shown/)).toBeOnTheScreen();
  });

  it('turns "Waiting to sync" into the result of a slow response', async () => {
    device.server.network.latencyMs = 5000;

    await readCode();
    expect(getHeading('Waiting to sync')).toBeOnTheScreen();
    await advanceTime(5000);

    expect(getHeading(SUCCESS)).toBeOnTheScreen();
  });

  it('discards a slowly rejected scan when the trainee scans again', async () => {
    await advanceTime(3 * MINUTE_MS);
    device.server.network.latencyMs = 5000;
    await readCode();
    await advanceTime(5000);
    expect(getHeading('Not a conference code')).toBeOnTheScreen();

    await pressControl('Scan again');
    await openFromMenu('Settings');

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });

  it('does not show an earlier success for a queued scan', async () => {
    await readCode();
    await pressControl('Scan again');
    await setOnline(device, false);

    await readCode();

    expect(getHeading('Waiting to sync')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  beforeEach(async () => {
    await openScanner();
    await setOnline(device, false);
  });

  it('rejects a restaurant menu without queueing it', async () => {
    await readCode(MENU_URL);
    expect(getHeading('Not a conference code')).toBeOnTheScreen();

    await setOnline(device, true);

    expect(device.server.conferences.receivedPayloads).toEqual([]);
  });

  it('lists a queued scan in the history after a cold start', async () => {
    await readCode();
    screen.unmount();

    await launchApp(device);
    await openFromMenu('Attendance history');

    expect(screen.getByText('Conference scan')).toBeOnTheScreen();
    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  });

  it('counts a scan that is sent an hour later, and marks it', async () => {
    await readCode();
    jest.setSystemTime(Date.now() + HOUR_MS);

    await setOnline(device, true);
    await pressControl('Attendance history');

    expect(screen.getByText(/Scanned 12:00, received 13:00/)).toBeOnTheScreen();
    expect(screen.getByText('Synced late')).toBeOnTheScreen();
  });
});

it('prefers the conference code among several codes in one frame', () => {
  expect(selectPayload([MENU_URL, payload])).toBe(payload);
});
