import { expect, it } from 'vitest';
import { parseEmailList } from './emailList';

it.each([
  'ada@example.org, bo@example.org',
  'ada@example.org;bo@example.org;',
  'ada@example.org bo@example.org.',
  '\nada@example.org\r\n,,\r\nbo@example.org\n',
  'Ada Moss <ada@example.org>, Bo Li <bo@example.org>',
  'Moss, Ada, M.D. <ada@example.org>; "Li, Bo" <bo@example.org>',
  "'ada@example.org'; Bo Li [mailto:bo@example.org]",
  'Ada Moss\tada@example.org\tPGY-1\nLi,Bo,bo@example.org',
  'ada@example.org, bo@example.org, ADA@example.org',
])('finds both addresses in %j', text => {
  expect(parseEmailList(text)).toEqual(['ada@example.org', 'bo@example.org']);
});

it('keeps an apostrophe inside an address', () => {
  expect(parseEmailList("o'neill@example.org")).toEqual([
    "o'neill@example.org",
  ]);
});

it.each([
  ['Ada Moss\nbo@example.org', 'Ada Moss'],
  ['ada.example.org, bo@example.org', 'ada.example.org'],
])('returns the entry of %j that has no address', (text, expectedEntry) => {
  expect(parseEmailList(text)).toEqual([expectedEntry, 'bo@example.org']);
});
