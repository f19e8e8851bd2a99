import { screen } from '@testing-library/react-native';
import { ApiError } from '@wardtally/domain';
import {
  pickDateTime,
  pressControl,
  selectOption,
  setOnline,
  typeText,
} from '../support/app';
import {
  launchAndOpenTile,
  listServerLogs,
  seedLog,
} from '../support/procedures';
import { TestDevice } from '../support/TestDevice';

const REFUSAL = new ApiError(422, 'procedure_not_offered', 'Not offered here.');
let device;

beforeEach(async () => {
  device = await TestDevice.create();
  await device.signIn('resident');
});

async function openLogger() {
  await launchAndOpenTile(device, 'Procedures');
  await pressControl('Log a procedure');
}

async function fillForm() {
  await selectOption('Location', '^Main OR');
  await selectOption('Procedure', 'Arterial line');
  await pressControl('Assisted', 'radio');
  await typeText('Attempts', '0');
  await selectOption('Observer', 'Marcus Adeyemi');
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

it('names what is missing while Submit is disabled', async () => {
  await openLogger();
  await selectOption('Location', 'Main OR');
  await typeText('Attempts', '0');

  expect(getButton('Submit')).toBeDisabled();
  expect(
    screen.getByText('Still needed: Procedure, Role, Observer'),
  ).toBeOnTheScreen();
});

it('offers only the active procedures of the location', async () => {
  device.server.catalog.procedures[1].retired = true;
  await openLogger();
  await selectOption('Location', 'Main OR');

  await pressControl(/^Procedure:/);

  expect(screen.getByText('Arterial line')).toBeOnTheScreen();
  expect(screen.queryByText(/Chest tube|Laceration repair/)).toBeNull();
});

it('says what to do in a program without procedures', async () => {
  device.server.catalog.procedures = [];
  await openLogger();

  await selectOption('Location', 'Main OR');

  expect(screen.getByText(/ask your coordinator/)).toBeOnTheScreen();
});

it('clears a procedure that the new location does not offer', async () => {
  await openLogger();
  await fillForm();

  await selectOption('Location', 'Ward 4 East');

  expect(screen.getByText('Still needed: Procedure')).toBeOnTheScreen();
});

it('presets the last location', async () => {
  seedLog(device, { performedAt: '2027-01-01T14:00:00.000Z' });
  seedLog(device, { location: 'Ward 4 East' });

  await openLogger();

  expect(getButton('Location: Ward 4 East')).toBeOnTheScreen();
});

it('lists recent choices first', async () => {
  seedLog(device, { procedure: 'Chest tube' });
  await openLogger();

  await pressControl(/^Procedure:/);

  const options = screen.getAllByText(/^(Arterial line|Chest tube)$/);
  expect(options.map(({ props }) => props.children)).toEqual([
    'Chest tube',
    'Arterial line',
  ]);
});

it('does not submit a time in the future', async () => {
  await openLogger();
  await fillForm();

  await pickDateTime('Time', '13:00');

  expect(screen.getByText(/cannot be in the future/)).toBeOnTheScreen();
  expect(getButton('Submit')).toBeDisabled();
});

it('"Log another like this" keeps everything but the field values', async () => {
  await openLogger();
  await fillForm();
  await pickDateTime('Time', '08:15');
  await pressControl('Submit');

  await pressControl('Log another like this');

  expect(getButton('Procedure: Arterial line')).toBeOnTheScreen();
  expect(getButton('Time: 08:15')).toBeOnTheScreen();
  expect(getButton('Observer: Marcus Adeyemi')).toBeOnTheScreen();
  expect(screen.getByText('Still needed: Role, Attempts')).toBeOnTheScreen();
});

it('shows an immediate refusal and keeps the input', async () => {
  await openLogger();
  await fillForm();
  device.server.writeErrors.push(REFUSAL);

  await pressControl('Submit');

  expect(screen.getByText(REFUSAL.message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Attempts')).toHaveDisplayValue('0');
});

describe('a log saved after a cold start offline', () => {
  beforeEach(async () => {
    await launchAndOpenTile(device, 'Hours');
    await setOnline(device, false);
    screen.unmount();
    await openLogger();
    await fillForm();
    await pressControl('Submit');
  });

  it('waits to sync until the connection returns', async () => {
    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();

    await setOnline(device, true);

    expect(screen.queryByText('Waiting to sync')).toBeNull();
    expect(listServerLogs(device)).toMatchObject([
      { status: 'pending', fields: { role: 'Assisted', attempts: 0 } },
    ]);
  });

  it('arrives as one record with its offline edit', async () => {
    await pressControl(/^Arterial line/);
    await typeText('Attempts', '2');
    await pressControl('Save changes');

    await setOnline(device, true);

    expect(listServerLogs(device)).toMatchObject([{ fields: { attempts: 2 } }]);
  });

  it('can be corrected after a late refusal', async () => {
    device.server.writeErrors.push(REFUSAL);
    await setOnline(device, true);

    await pressControl(/Needs attention/);
    await selectOption('Procedure', 'Chest tube');
    await pressControl('Submit');

    expect(screen.getByTestId('procedure-log')).toHaveTextContent(
      /Chest tube.*Pending/,
    );
    expect(listServerLogs(device)).toHaveLength(1);
  });
});
