import { screen } from '@testing-library/react-native';
import { ApiError } from '@wardtally/domain';
import {
  launchApp,
  pressControl,
  selectOption,
  setOnline,
} from '../support/app';
import { seedEvaluation } from '../support/evaluations';
import { TestDevice } from '../support/TestDevice';

let device;

beforeEach(async () => {
  device = await TestDevice.create();
});

/** Fills the cache from Home, then cold-starts without a connection. */
async function openRequestFormOffline(login) {
  await device.signIn(login);
  await launchApp(device);
  await setOnline(device, false);
  screen.unmount();
  await launchApp(device);
  await pressControl(/^Evaluations/);
  await pressControl('Request evaluation');
}

describe('a trainee', () => {
  async function fillRequest() {
    await openRequestFormOffline('resident');
    await selectOption('Form', 'Shift feedback');
    await selectOption('Evaluator', 'Helen Whitaker');
  }

  it('sees a queued request under Requested', async () => {
    await fillRequest();

    await pressControl('Send request');

    expect(screen.getByText('From Helen Whitaker')).toBeOnTheScreen();
    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  });

  it('is led to the same request if it is still open', async () => {
    seedEvaluation(device);
    await fillRequest();

    await pressControl('View request');

    expect(screen.getAllByText('From Helen Whitaker')).toHaveLength(1);
  });

  it('is told which fields are missing', async () => {
    await openRequestFormOffline('resident');

    await pressControl('Send request');

    expect(screen.getByText('Choose a form.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a person.')).toBeOnTheScreen();
  });

  it('is told that an evaluation of faculty is pooled', async () => {
    await openRequestFormOffline('student');
    await pressControl('A faculty member', 'radio');
    await selectOption('Faculty member', 'Helen Whitaker');

    await pressControl('Start evaluation');

    expect(
      screen.getByText(/sets of 3 trainees, without names or dates/),
    ).toBeOnTheScreen();
  });
});

describe('an evaluation that faculty start and complete offline', () => {
  beforeEach(async () => {
    await openRequestFormOffline('faculty');
    await selectOption('Form', 'Shift feedback');
    await selectOption('Trainee', 'Maya Okafor');
    await pressControl('Start evaluation');
    await pressControl('5 of 5', 'radio');
    await pressControl('Submit');
    await pressControl('Submit');
  });

  it('arrives as one completed record', async () => {
    await setOnline(device, true);

    expect(device.server.evaluations.listEvaluations()).toMatchObject([
      { status: 'completed', subjectName: 'Maya Okafor' },
    ]);
  });

  it('keeps its answers when the rejected request is corrected', async () => {
    device.server.writeErrors.push(
      new ApiError(404, 'not_found', 'Not found.'),
    );
    await setOnline(device, true);
    await pressControl(/Needs attention/);
    await selectOption('Trainee', 'Daniel Reyes');

    await pressControl('Start evaluation');

    expect(screen.getByRole('radio', { name: '5 of 5' })).toBeChecked();
  });
});
