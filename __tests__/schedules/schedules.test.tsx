import { screen } from '@testing-library/react-native';
import { MAX_SCHEDULE_FILE_BYTES } from '@wardtally/domain';
import { randomUUID } from 'node:crypto';
import { FAKE_USERS } from '../../dev/fakeApi/fakeData';
import {
  launchApp,
  pickDateTime,
  pressControl,
  selectOption,
  setOnline,
} from '../support/app';
import { TestDevice } from '../support/TestDevice';
import { TODAY } from '../support/time';

const [resident] = FAKE_USERS;
let device;

beforeEach(async () => {
  device = await TestDevice.create();
  await device.signIn('coordinator');
});

function seedShift(date = TODAY, status = 'scheduled') {
  const shift = {
    id: randomUUID(),
    userId: resident.id,
    traineeName: resident.fullName,
    date,
    // The program is in UTC, and the device in New York.
    start: `${date}T07:00:00.000Z`,
    end: `${date}T19:00:00.000Z`,
    startTime: '07:00',
    endTime: '19:00',
    endDayOffset: 0,
    locationId: device.server.catalog.locations[0].id,
    type: 'clinical',
    status,
    version: 1,
  };
  device.server.schedules.shiftsById.set(shift.id, shift);
  return shift;
}

async function openSchedules(...controlNames) {
  await launchApp(device);
  for (const name of [/^Schedules/, ...controlNames]) {
    await pressControl(name);
  }
}

describe('the week', () => {
  it('shows the program’s wall times, not the device’s', async () => {
    seedShift();

    await openSchedules();

    expect(screen.getByText('Fri, Jan 8, 07:00 – 19:00')).toBeOnTheScreen();
  });

  it('moves to the next week', async () => {
    seedShift('2027-01-11');

    await openSchedules('Next week');
    await pressControl('Monday, January 11, 1 shift', 'radio');

    expect(screen.getByText('Mon, Jan 11, 07:00 – 19:00')).toBeOnTheScreen();
  });

  it('totals a trainee’s shifts without those not worked', async () => {
    seedShift('2027-01-06', 'did_not_work');
    seedShift('2027-01-07', 'approved');
    seedShift();

    await openSchedules();
    await pressControl('By trainee', 'tab');

    expect(screen.getByText('2 shifts · 24 h')).toBeOnTheScreen();
  });
});

describe('a shift', () => {
  it('leaves the list when it is withdrawn', async () => {
    seedShift();

    await openSchedules(/Maya Okafor/, 'Withdraw', 'Withdraw');

    expect(await screen.findByText('No shifts on this day')).toBeOnTheScreen();
  });

  it('needs a connection to be withdrawn', async () => {
    seedShift();
    await openSchedules(/Maya Okafor/, 'Withdraw');
    await setOnline(device, false);

    await pressControl('Withdraw');

    expect(
      await screen.findByText(/This needs a connection/),
    ).toBeOnTheScreen();
  });

  it('is read-only once the trainee has approved it', async () => {
    seedShift(TODAY, 'approved');

    await openSchedules(/Maya Okafor/);

    expect(
      screen.getByText(/The trainee has approved this shift/),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Withdraw' })).toBeNull();
  });
});

describe('the form', () => {
  it('asks for trainees and a location', async () => {
    await openSchedules('Add shifts', 'Preview');

    expect(screen.getByText('Choose at least one trainee.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a location.')).toBeOnTheScreen();
  });

  it('clears an error when its field is filled in', async () => {
    await openSchedules('Add shifts', 'Preview');

    await selectOption('Location', 'Main OR');

    expect(screen.queryByText('Choose a location.')).toBeNull();
  });

  it('moves an end before the start to the next day', async () => {
    await openSchedules('Add shifts');

    await pickDateTime('End', '06:00');

    expect(screen.getByRole('radio', { name: 'Next day' })).toBeChecked();
  });

  it('flags a shift over 28 hours', async () => {
    await openSchedules('Add shifts');

    await pressControl('Next day', 'radio');

    expect(screen.getByText(/at most 28 hours/)).toBeOnTheScreen();
  });

  it('asks before its input is discarded', async () => {
    await openSchedules('Add shifts');
    await selectOption('Location', 'Main OR');

    await pressControl('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('closes without a question if nothing was entered', async () => {
    await openSchedules('Add shifts', 'Back');

    expect(screen.getByText('No shifts on this day')).toBeOnTheScreen();
  });
});

it('refuses a file over 5 MB without uploading it', async () => {
  device.services.pickFile.mockResolvedValue({
    name: 'year.xlsx',
    sizeBytes: MAX_SCHEDULE_FILE_BYTES + 1,
  });

  await openSchedules('Import a file', 'Choose a file');

  expect(screen.getByText(/larger than 5 MB/)).toBeOnTheScreen();
});
