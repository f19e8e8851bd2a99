import { screen, within } from '@testing-library/react-native';
import { launchApp, pressControl, setOnline } from '../support/app';
import { buildFields, seedEntry, seedScheduledShift } from '../support/hours';
import { TestDevice } from '../support/TestDevice';

let device;
let resident;

beforeEach(async () => {
  device = await TestDevice.create();
  resident = await device.signIn('resident');
});

async function openHours() {
  await launchApp(device);
  await pressControl(/^Hours/);
}

function listServerStatuses() {
  return device.server.hours
    .listEntries(resident.id)
    .map(entry => entry.status);
}

it('shows the weekly mean, the days off and the pending count on Home', async () => {
  seedEntry(device, buildFields(-1));
  seedEntry(device, buildFields(-20), { status: 'approved' });
  seedScheduledShift(device, buildFields(1));

  await launchApp(device);

  expect(screen.getByText('6 h')).toBeOnTheScreen();
  expect(screen.getByText('26 days')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Hours, 1 pending' }),
  ).toBeOnTheScreen();
});

it('approves an entry on its row', async () => {
  seedEntry(device, buildFields(-1));
  await openHours();

  await pressControl(/^Approve Thu, Jan 7/);

  expect(listServerStatuses()).toEqual(['approved']);
});

it('"Approve all pending" leaves today’s entries and scheduled shifts', async () => {
  seedEntry(device, buildFields(-2));
  seedScheduledShift(device, buildFields(-1));
  seedEntry(device, buildFields(0));
  await openHours();

  await pressControl('Approve all pending');

  expect(listServerStatuses()).toEqual(['approved', 'scheduled', 'pending']);
});

it('"Worked as scheduled" approves past shifts only after showing them', async () => {
  [-2, -1, 0].forEach(dayOffset =>
    seedScheduledShift(device, buildFields(dayOffset)),
  );
  await openHours();

  await pressControl('Worked as scheduled');
  expect(listServerStatuses()).toEqual(['scheduled', 'scheduled', 'scheduled']);
  await pressControl('Approve 2 shifts');

  expect(listServerStatuses()).toEqual(['approved', 'approved', 'scheduled']);
});

it('warns about a shift that is about to leave the window unapproved', async () => {
  seedScheduledShift(device, buildFields(-13));

  await openHours();

  expect(
    screen.getByText('Your Dec 26 shift is not approved and locks tonight.'),
  ).toBeOnTheScreen();
});

it('opens from the cache with queued changes after a cold start offline', async () => {
  seedEntry(device, buildFields(-1));
  await openHours();
  await setOnline(device, false);
  await pressControl(/^Approve Thu, Jan 7/);
  screen.unmount();

  await openHours();

  const yesterday = within(screen.getByTestId('day-2027-01-07'));
  expect(yesterday.getByText('Approved')).toBeOnTheScreen();
  expect(yesterday.getByText('Waiting to sync')).toBeOnTheScreen();
});

it('"Worked as scheduled" omits a shift that overlaps logged hours', async () => {
  seedScheduledShift(device, buildFields(-2));
  seedScheduledShift(device, buildFields(-1));
  seedEntry(device, buildFields(-1, '00:00', '12:00'));
  await openHours();

  await pressControl('Worked as scheduled');

  expect(
    screen.getByRole('button', { name: 'Approve 1 shift' }),
  ).toBeOnTheScreen();
});
