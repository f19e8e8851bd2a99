import { screen } from '@testing-library/react-native';
import { launchApp, pressControl, setOnline, typeText } from '../support/app';
import {
  changeServerLog,
  launchAndOpenTile,
  listServerLogs,
  seedLog,
} from '../support/procedures';
import { TestDevice } from '../support/TestDevice';

const REJECTION = { status: 'rejected', rejectReason: 'It took two attempts' };
let device;

beforeEach(async () => {
  device = await TestDevice.create();
  await device.signIn('resident');
});

async function openLog() {
  await launchAndOpenTile(device, 'Procedures');
  await pressControl(/^Chest tube/);
}

it('counts rejected logs on Home', async () => {
  seedLog(device);
  seedLog(device, REJECTION);

  await launchApp(device);

  expect(screen.getByLabelText('Procedures, 1 pending')).toBeOnTheScreen();
});

it('stops counting a log that is resubmitted offline', async () => {
  seedLog(device, REJECTION);
  await openLog();
  await setOnline(device, false);

  await pressControl('Resubmit');
  await pressControl('Back');

  expect(screen.getByLabelText('Procedures')).toBeOnTheScreen();
});

it.each([true, false])(
  'filters by status when isOnline is %s',
  async isOnline => {
    seedLog(device);
    seedLog(device, REJECTION);
    await launchAndOpenTile(device, 'Procedures');
    await setOnline(device, isOnline);

    await pressControl('Rejected (1)', 'radio');

    expect(screen.getByTestId('procedure-log')).toHaveTextContent(
      /It took two attempts/,
    );
  },
);

it('shows a confirmed log without inputs', async () => {
  seedLog(device, { status: 'confirmed' });

  await openLog();

  expect(screen.getByText('Confirmed by Helen Whitaker')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Attempts')).toBeNull();
});

it('edits a log under the fields it was filled in with', async () => {
  seedLog(device);
  Object.assign(device.server.catalog, {
    requiredLogFields: [],
    logFieldsVersion: 2,
  });

  await openLog();

  expect(screen.getByLabelText('Attempts')).toHaveDisplayValue('1');
});

it('asks for a new observer if the log’s was deactivated', async () => {
  seedLog(device);
  device.server.catalog.faculty.shift();

  await openLog();

  expect(screen.getByText('Still needed: Observer')).toBeOnTheScreen();
});

it('resubmits a log that was rejected after the list was loaded', async () => {
  const log = seedLog(device);
  await launchAndOpenTile(device, 'Procedures');
  changeServerLog(device, log, REJECTION);
  await pressControl(/^Chest tube/);

  await pressControl('Resubmit');

  expect(listServerLogs(device)).toMatchObject([{ status: 'pending' }]);
});

it('replaces a concurrent change only after showing it', async () => {
  const log = seedLog(device);
  await openLog();
  await typeText('Attempts', '2');
  changeServerLog(device, log, { fields: { role: 'Assisted', attempts: 7 } });

  await pressControl('Save changes');
  expect(screen.getByText(/latest version is.*Attempts: 7/)).toBeOnTheScreen();
  await pressControl('Save changes');

  expect(listServerLogs(device)).toMatchObject([{ fields: { attempts: 2 } }]);
});

it('reports an offline edit of a log that was confirmed meanwhile', async () => {
  const log = seedLog(device);
  await openLog();
  await setOnline(device, false);
  await typeText('Attempts', '2');
  await pressControl('Save changes');
  changeServerLog(device, log, { status: 'confirmed' });

  await setOnline(device, true);
  await pressControl(/Needs attention/);

  expect(screen.getByText(/can no longer be changed/)).toBeOnTheScreen();
  expect(screen.getByText('Confirmed by Helen Whitaker')).toBeOnTheScreen();
});
