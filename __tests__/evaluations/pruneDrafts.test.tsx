import { launchApp } from '../support/app';
import { seedEvaluation } from '../support/evaluations';
import { TestDevice } from '../support/TestDevice';

it.each([
  ['still open', 'assigned', true, 1],
  ['completed elsewhere', 'completed', true, 0],
  ['of unknown state', 'completed', false, 1],
])(
  'the draft of an evaluation that is %s',
  async (_name, status, isOnline, expectedCount) => {
    const device = await TestDevice.create();
    await device.signIn('faculty');
    const evaluation = seedEvaluation(device, 'resident', {
      status,
      completedAt: new Date().toISOString(),
    });
    await device.session.drafts.saveDraft(evaluation, {
      [evaluation.questions[0].id]: 3,
    });
    device.setOnline(isOnline);

    await launchApp(device);

    expect(
      await device.sqlite.getAllAsync('select * from drafts', []),
    ).toHaveLength(expectedCount);
  },
);
