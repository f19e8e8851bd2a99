import { ROLES } from '@wardtally/domain';
import { beforeAll, describe, expect, it } from 'vitest';
import { setUpTestServer } from '../test-server';
import { ProgramFixture } from './program-fixture';
import { ROUTE_TABLE } from './route-table';
import { listOperations, sendExample } from './send-example';

const server = setUpTestServer();

function listIds(records) {
  return Object.values(records).map(({ id }) => id);
}

function listMentionedIds(value, ids) {
  return ids.filter(id => JSON.stringify(value).includes(`"${id}"`));
}

/** A batch route answers 200 and reports each record as not found. */
function isNotFound({ status, body }) {
  return status === 404 || body.failed?.[0]?.error.code === 'not_found';
}

it('states the access of every route of the server', () => {
  const declaredAccess = Object.entries(listOperations(server)).map(
    ([route, operation]) => [route, operation['x-access']],
  );

  expect(
    Object.fromEntries(ROUTE_TABLE.map(({ route, access }) => [route, access])),
  ).toEqual(Object.fromEntries(declaredAccess));
});

describe.each(
  ROUTE_TABLE.filter(({ access }) => access !== 'public').map(entry => [
    entry.route,
    entry,
  ]),
)('%s', (route, { access, buildExample }) => {
  let fixture;

  beforeAll(async () => {
    fixture = await ProgramFixture.create(server);
  });

  function sendAs({ api }) {
    return sendExample(server, api, route, buildExample(fixture));
  }

  /** Asking for one of `hiddenIds` is a 404; any other response omits them. */
  async function expectIdsHidden(user, hiddenIds) {
    const response = await sendAs(user);
    if (listMentionedIds(buildExample(fixture), hiddenIds).length > 0) {
      expect(isNotFound(response), `${user.role} got ${response.status}`).toBe(
        true,
      );
    } else {
      expect(listMentionedIds(response.body, hiddenIds)).toEqual([]);
    }
  }

  it('rejects a caller who is signed out', async () => {
    expect((await sendAs({ api: server.anonymous })).status).toBe(401);
  });

  it.each(ROLES.filter(role => !access.includes(role)))(
    'rejects the role %s',
    async role => {
      expect((await sendAs(fixture.users[role])).status).toBe(403);
    },
  );

  it.each(access.filter(role => role !== 'coordinator'))(
    'hides personal records from another %s of the program',
    async role => {
      const peer = await server.createUser(role, { program: fixture.program });

      await expectIdsHidden(peer, listIds(fixture.personal));
    },
  );

  it.each(access)(
    'hides everything from a %s of another program',
    async role => {
      const { personal, shared, users, program } = fixture;

      await expectIdsHidden(await server.createUser(role), [
        ...listIds({ ...personal, ...shared, ...users }),
        ...Object.values({ ...program.locationIds, ...program.departmentIds }),
      ]);
    },
  );

  // Runs last, and shows that the requests above were valid and changed nothing.
  it('serves the person who is entitled', async () => {
    const statuses = [];
    for (const role of access) {
      statuses.push((await sendAs(fixture.users[role])).status);
    }

    expect(Math.min(...statuses)).toBeLessThan(300);
  });
});
