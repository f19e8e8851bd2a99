import { expect, it } from 'vitest';
import { matchesSearch } from './search';

it.each([
  ['Thanh Nguyễn', 'nguyen thanh', true],
  ['Łukasz Kowalski', 'lukasz', true],
  ['Connor O’Neill', "o'neill", true],
  ['Thanh Nguyễn', 'thanh kowalski', false],
])('matchesSearch(%s, %s) is %s', (text, query, expected) => {
  expect(matchesSearch(text, query)).toBe(expected);
});
