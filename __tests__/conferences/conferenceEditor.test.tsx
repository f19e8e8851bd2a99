import { screen } from '@testing-library/react-native';
import {
  launchApp,
  pickDateTime,
  pressControl,
  selectOption,
  setOnline,
  typeText,
} from '../support/app';
import { seedConference } from '../support/conferences';
import { TestDevice } from '../support/TestDevice';

let device;

beforeEach(async () => {
  device = await TestDevice.create();
  await device.signIn('coordinator');
});

function listServerConferences() {
  return device.server.conferences.listConferences();
}

describe('a new conference', () => {
  beforeEach(async () => {
    await launchApp(device);
    await pressControl('Conferences');
    await pressControl('New conference');
  });

  async function fillRequiredFields() {
    await typeText('Title', 'Tumor Board');
    await selectOption('Location', 'Main OR');
  }

  it('says beside Save that a field has an error', async () => {
    await pressControl('Save');

    expect(
      screen.getByText('A field above needs your attention.'),
    ).toBeOnTheScreen();
  });

  it('keeps its duration when the start is moved', async () => {
    await fillRequiredFields();
    await pickDateTime('Date', '2027-01-12');
    await pickDateTime('Start', '07:30');

    await pressControl('Save');

    expect(listServerConferences()).toMatchObject([
      {
        title: 'Tumor Board',
        start: '2027-01-12T12:30:00.000Z',
        end: '2027-01-12T13:30:00.000Z',
      },
    ]);
  });

  it('needs a title and a location', async () => {
    await pressControl('Save');

    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a location.')).toBeOnTheScreen();
  });

  it('is not saved with an end before its start', async () => {
    await fillRequiredFields();
    await pickDateTime('End', '09:00');

    await pressControl('Save');

    expect(
      screen.getByText('The end must be after the start.'),
    ).toBeOnTheScreen();
    expect(listServerConferences()).toEqual([]);
  });

  it('does not repeat after "Repeat weekly" is cleared', async () => {
    await fillRequiredFields();
    await pressControl('Repeat weekly', 'checkbox');
    await pressControl('Repeat weekly', 'checkbox');

    await pressControl('Save');

    expect(listServerConferences()[0].repeatUntil).toBeUndefined();
  });

  it('keeps the input when there is no connection', async () => {
    await fillRequiredFields();
    await setOnline(device, false);

    await pressControl('Save');

    expect(screen.getByText(/^This needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tumor Board');
  });

  it('asks before typed input is discarded', async () => {
    await typeText('Title', 'Tumor Board');

    await pressControl('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('closes without asking when nothing was entered', async () => {
    await pressControl('Back');

    expect(screen.getByText('No upcoming conferences')).toBeOnTheScreen();
  });
});

it('overwrites a concurrent edit only after showing it', async () => {
  const conference = seedConference(device);
  await launchApp(device);
  await pressControl('Conferences');
  await pressControl(/Grand Rounds/);
  await pressControl('Edit');
  await typeText('Title', 'Tumor Board');
  device.server.conferences.updateConference(conference.id, {
    ...conference,
    title: 'Journal Club',
  });

  await pressControl('Save');
  expect(
    screen.getByText(/^The latest version is Journal Club/),
  ).toBeOnTheScreen();
  await pressControl('Save');

  expect(listServerConferences()).toMatchObject([
    { title: 'Tumor Board', version: 3 },
  ]);
});
