import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@wardtally/domain';
import QRCode from 'qrcode';
import { beforeEach, expect, it } from 'vitest';
import { createConference, getCode } from '../../../test/conferences';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
const CODE_LABEL = 'aria-label="Attendance code"';
let coordinator;
let conference;
let pagePath;

beforeEach(async () => {
  coordinator = await server.createUser('coordinator');
  conference = await createConference(coordinator, { title: 'M&M <review>' });
  const { body } = await coordinator.api.get(
    `/api/conferences/${conference.id}/projector-link`,
  );
  pagePath = new URL(body.url).pathname;
});

it('shows the current code without sign-in', async () => {
  server.clock.advanceBy(5 * MINUTE_MS);
  const { payload } = await getCode(coordinator, conference);

  const { body } = await server.anonymous.get(pagePath);

  expect(body).toContain(
    await QRCode.toString(payload, { type: 'svg', errorCorrectionLevel: 'L' }),
  );
});

it('reloads when the code rotates', async () => {
  server.clock.advanceBy(45 * SECOND_MS);

  expect(String((await server.anonymous.get(pagePath)).headers.refresh)).toBe(
    '15',
  );
});

it('escapes the title', async () => {
  expect((await server.anonymous.get(pagePath)).body).toContain(
    '<h1>M&amp;M &lt;review&gt;</h1>',
  );
});

it('keeps reloading without a code until scanning opens', async () => {
  server.clock.advanceBy(-30 * MINUTE_MS - SECOND_MS);

  const { body, headers } = await server.anonymous.get(pagePath);

  expect(body).not.toContain(CODE_LABEL);
  expect(String(headers.refresh)).toBe('1');
});

it('shows no code after the end', async () => {
  server.clock.advanceBy(HOUR_MS + SECOND_MS);

  const { status, body } = await server.anonymous.get(pagePath);

  expect(status).toBe(410);
  expect(body).not.toContain(CODE_LABEL);
});

it('is a 404 once the conference is deleted', async () => {
  await coordinator.api.delete(`/api/conferences/${conference.id}`);

  expect((await server.anonymous.get(pagePath)).status).toBe(404);
});

it('opens no other conference', async () => {
  const { id } = await createConference(coordinator);

  expect(
    (await server.anonymous.get(pagePath.replace(conference.id, id))).status,
  ).toBe(404);
});
