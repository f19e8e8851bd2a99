import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@wardtally/domain';
import { beforeEach } from 'vitest';
import { insertStarterEpas } from '../../dev/database/observations';

export const MARKUP = '</textarea><script>alert(1)</script>';
export const ESCAPED_MARKUP =
  '&lt;/textarea&gt;&lt;script&gt;alert(1)&lt;/script&gt;';

/** A resident, a supervisor and the starter EPAs, with the calls between them. */
class ObservationFixture {
  resident;
  supervisor;
  epas;

  constructor(private readonly server) {}

  async reset() {
    const { server } = this;
    this.resident = await server.createUser('gme', { fullName: 'Maya Okafor' });
    this.supervisor = await server.createUser('faculty', {
      fullName: 'Helen Whitaker',
    });
    this.epas = await insertStarterEpas(server.database, server.program.id);
  }

  postRequest(overrides = {}, headers?) {
    const body = {
      id: randomUUID(),
      epaId: this.epas[0].id,
      mode: 'request',
      supervisorId: this.supervisor.id,
      ...overrides,
    };
    return this.resident.api.post('/api/observations', body, headers);
  }

  postOnDevice(overrides = {}, headers?) {
    const rating = {
      supervisorName: 'H. Whitaker',
      level: 3,
      comment: 'Well organized',
      attested: true,
    };
    return this.postRequest(
      { mode: 'on_device', ...rating, ...overrides },
      headers,
    );
  }

  postCompletion({ id }, rating = { level: 2 }, headers?) {
    return this.supervisor.api.post(
      `/api/observations/${id}/complete`,
      rating,
      headers,
    );
  }

  /** Submits a page's form as a browser does, without a session. */
  postForm(path, fields = {}) {
    return this.server.anonymous.post(
      path,
      new URLSearchParams(fields).toString(),
      {
        'content-type': 'application/x-www-form-urlencoded',
      },
    );
  }

  async listObservations(user = this.resident, query = '') {
    return (await user.api.get(`/api/observations${query}`)).body.items;
  }

  async listProgress() {
    return (await this.resident.api.get('/api/observations/progress')).body
      .items;
  }

  /** Returns the path of the link in the supervisor's latest mail. */
  async receiveLinkPath() {
    const messages = await this.server.receiveMail(this.supervisor);
    return new URL(messages.at(-1).text.match(/http\S+/)[0]).pathname;
  }

  async advanceDays(dayCount) {
    this.server.clock.advanceBy(dayCount * DAY_MS);
    await this.server.signIn(this.resident);
    await this.server.signIn(this.supervisor);
  }
}

export function setUpObservationFixture(server) {
  const fixture = new ObservationFixture(server);
  beforeEach(() => fixture.reset());
  return fixture;
}

export function buildQueuedHeaders(dayCount) {
  return { 'queued-seconds': String((dayCount * DAY_MS) / 1000) };
}
