import { screen } from '@testing-library/react-native';
import { createNotFoundError } from '@wardtally/domain';
import {
  launchApp,
  pressControl,
  selectOption,
  setOnline,
  typeText,
} from '../support/app';
import {
  listServerObservations,
  openObservations,
  seedObservationRequest,
} from '../support/observations';
import { TestDevice } from '../support/TestDevice';

let device;

beforeEach(async () => {
  device = await TestDevice.create();
  await device.signIn('resident');
});

async function startObservation(supervisorName = 'Helen Whitaker') {
  await pressControl('New observation');
  await selectOption('Activity', 'History and physical');
  await selectOption('Supervisor', supervisorName);
}

async function submitRating({ name = 'Dr Lee', isAttested = true } = {}) {
  await pressControl(/^Level 3/, 'radio');
  await typeText('Your name', name);
  if (isAttested) {
    await pressControl(/^I observed this/, 'checkbox');
  }
  await pressControl('Submit rating');
}

describe('the hand-over screen', () => {
  beforeEach(async () => {
    await openObservations(device);
    await startObservation();
    await pressControl('Hand over phone');
  });

  it('has no button that leads to the trainee’s records', () => {
    expect(
      screen
        .getAllByRole('button')
        .map(button => button.props.accessibilityLabel),
    ).toEqual(['Cancel', 'Submit rating']);
  });

  it.each([
    ['a two-letter name', { name: 'HW' }, /at least 3 characters/],
    ['a missing tick', { isAttested: false }, /^Tick the box/],
  ])('refuses %s', async (_name, input, expectedMessage) => {
    await submitRating(input);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(listServerObservations(device)).toEqual([]);
  });

  it('keeps the input when the server refuses it', async () => {
    device.server.writeErrors.push(createNotFoundError('person'));

    await submitRating();

    expect(screen.getByText('That person was not found.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Dr Lee');
  });

  it('asks before it drops a chosen level', async () => {
    await pressControl(/^Level 3/, 'radio');

    await pressControl('Cancel');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('returns to the trainee’s choices when cancelled', async () => {
    await pressControl('Cancel');

    expect(
      screen.getByLabelText('Supervisor: Helen Whitaker'),
    ).toBeOnTheScreen();
  });
});

describe('a rating by an unlisted supervisor after a cold start offline', () => {
  beforeEach(async () => {
    await launchApp(device);
    await setOnline(device, false);
    screen.unmount();
    await openObservations(device);
    await startObservation('Someone not on this list');
    await pressControl('Hand over phone');
    await submitRating();
    await pressControl('I have my phone back');
  });

  it('is in the summary and its chart before it syncs', () => {
    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
    expect(screen.getByText('Level 3 of 4')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Level over time: 3 on Jan 8, 2027'),
    ).toBeOnTheScreen();
  });

  it('reaches the server on reconnect', async () => {
    await setOnline(device, true);

    expect(screen.queryByText('Waiting to sync')).toBeNull();
    expect(listServerObservations(device)).toMatchObject([
      { supervisorId: null, supervisorName: 'Dr Lee', level: 3 },
    ]);
  });
});

it.each([
  ['Activity', /Choosing and reading common tests/],
  ['Supervisor', /Sofia Bianchi/],
])('offers the most recent %s first', async (label, expectedText) => {
  seedObservationRequest(device, { ageDays: 5, epaIndex: 1, facultyIndex: 1 });
  seedObservationRequest(device, { ageDays: 2, epaIndex: 2, facultyIndex: 2 });
  await openObservations(device);
  await pressControl('New observation');

  await pressControl(`${label}: Choose`);

  expect(screen.getAllByRole('radio')[0]).toHaveTextContent(expectedText);
});

it('shows a request as expired after 14 days, and can ask again', async () => {
  const { epaId, supervisorId } = seedObservationRequest(device, {
    ageDays: 15,
  });
  await openObservations(device);

  await pressControl(/Expired/);
  await pressControl('Ask again');
  await pressControl('Send request');

  expect(listServerObservations(device)[1]).toMatchObject({
    epaId,
    supervisorId,
    status: 'requested',
  });
});

it('corrects a queued request that the server refuses later', async () => {
  await openObservations(device);
  await setOnline(device, false);
  await startObservation();
  await pressControl('Send request');
  device.server.writeErrors.push(createNotFoundError('person'));
  await setOnline(device, true);

  await pressControl(/Needs attention/);
  await pressControl('Edit');
  await selectOption('Supervisor', 'Marcus Adeyemi');
  await pressControl('Send request');

  expect(listServerObservations(device)).toMatchObject([
    { supervisorName: 'Marcus Adeyemi' },
  ]);
  expect(screen.queryByText('That person was not found.')).toBeNull();
});

it('points to the coordinator when every activity is retired', async () => {
  device.server.catalog.epas.forEach(epa => (epa.retired = true));
  await openObservations(device);

  await pressControl('New observation');

  expect(screen.getByText('No activities to observe')).toBeOnTheScreen();
});
