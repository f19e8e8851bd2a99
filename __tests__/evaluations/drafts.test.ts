import { DAY_MS } from '@wardtally/domain';
import { seedEvaluation } from '../support/evaluations';
import { TestDevice } from '../support/TestDevice';

let device;
let evaluation;
let answers;

beforeEach(async () => {
  device = await TestDevice.create();
  await device.signIn('faculty');
  evaluation = seedEvaluation(device);
  answers = { [evaluation.questions[0].id]: 3 };
  await device.session.drafts.saveDraft(evaluation, answers);
});

async function findDraftAs(login) {
  await device.signIn(login);
  return device.session.drafts.findDraft(evaluation);
}

it('keeps a draft when the session expires', async () => {
  jest.setSystemTime(Date.now() + 31 * DAY_MS);

  expect(await findDraftAs('faculty')).toEqual(answers);
});

it('keeps a draft at sign-out', async () => {
  await device.manager.signOut({ discardUnsent: false });

  expect(await findDraftAs('faculty')).toEqual(answers);
});

it('hides a draft from another user of the phone', async () => {
  expect(await findDraftAs('faculty2')).toBeUndefined();
});

it('deletes a draft when its owner discards unsent work', async () => {
  await device.manager.signOut({ discardUnsent: true });

  expect(await findDraftAs('faculty')).toBeUndefined();
});

it('keeps a draft when another user discards unsent work', async () => {
  await device.signIn('faculty2');
  await device.manager.signOut({ discardUnsent: true });

  expect(await findDraftAs('faculty')).toEqual(answers);
});

it('finds the draft of a request that the server answered with another id', () => {
  expect(device.session.drafts.findDraft(seedEvaluation(device))).toEqual(
    answers,
  );
});
