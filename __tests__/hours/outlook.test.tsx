import { screen, within } from '@testing-library/react-native';
import {
  launchApp,
  openFromMenu,
  pickDateTime,
  pressControl,
  setOnline,
  typeText,
} from '../support/app';
import { buildFields, seedEntry, seedScheduledShift } from '../support/hours';
import { TestDevice } from '../support/TestDevice';

let device;

beforeEach(async () => {
  device = await TestDevice.create();
  await device.signIn('resident');
});

it('warns on a coming shift that would break a rule', async () => {
  seedEntry(device, buildFields(0, '11:00', '23:00'));
  seedScheduledShift(device, buildFields(1, '06:00', '18:00'));
  await launchApp(device);

  await pressControl(/^Hours/);

  expect(
    within(screen.getByTestId('day-2027-01-09')).getByText(
      /would break a rule.*7 h of rest/,
    ),
  ).toBeOnTheScreen();
});

it('shows the hours left and the hours by week', async () => {
  seedEntry(device, buildFields(-1));
  await launchApp(device);

  await openFromMenu('Looking ahead');

  expect(screen.getByText('308 h left')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/0 h to Jan 1, 12 h to Jan 8$/),
  ).toBeOnTheScreen();
});

it('shows a caution once a week of leave is marked, even offline', async () => {
  for (let dayOffset = -27; dayOffset < -7; dayOffset += 1) {
    if (dayOffset % 7 !== 0) {
      seedEntry(device, buildFields(dayOffset, '06:00', '21:00'));
    }
  }
  await launchApp(device);
  await setOnline(device, false);

  await openFromMenu('Looking ahead');
  await pressControl(/^Leave/);
  await pickDateTime('First day', '2027-01-02');
  await pickDateTime('Last day', '2027-01-08');
  await pressControl('Mark as leave');
  await openFromMenu('Violations');

  expect(
    screen.getByText(/Without leave, work averages 90 h a week/),
  ).toBeOnTheScreen();
});

it('sends an explanation that was written offline', async () => {
  seedEntry(device, buildFields(-1, '11:00', '23:00'));
  seedEntry(device, buildFields(0, '06:00', '18:00'));
  await launchApp(device);
  await setOnline(device, false);
  await openFromMenu('Violations');
  await pressControl(/8 hours of rest/);

  await pressControl('Add an explanation');
  await typeText('What happened?', 'An emergency case ran late.');
  await pressControl('Save');
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  await setOnline(device, true);

  expect(screen.queryByText('Waiting to sync')).toBeNull();
  expect(screen.getByText('An emergency case ran late.')).toBeOnTheScreen();
});
