import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { buildEntryBody, postEntry } from '../../test/hour-entries';
import { setUpTestServer } from '../../test/test-server';
import { toApiError } from './error.filter';

const server = setUpTestServer();
const JSON_HEADERS = { 'content-type': 'application/json' };

it.each([
  ['an unknown route', 404, 'GET', '/api/unknown', undefined],
  ['a malformed URL', 400, 'GET', '/api/%E0%A4%A', undefined],
  ['malformed JSON', 400, 'POST', '/api/auth/passcodes', '{"email":'],
  ['a wrong field type', 400, 'POST', '/api/auth/passcodes', '{"email":5}'],
  [
    'deep nesting',
    400,
    'POST',
    '/api/auth/passcodes',
    '['.repeat(50_000) + ']'.repeat(50_000),
  ],
  [
    'a body over 1 MB',
    413,
    'POST',
    '/api/auth/passcodes',
    `"${'a'.repeat(1_100_000)}"`,
  ],
])(
  'answers %s with a %i in the common shape',
  async (_name, status, method, url, body) => {
    const response = await server.anonymous.sendRequest(
      method,
      url,
      body,
      JSON_HEADERS,
    );

    expect(response.status).toBe(status);
    expect(response.body).toEqual({
      code: expect.any(String),
      message: expect.any(String),
    });
  },
);

it.each([
  ['Time-Zone', 'Mars/Olympus'],
  ['Queued-Seconds', '-5'],
  ['Queued-Seconds', 'soon'],
])('names the invalid header %s: %s', async (header, value) => {
  const resident = await server.createUser('gme');

  const response = await postEntry(resident, {}, { [header]: value });

  expect(response.status).toBe(400);
  expect(response.body.message).toContain(header.toLowerCase());
});

it('classifies a connection lost mid-transaction as a 503 and recovers', async () => {
  const error = await server.database
    .runTransaction(transaction =>
      sql`select pg_terminate_backend(pg_backend_pid())`.execute(transaction),
    )
    .catch(caught => caught);

  expect(toApiError(error).status).toBe(503);
  expect((await server.anonymous.get('/api/health')).status).toBe(200);
});

it('keeps personal data and tokens out of the log', async () => {
  const resident = await server.createUser('gme', { fullName: 'Maya Okafor' });
  const entry = buildEntryBody(resident);
  await resident.api.post('/api/hour-entries', entry);
  await resident.api.post(`/api/hour-entries/${entry.id}/approve`, {
    version: 1,
  });
  server.mailbox.isAvailable = false;
  await server.anonymous.post('/api/auth/passcodes', { email: resident.email });

  const log = server.logLines.join('');
  expect(log).toContain('/api/hour-entries/:id/approve');
  expect(log).toContain('MailUnavailableError');
  for (const value of [
    resident.email,
    'Okafor',
    resident.accessToken,
    entry.id,
  ]) {
    expect(log).not.toContain(value);
  }
});

it('answers a mangled link in a browser with a page', async () => {
  const { body } = await server.anonymous.get(`/observe/${'a'.repeat(200)}`, {
    accept: 'text/html',
  });

  expect(body).toContain('<h1>This link is not valid</h1>');
});
