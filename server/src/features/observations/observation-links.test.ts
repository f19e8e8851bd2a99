import { beforeEach, describe, expect, it } from 'vitest';
import { NOW } from '../../../test/fake-clock';
import {
  ESCAPED_MARKUP,
  MARKUP,
  setUpObservationFixture,
} from '../../../test/observations';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
const fixture = setUpObservationFixture(server);
let observation;
let path;

async function createLink(postObservation) {
  observation = (await postObservation()).body;
  path = await fixture.receiveLinkPath();
}

function expectPage(response, status, text) {
  expect(response).toMatchObject({
    status,
    headers: { 'content-type': 'text/html; charset=utf-8' },
    body: expect.stringContaining(text),
  });
}

describe.each([
  ['request', 'complete', () => fixture.postRequest()],
  ['receipt', 'dispute', () => fixture.postOnDevice()],
])('the link in a %s', (_name, action, postObservation) => {
  beforeEach(() => createLink(postObservation));

  it('changes nothing when it is opened', async () => {
    await server.anonymous.sendRequest('HEAD', path);

    expectPage(
      await server.anonymous.get(path),
      200,
      'Observation of Maya Okafor',
    );
    expect(await fixture.listObservations()).toEqual([observation]);
  });

  it('acts once, as the supervisor, for HEAD, GET, GET, POST, POST', async () => {
    const responses = [
      await server.anonymous.sendRequest('HEAD', path),
      await server.anonymous.get(path),
      await server.anonymous.get(path),
      await fixture.postForm(path, { level: 2 }),
      await fixture.postForm(path, { level: 4 }),
    ];

    expect(responses.map(({ status }) => status)).toEqual([
      200, 200, 200, 200, 409,
    ]);
    expect(await server.listAuditEvents(observation.id)).toMatchObject([
      { action: 'observation.create' },
      { action: `observation.${action}`, actorId: fixture.supervisor.id },
    ]);
  });

  it('does nothing when it is altered', async () => {
    const alteredPath = path.slice(0, -1) + (path.endsWith('0') ? '1' : '0');

    expectPage(
      await fixture.postForm(alteredPath, { level: 2 }),
      404,
      'This link is not valid',
    );
    expect(await fixture.listObservations()).toEqual([observation]);
  });

  it('does nothing when it is 15 days old', async () => {
    await fixture.advanceDays(15);

    expectPage(await server.anonymous.get(path), 410, 'This link has expired');
    expectPage(
      await fixture.postForm(path, { level: 2 }),
      410,
      'This link has expired',
    );
    expect(await fixture.listObservations()).toEqual([observation]);
  });

  it('is invalid once the supervisor is deactivated', async () => {
    await server.deactivateUser(fixture.supervisor);

    expectPage(await server.anonymous.get(path), 404, 'This link is not valid');
  });

  it('is in no API response, audit event or log line', async () => {
    const signature = path.split('_')[1];
    const coordinator = await server.createUser('coordinator');
    await server.anonymous.get(path);

    const output = [
      observation,
      await fixture.listObservations(fixture.resident),
      await fixture.listObservations(fixture.supervisor),
      await fixture.listObservations(coordinator),
      await fixture.listProgress(),
      await server.listAuditEvents(observation.id),
      server.logLines,
    ];

    expect(signature).toHaveLength(40);
    expect(JSON.stringify(output)).not.toContain(signature);
  });
});

describe('the rating page', () => {
  beforeEach(() => createLink(() => fixture.postRequest()));

  it('records the level and the comment', async () => {
    const response = await fixture.postForm(path, {
      level: 3,
      comment: 'Calm\r\nand clear',
    });

    expectPage(response, 200, 'Thank you');
    expect(await fixture.listObservations()).toMatchObject([
      { status: 'completed', level: 3, comment: 'Calm\nand clear' },
    ]);
  });

  it.each(['', '0', '5', '1.5', 'two'])(
    'keeps the comment when the level is "%s"',
    async level => {
      const response = await fixture.postForm(path, { level, comment: 'Calm' });

      expectPage(response, 400, 'Choose a level.');
      expect(response.body).toContain('>Calm</textarea>');
    },
  );

  it('keeps the level when the comment is too long', async () => {
    const response = await fixture.postForm(path, {
      level: 2,
      comment: 'a'.repeat(2001),
    });

    expectPage(response, 400, 'Use at most 2000 characters.');
    expect(response.body).toContain('value="2" required checked');
  });

  it.each([[undefined], [[1]], [{ level: { value: 2 } }]])(
    'shows the form again for the body %j',
    async body => {
      expectPage(
        await server.anonymous.post(path, body),
        400,
        'Choose a level.',
      );
    },
  );

  it('does not show the rating once the request is completed in the app', async () => {
    await fixture.postCompletion(observation, { level: 2, comment: 'Calm' });

    const response = await server.anonymous.get(path);

    expectPage(response, 409, 'Already completed');
    expect(response.body).not.toContain('Calm');
  });

  it('lets one of two concurrent completions succeed', async () => {
    const responses = await Promise.all([
      fixture.postForm(path, { level: 1 }),
      fixture.postCompletion(observation, { level: 4 }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

it('marks a disputed observation and leaves it out of progress', async () => {
  await createLink(() => fixture.postOnDevice());

  expectPage(await fixture.postForm(path), 200, 'Dispute recorded');

  expect(await fixture.listObservations()).toMatchObject([{ disputedAt: NOW }]);
  expect(await fixture.listProgress()).toEqual([]);
});

describe('markup stays text', () => {
  it('in the typed name and the comment of a receipt', async () => {
    await createLink(() =>
      fixture.postOnDevice({ supervisorName: MARKUP, comment: MARKUP }),
    );

    const { body } = await server.anonymous.get(path);

    expect(body).toContain(ESCAPED_MARKUP);
    expect(body).not.toContain('<script>');
  });

  it('in a comment that is shown again', async () => {
    await createLink(() => fixture.postRequest());

    const { body } = await fixture.postForm(path, { comment: MARKUP });

    expect(body).toContain(`>${ESCAPED_MARKUP}</textarea>`);
  });

  describe('in the name of the trainee', () => {
    beforeEach(async () => {
      fixture.resident = await server.createUser('gme', { fullName: MARKUP });
      await createLink(() => fixture.postRequest());
    });

    it('in the mail', async () => {
      const [mail] = await server.receiveMail(fixture.supervisor);

      expect(mail.text).toContain(MARKUP);
      expect(mail.html).toBeUndefined();
    });

    it('on the form and on the page after it', async () => {
      const pages = [
        await server.anonymous.get(path),
        await fixture.postForm(path, { level: 2 }),
      ];

      for (const { body } of pages) {
        expect(body).toContain(ESCAPED_MARKUP);
        expect(body).not.toContain('<script>');
      }
    });
  });
});
