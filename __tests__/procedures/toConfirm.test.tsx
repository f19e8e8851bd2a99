import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressControl, setOnline, typeText } from '../support/app';
import {
  changeServerLog,
  launchAndOpenTile,
  listServerLogs,
  seedLog,
} from '../support/procedures';
import { TestDevice } from '../support/TestDevice';

const EDIT = { fields: { role: 'Assisted', attempts: 3 } };
let device;
let chestTubeLog;

beforeEach(async () => {
  device = await TestDevice.create();
  await device.signIn('faculty');
  chestTubeLog = seedLog(device);
  seedLog(device, {
    procedure: 'Arterial line',
    performedAt: '2027-01-06T14:00:00.000Z',
  });
  await launchAndOpenTile(device, 'To Confirm');
});

function listServerStatuses() {
  return listServerLogs(device).map(log => log.status);
}

it('lowers the count on Home after a confirmation', async () => {
  await pressControl(/^Confirm Chest tube/);
  await pressControl('Back');

  expect(screen.getByLabelText('To Confirm, 1 pending')).toBeOnTheScreen();
});

it('confirms several logs together', async () => {
  await pressControl(/^Chest tube/, 'checkbox');
  await pressControl(/^Arterial line/, 'checkbox');

  await pressControl('Confirm 2 selected');

  expect(listServerStatuses()).toEqual(['confirmed', 'confirmed']);
  expect(screen.getByText('Nothing to confirm')).toBeOnTheScreen();
});

it('does not confirm the next card on a double tap', async () => {
  fireEvent.press(screen.getByLabelText(/^Confirm Chest tube/));
  await advanceTime(200);

  fireEvent.press(screen.getByLabelText(/^Confirm /));
  await advanceTime();

  expect(listServerStatuses()).toEqual(['confirmed', 'pending']);
});

it('shows the new version instead of confirming an edited log', async () => {
  changeServerLog(device, chestTubeLog, EDIT);

  await pressControl(/^Confirm Chest tube/);

  expect(screen.getByText(/was changed after you opened it/)).toBeOnTheScreen();
  expect(screen.getByText('Assisted')).toBeOnTheScreen();
  expect(listServerStatuses()).toEqual(['pending', 'pending']);
});

it('deselects a log when an edit of it arrives', async () => {
  await pressControl(/^Chest tube/, 'checkbox');
  await setOnline(device, false);
  changeServerLog(device, chestTubeLog, EDIT);

  await setOnline(device, true);

  expect(
    screen.getByRole('checkbox', { name: /^Chest tube/ }),
  ).not.toBeChecked();
});

it('does not reject without a reason', async () => {
  await pressControl(/^Reject Chest tube/);

  await pressControl('Reject');

  expect(screen.getByText('Enter a reason.')).toBeOnTheScreen();
  expect(listServerStatuses()).toEqual(['pending', 'pending']);
});

it('says that rejecting needs a connection, and keeps the reason', async () => {
  await setOnline(device, false);
  await pressControl(/^Reject Chest tube/);
  await typeText('Reason', 'Wrong side');

  await pressControl('Reject');

  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Wrong side');
});

it('reopens the sheet if the rejection fails after it was closed', async () => {
  await setOnline(device, false);
  device.server.network.latencyMs = 5000;
  await pressControl(/^Reject Chest tube/);
  await typeText('Reason', 'Wrong side');
  await pressControl('Reject');
  await pressControl('Close');

  await advanceTime(5000);

  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
});

describe('with an unsent reason', () => {
  beforeEach(async () => {
    await pressControl(/^Reject Chest tube/);
    await typeText('Reason', 'Wrong side');
    await pressControl('Close');
  });

  it('asks before leaving', async () => {
    await pressControl('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('starts another log with an empty reason', async () => {
    await pressControl(/^Reject Arterial line/);

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('');
  });

  describe('after another log is rejected', () => {
    beforeEach(async () => {
      await pressControl(/^Reject Arterial line/);
      await typeText('Reason', 'Not observed');
      await pressControl('Reject');
    });

    it('restores the reason', async () => {
      await pressControl(/^Reject Chest tube/);

      expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Wrong side');
    });

    it('still asks before leaving', async () => {
      await pressControl('Back');

      expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
    });
  });

  it('leaves without asking once that log is confirmed', async () => {
    await pressControl(/^Confirm Chest tube/);

    await pressControl('Back');

    expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  });
});
