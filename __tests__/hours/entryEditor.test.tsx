import { screen } from '@testing-library/react-native';
import { ApiError } from '@wardtally/domain';
import {
  launchApp,
  openFromMenu,
  pickDateTime,
  pressControl,
  selectOption,
  setOnline,
} from '../support/app';
import { buildFields, seedEntry, seedScheduledShift } from '../support/hours';
import { TestDevice } from '../support/TestDevice';

const REJECTION = new ApiError(422, 'rejected', 'Not accepted.');
let device;
let resident;

beforeEach(async () => {
  device = await TestDevice.create();
  resident = await device.signIn('resident');
});

async function openEditor(buttonName) {
  await launchApp(device);
  await pressControl(/^Hours/);
  await pressControl(buttonName);
}

async function fillNewEntry() {
  await openEditor(/^Add hours: Today/);
  await selectOption('Location', 'Main OR');
}

function listServerEntries() {
  return device.server.hours.listEntries(resident.id);
}

it('asks for a location', async () => {
  await openEditor(/^Add hours: Today/);

  await pressControl('Save');

  expect(screen.getByText('Choose a location.')).toBeOnTheScreen();
  expect(listServerEntries()).toEqual([]);
});

it('warns about a short rest and still saves', async () => {
  seedEntry(device, buildFields(-1, '11:00', '23:00'));
  await fillNewEntry();
  await pickDateTime('Start', '06:00');
  expect(
    screen.getByText(/7 h of rest.*Save the hours as you worked them/),
  ).toBeOnTheScreen();

  await pressControl('Save');

  expect(listServerEntries()).toHaveLength(2);
});

it('shows a violation caused by an entry that is still queued', async () => {
  seedEntry(device, buildFields(-1, '11:00', '23:30'));
  await fillNewEntry();
  await setOnline(device, false);

  await pressControl('Save');

  expect(screen.getByText('1 violation')).toBeOnTheScreen();
});

it('shows an immediate rejection in the form and keeps the input', async () => {
  await fillNewEntry();
  device.server.writeErrors.push(REJECTION);

  await pressControl('Save');

  expect(screen.getByText('Not accepted.')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Location: Main OR' }),
  ).toBeOnTheScreen();
});

it('offers to open the scheduled shift that is in the way, and keeps the input', async () => {
  seedScheduledShift(device, buildFields(0, '06:00', '18:00'));
  await fillNewEntry();
  await pressControl('Save');

  await pressControl('Open that shift');
  await pressControl('Did not work');
  await pressControl('Save');

  expect(listServerEntries()).toMatchObject([
    { status: 'did_not_work' },
    { status: 'pending' },
  ]);
});

it('lets an entry that was rejected later be corrected from Settings', async () => {
  await fillNewEntry();
  await setOnline(device, false);
  await pressControl('Save');
  device.server.writeErrors.push(REJECTION);
  await setOnline(device, true);
  expect(screen.getByText('Needs attention')).toBeOnTheScreen();

  await openFromMenu('Settings');
  await pressControl('Edit');
  await pickDateTime('End', '18:00');
  await pressControl('Save');

  expect(listServerEntries()).toMatchObject([
    { end: '2027-01-08T23:00:00.000Z' },
  ]);
  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
});

it('shows a change made elsewhere before overwriting it', async () => {
  const entry = seedEntry(device, buildFields());
  await openEditor(/^07:00 – 19:00/);
  device.server.hours.saveEntry({
    ...entry,
    ...buildFields(0, '08:00', '19:00'),
    version: 2,
  });
  await pickDateTime('End', '20:00');

  await pressControl('Save');
  expect(
    screen.getByText(/The latest version is .*08:00 – 19:00/),
  ).toBeOnTheScreen();
  await pressControl('Save');

  expect(listServerEntries()).toMatchObject([
    { ...buildFields(0, '07:00', '20:00'), version: 3 },
  ]);
});

it('deletes a manual entry only after confirmation', async () => {
  seedEntry(device, buildFields());
  await openEditor(/^07:00 – 19:00/);

  await pressControl('Delete');
  expect(listServerEntries()).toHaveLength(1);
  await pressControl('Delete');

  expect(listServerEntries()).toEqual([]);
});

it('asks before a changed form is left through the menu', async () => {
  await fillNewEntry();

  await openFromMenu('Settings');
  await pressControl('Keep editing');

  expect(
    screen.getByRole('button', { name: 'Location: Main OR' }),
  ).toBeOnTheScreen();
});

it('says what to do when the program has no location', async () => {
  device.server.catalog.locations = [];

  await openEditor(/^Add hours: Today/);

  expect(screen.getByText('No locations yet')).toBeOnTheScreen();
});
