import { describe, expect, it } from 'vitest';
import {
  buildQueuedHeaders,
  setUpObservationFixture,
} from '../../../test/observations';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
const fixture = setUpObservationFixture(server);

describe('completing a request in the app', () => {
  it('shows the rating to the trainee', async () => {
    const { body: request } = await fixture.postRequest();

    await fixture.postCompletion(request, { level: 4, comment: 'Ready' });

    expect(await fixture.listObservations()).toMatchObject([
      { status: 'completed', level: 4, comment: 'Ready', version: 2 },
    ]);
  });

  it('refuses a second completion', async () => {
    const { body: request } = await fixture.postRequest();
    await fixture.postCompletion(request, { level: 2 });

    expect((await fixture.postCompletion(request, { level: 4 })).status).toBe(
      409,
    );
    expect(await fixture.listObservations()).toMatchObject([{ level: 2 }]);
  });

  it('refuses a request that is 14 days old', async () => {
    const { body: request } = await fixture.postRequest();
    await fixture.advanceDays(14);

    expect((await fixture.postCompletion(request)).status).toBe(410);
  });

  it('accepts a rating that was saved offline before the request expired', async () => {
    const { body: request } = await fixture.postRequest();
    await fixture.advanceDays(15);

    const response = await fixture.postCompletion(
      request,
      { level: 2 },
      buildQueuedHeaders(2),
    );

    expect(response.status).toBe(200);
  });

  it('answers 404 to another faculty member', async () => {
    const { body } = await fixture.postRequest();
    const { api } = await server.createUser('faculty');

    const response = await api.post(`/api/observations/${body.id}/complete`, {
      level: 2,
    });

    expect(response.status).toBe(404);
  });

  it('is forbidden to the trainee', async () => {
    const { body } = await fixture.postRequest();

    const response = await fixture.resident.api.post(
      `/api/observations/${body.id}/complete`,
      { level: 4 },
    );

    expect(response.status).toBe(403);
  });
});

describe('disputing in the app', () => {
  function postDispute({ id }) {
    return fixture.supervisor.api.post(`/api/observations/${id}/dispute`);
  }

  it('leaves an on-device observation out of progress', async () => {
    const { body } = await fixture.postOnDevice();

    expect((await postDispute(body)).status).toBe(200);
    expect(await fixture.listProgress()).toEqual([]);
  });

  it('refuses a rating that the supervisor gave by request', async () => {
    const { body: request } = await fixture.postRequest();
    await fixture.postCompletion(request);

    expect((await postDispute(request)).status).toBe(422);
  });
});
