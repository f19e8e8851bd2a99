import { screen } from '@testing-library/react-native';
import { ApiError } from '@wardtally/domain';
import { launchApp, pressControl, setOnline, typeText } from '../support/app';
import { seedEvaluation } from '../support/evaluations';
import { TestDevice } from '../support/TestDevice';

const COMMENT_LABEL = 'One thing to try on the next shift';
let device;
let evaluation;

beforeEach(async () => {
  device = await TestDevice.create();
  await device.signIn('faculty');
  evaluation = seedEvaluation(device);
});

async function openList() {
  await launchApp(device);
  await pressControl(/^Evaluations/);
}

async function openForm() {
  await openList();
  await pressControl(/Maya Okafor/);
}

async function fillForm() {
  await pressControl('4 of 5', 'radio');
  await typeText(COMMENT_LABEL, 'Delegate earlier');
}

async function submitForm() {
  await pressControl('Submit');
  await pressControl('Submit');
}

function expectFilledForm() {
  expect(screen.getByRole('radio', { name: '4 of 5' })).toBeChecked();
  expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue(
    'Delegate earlier',
  );
}

function getServerEvaluation() {
  return device.server.evaluations.listEvaluations()[0];
}

it('counts open evaluations on Home', async () => {
  await launchApp(device);

  expect(
    screen.getByRole('button', { name: 'Evaluations, 1 pending' }),
  ).toBeOnTheScreen();
});

it('lists an overdue evaluation first and marks it', async () => {
  seedEvaluation(device, 'intern', { dueAt: '2027-01-07' });

  await openList();

  const [firstRow] = screen.getAllByRole('button', { name: /Shift feedback/ });
  expect(firstRow).toHaveTextContent(/Daniel Reyes.*Overdue/);
});

it('does not submit without a scale answer', async () => {
  await openForm();

  await pressControl('Submit');

  expect(
    screen.getByText('Rate question 1 before you submit.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Submit this evaluation?')).toBeNull();
});

it('says that answers are final before it submits', async () => {
  await openForm();
  await fillForm();

  await pressControl('Submit');

  expect(screen.getByText(/Your answers are final/)).toBeOnTheScreen();
  expect(getServerEvaluation().status).toBe('assigned');
});

it('sends no answer for a yes/no that was cleared', async () => {
  await openForm();
  await pressControl('2 of 5', 'radio');
  await pressControl('No', 'radio');
  await pressControl(/^Clear/);

  await submitForm();

  expect(getServerEvaluation().answers).toEqual({
    [evaluation.questions[0].id]: 2,
  });
});

it('restores a half-filled form after a cold start offline', async () => {
  await openForm();
  await fillForm();
  await setOnline(device, false);
  screen.unmount();

  await openForm();

  expectFilledForm();
});

it('asks before leaving if the draft could not be stored', async () => {
  await openForm();
  jest
    .spyOn(device.sqlite, 'runAsync')
    .mockRejectedValue(new Error('disk full'));
  await fillForm();

  await pressControl('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

it('lists a completion as waiting to sync while offline', async () => {
  await openForm();
  await setOnline(device, false);
  await fillForm();
  await submitForm();

  await pressControl('Completed', 'tab');

  expect(screen.getByRole('button', { name: /Maya Okafor/ })).toHaveTextContent(
    /Waiting to sync/,
  );
});

describe('when the server rejects the answers', () => {
  beforeEach(async () => {
    device.server.writeErrors.push(
      new ApiError(422, 'rejected', 'Not accepted.'),
    );
    await openForm();
    await fillForm();
  });

  it('shows the message in the open form and keeps the input', async () => {
    await submitForm();

    expect(screen.getByText('Not accepted.')).toBeOnTheScreen();
    expectFilledForm();
  });

  it('returns a queued completion to To do with its answers', async () => {
    await setOnline(device, false);
    await submitForm();
    await setOnline(device, true);

    await pressControl(/Needs attention/);

    expectFilledForm();
  });
});
