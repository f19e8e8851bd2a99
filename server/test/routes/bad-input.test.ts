import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { setUpTestServer } from '../test-server';
import { ProgramFixture } from './program-fixture';
import { ROUTE_TABLE } from './route-table';
import { listOperations, sendExample } from './send-example';

const server = setUpTestServer();

const WRONG_TYPES = [undefined, null, true, [], {}, [null], { constructor: 1 }];
const BAD_NUMBERS = [-1, 0, 0.5, 2 ** 31, 1e308];
const BAD_TEXT = [
  '',
  'a\0b',
  'a\uD800b',
  '%_\\\'"',
  '__proto__',
  'a'.repeat(20_000),
];
const BAD_TIMES = [
  '0000-01-01',
  '1900-01-01',
  '2199-12-31',
  '2027-02-30',
  '1900-01-01T00:00:00Z',
  '2027-01-08T12:00:00+23:59',
  '2027-01-08T12:00:00.0000001Z',
  '24:00',
];
const BAD_SIZES = [
  Array(20_000).fill(0),
  JSON.parse('['.repeat(500) + ']'.repeat(500)),
];
const BAD_VALUES = [
  ...WRONG_TYPES,
  ...BAD_NUMBERS,
  ...BAD_TEXT,
  ...BAD_TIMES,
  ...BAD_SIZES,
  ...fc
    .sample(fc.json({ stringUnit: 'binary' }), { seed: 9, numRuns: 3 })
    .map(json => JSON.parse(json)),
];

let operations;

beforeAll(() => {
  operations = listOperations(server);
});

function listValuePaths(value, path = []) {
  const children =
    typeof value === 'object' && value ? Object.entries(value) : [];
  return children.flatMap(([key, child]) => [
    [...path, key],
    ...listValuePaths(child, [...path, key]),
  ]);
}

/** Adds the optional inputs that the example omits, so that they are varied too. */
function addOptionalInputs(example, { parameters, requestBody }) {
  const bodySchema = requestBody?.content['application/json']?.schema;
  const variants = bodySchema?.anyOf ?? bodySchema?.oneOf ?? [bodySchema];
  const buildBlanks = names =>
    Object.fromEntries(names.map(name => [name, undefined]));
  const queryNames = parameters
    .filter(parameter => parameter.in === 'query')
    .map(({ name }) => name);
  const bodyNames = variants.flatMap(variant =>
    Object.keys(variant?.properties ?? {}),
  );
  return {
    ...example,
    query: { ...buildBlanks(queryNames), ...example.query },
    ...(bodySchema && { body: { ...buildBlanks(bodyNames), ...example.body } }),
  };
}

function replaceValue(container, [key, ...rest], value) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] =
    rest.length === 0 ? value : replaceValue(container[key], rest, value);
  return copy;
}

function serializeExample({ query, body, ...pathParams }) {
  const isJson = body !== undefined && !(body instanceof FormData);
  return {
    ...pathParams,
    query: Object.entries(query).filter(([, value]) => value !== undefined),
    body: isJson ? JSON.stringify(body) : body,
    headers: isJson ? { 'content-type': 'application/json' } : {},
  };
}

it.each(ROUTE_TABLE.map(entry => [entry.route, entry]))(
  '%s never answers bad input with a server error',
  { timeout: 300_000 },
  async (route, { access, buildExample }) => {
    let fixture = await ProgramFixture.create(server);
    const buildInput = () =>
      addOptionalInputs(buildExample(fixture), operations[route]);
    const paths = listValuePaths(buildInput()).filter(
      path => path.join() !== 'query',
    );

    const failures = [];
    for (const path of paths) {
      for (const value of BAD_VALUES) {
        const clients =
          access === 'public'
            ? [server.anonymous]
            : access.map(role => fixture.users[role].api);
        const request = serializeExample(
          replaceValue(buildInput(), path, value),
        );
        const responses = await Promise.all(
          clients.map(api => sendExample(server, api, route, request)),
        );

        if (responses.some(({ status }) => status >= 500)) {
          failures.push(
            `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 40)}`,
          );
        }
        // An accepted change makes the version stale, which would mask later input.
        if (
          !route.startsWith('GET') &&
          request.id &&
          responses.some(({ status }) => status < 300)
        ) {
          fixture = await ProgramFixture.create(server);
        }
      }
    }

    expect(failures).toEqual([]);
  },
);
