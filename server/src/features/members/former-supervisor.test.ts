import { expect, it } from 'vitest';
import { putMembership } from '../../../test/memberships';
import { setUpObservationFixture } from '../../../test/observations';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
const fixture = setUpObservationFixture(server);

it('refuses the rating link of a supervisor who is no longer faculty', async () => {
  const coordinator = await server.createUser('coordinator');
  await fixture.postRequest();
  const linkPath = await fixture.receiveLinkPath();
  await putMembership(coordinator, fixture.supervisor, { role: 'gme' });

  await fixture.postForm(linkPath, { level: '4', comment: '', attested: 'on' });

  expect(await fixture.listObservations()).toMatchObject([
    { status: 'requested' },
  ]);
});
