import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createDevConfig } from '../../../dev/server/devConfig';
import { SignedLinksService } from './signed-links.service';

const links = new SignedLinksService(
  createDevConfig({ PUBLIC_URL: 'https://wardtally.example.org/' }),
);
const recordId = randomUUID();
const url = links.createUrl('observe', recordId);
const token = url.split('/').at(-1);

it('creates the URL under PUBLIC_URL and the route', () => {
  expect(url).toBe(`https://wardtally.example.org/observe/${token}`);
});

it('reads the record id from its own token', () => {
  expect(links.readRecordId('observe', token)).toBe(recordId);
});

it('rejects the token on another route', () => {
  expect(links.readRecordId('dispute', token)).toBeUndefined();
});

it('rejects a token signed with another APP_SECRET', () => {
  const otherLinks = new SignedLinksService(
    createDevConfig({ APP_SECRET: 'x'.repeat(32) }),
  );

  expect(otherLinks.readRecordId('observe', token)).toBeUndefined();
});

it('rejects a change to any one character', () => {
  const alteredTokens = [...token].map((character, index) =>
    [...token].with(index, character === '0' ? '1' : '0').join(''),
  );

  expect(
    alteredTokens.filter(altered => links.readRecordId('observe', altered)),
  ).toEqual([]);
});

it.each([
  ['empty', ''],
  ['unsigned', recordId],
  ['truncated', token.slice(0, -1)],
  ['extended', `${token}0`],
  ['non-ASCII', `${token.slice(0, -1)}é`],
])('rejects a token that is %s', (_name, malformedToken) => {
  expect(links.readRecordId('observe', malformedToken)).toBeUndefined();
});
