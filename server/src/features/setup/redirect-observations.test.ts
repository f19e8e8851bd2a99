import { beforeEach, expect, it } from 'vitest';
import { setUpObservationFixture } from '../../../test/observations';
import { setUpTestServer } from '../../../test/test-server';
import { setUpWaitingWorkFixture } from '../../../test/waiting-work';

const server = setUpTestServer();
const fixture = setUpObservationFixture(server);
const work = setUpWaitingWorkFixture(server);
const RATING_FORM = { level: '2', comment: '', attested: 'on' };

beforeEach(async () => {
  await fixture.postRequest();
});

async function advanceDays(dayCount) {
  await fixture.advanceDays(dayCount);
  await server.signIn(work.coordinator);
  await server.signIn(work.successor);
}

it('mails the new supervisor a link that completes the request', async () => {
  await work.deactivateAndRedirect(fixture.supervisor);

  const messages = await server.receiveMail(work.successor);
  const [url] = messages.flatMap(({ text }) => text.match(/http\S+/) ?? []);
  await fixture.postForm(new URL(url).pathname, RATING_FORM);

  expect(await fixture.listObservations()).toMatchObject([
    { status: 'completed', supervisorName: 'Marcus Adeyemi' },
  ]);
});

it("revokes the former supervisor's link", async () => {
  const formerPath = await fixture.receiveLinkPath();

  await work.deactivateAndRedirect(fixture.supervisor);

  expect((await server.anonymous.get(formerPath)).status).toBe(404);
  expect((await fixture.postForm(formerPath, RATING_FORM)).status).toBe(404);
  expect(await fixture.listObservations(work.successor)).toMatchObject([
    { status: 'requested' },
  ]);
});

it('gives the new supervisor 14 days', async () => {
  await advanceDays(13);
  await work.deactivateAndRedirect(fixture.supervisor);

  await advanceDays(13);

  expect(
    await fixture.listObservations(work.successor, '?filter=open'),
  ).toHaveLength(1);
});

it('does not list an expired request', async () => {
  await advanceDays(14);

  await server.deactivateUser(fixture.supervisor);

  expect(await work.listItems(fixture.supervisor)).toEqual([]);
});
