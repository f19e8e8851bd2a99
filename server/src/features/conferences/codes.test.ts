import { createHmac } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '@wardtally/domain';
import { beforeEach, expect, it } from 'vitest';
import {
  createConference,
  getCode,
  scanCurrentCode,
} from '../../../test/conferences';
import { NOW } from '../../../test/fake-clock';
import { setUpTestServer } from '../../../test/test-server';
import { findStoredConference } from './conferences.queries';

const server = setUpTestServer();
let coordinator;
let conference;

beforeEach(async () => {
  coordinator = await server.createUser('coordinator');
  conference = await createConference(coordinator);
});

async function getSecret({ programId, id }) {
  return (await findStoredConference(server.database, programId, id)).secret;
}

it('holds the id, the minute stamp and their HMAC', async () => {
  const message = `${conference.id}:${Date.parse(NOW) / MINUTE_MS}`;
  const hmac = createHmac('sha256', await getSecret(conference))
    .update(message)
    .digest('hex');

  expect((await getCode(coordinator, conference)).payload).toBe(
    `conf:${message}:${hmac}`,
  );
});

it('rotates on the minute of the server', async () => {
  const { payload } = await getCode(coordinator, conference);

  server.clock.advanceBy(59.5 * SECOND_MS);
  expect(await getCode(coordinator, conference)).toMatchObject({
    payload,
    secondsLeft: 1,
  });
  server.clock.advanceBy(0.5 * SECOND_MS);
  expect((await getCode(coordinator, conference)).payload).not.toBe(payload);
});

it('has a secret that no response, audit event or log line holds', async () => {
  const resident = await server.createUser('gme');
  const path = `/api/conferences/${conference.id}`;
  const link = await coordinator.api.get(`${path}/projector-link`);

  const responses = [
    link,
    await server.anonymous.get(new URL(link.body.url).pathname),
    await coordinator.api.get('/api/conferences'),
    await coordinator.api.get(`${path}/code`),
    await scanCurrentCode(resident, coordinator, conference),
    await scanCurrentCode(resident, coordinator, conference),
    await resident.api.get('/api/attendance'),
    await coordinator.api.get(`${path}/roster`),
    await coordinator.api.post(`${path}/corrections`, {
      userId: resident.id,
      action: 'remove',
      reason: 'Left early',
    }),
    await coordinator.api.put(path, { ...conference, title: 'Journal Club' }),
    await coordinator.api.delete(path),
  ];
  const auditEvents = await server.listAuditEvents(conference.id);

  expect(responses.filter(({ status }) => status >= 300)).toEqual([]);
  expect(
    JSON.stringify([conference, responses, auditEvents, server.logLines]),
  ).not.toContain(await getSecret(conference));
});
