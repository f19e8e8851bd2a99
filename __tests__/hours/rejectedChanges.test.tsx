import { screen } from '@testing-library/react-native';
import {
  launchApp,
  pickDateTime,
  pressControl,
  setOnline,
} from '../support/app';
import { buildFields, seedScheduledShift } from '../support/hours';
import { TestDevice } from '../support/TestDevice';

let device;
let shift;

beforeEach(async () => {
  device = await TestDevice.create();
  await device.signIn('resident');
  shift = seedScheduledShift(device, buildFields(-1));
  await launchApp(device);
  await setOnline(device, false);
  await pressControl(/^Hours/);
});

function rescheduleShift() {
  device.server.hours.saveEntry({
    ...shift,
    ...buildFields(-1, '08:00', '16:00'),
    version: 2,
  });
}

function listServerEntries() {
  return device.server.hours.listEntries(shift.userId);
}

it('approves the hours in the form when an edit is rejected while it is open', async () => {
  await pressControl(/^07:00 – 19:00/);
  await pickDateTime('End', '23:00');
  await pressControl('Save');
  rescheduleShift();
  await pressControl(/^07:00 – 23:00/);
  await setOnline(device, true);

  await pressControl('Save and approve');

  expect(listServerEntries()).toMatchObject([
    { ...buildFields(-1, '07:00', '23:00'), status: 'approved' },
  ]);
});

it('keeps the hours of an approval whose shift was withdrawn', async () => {
  await pressControl(/^Approve Thu, Jan 7/);
  device.server.hours.entriesById.delete(shift.id);
  await setOnline(device, true);

  await pressControl(/Needs attention/);
  await pressControl('Save and approve');

  expect(listServerEntries()).toMatchObject([
    { ...buildFields(-1), status: 'approved' },
  ]);
});

it('does not drop a rejected "Did not work" on a save without changes', async () => {
  await pressControl(/^07:00 – 19:00/);
  await pressControl('Did not work');
  rescheduleShift();
  await setOnline(device, true);

  await pressControl(/^07:00 – 19:00/);
  await pickDateTime('Start', '08:00');
  await pickDateTime('End', '16:00');
  await pressControl('Save');

  expect(screen.getByText('Needs attention')).toBeOnTheScreen();
});
