import { okSchema } from '@wardtally/domain';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { HttpClient } from '../../src/services/api/HttpClient';
import { NetworkError } from '../../src/services/errors';

const REPORT = { baseName: 'report', format: 'pdf' };

let httpServer;
let reply;
let authorizedBodies;
let client;

function buildJsonReply(status, body) {
  return {
    status,
    contentType: 'application/json',
    body: JSON.stringify(body),
  };
}

// Every call starts with an expired token, so it is sent twice.
beforeEach(async () => {
  jest.useRealTimers();
  authorizedBodies = [];
  httpServer = createServer(async (request, response) => {
    const body = await text(request);
    response.setHeader('connection', 'close');
    if (request.headers.authorization !== 'Bearer renewed') {
      response.writeHead(401).end();
      return;
    }
    authorizedBodies.push(body);
    response
      .writeHead(reply.status, { 'content-type': reply.contentType })
      .end(reply.body);
  }).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  let accessToken = 'expired';
  client = new HttpClient(`http://127.0.0.1:${httpServer.address().port}`, {
    getAccessToken: async () => accessToken,
    invalidateAccessToken: () => (accessToken = 'renewed'),
  });
});

afterEach(() => new Promise(resolve => httpServer.close(resolve)));

it('uploads the whole file again after a refresh', async () => {
  reply = buildJsonReply(201, { ok: true });
  const file = { name: 'block.csv', content: new Blob(['Trainee,Date']) };

  await client.uploadFile('/uploads', file, okSchema);

  expect(authorizedBodies).toEqual([
    expect.stringMatching(/name="file".*Trainee,Date/s),
  ]);
});

it('downloads bytes that are not text', async () => {
  reply = {
    status: 200,
    contentType: 'application/pdf',
    body: Uint8Array.of(0, 128, 255),
  };

  const { content } = await client.downloadFile('/report', REPORT);

  expect([...new Uint8Array(content)]).toEqual([0, 128, 255]);
});

it('keeps the API’s message when a download is refused', async () => {
  const error = { code: 'not_found', message: 'O’Neill was not found.' };
  reply = buildJsonReply(404, error);

  await expect(client.downloadFile('/report', REPORT)).rejects.toMatchObject(
    error,
  );
});

it.each([200, 403])(
  'treats a portal’s page with status %i as a network error',
  async status => {
    reply = {
      status,
      contentType: 'text/html',
      body: '<html>Guest Wi-Fi</html>',
    };

    await expect(client.downloadFile('/report', REPORT)).rejects.toBeInstanceOf(
      NetworkError,
    );
  },
);
