import { moveRecentFirst } from '../../src/services/recentOptions';

const OPTIONS = [...'abcdefg'].map(value => ({ value, label: value }));

function getOrder(usedValues) {
  return moveRecentFirst(OPTIONS, usedValues)
    .map(option => option.value)
    .join('');
}

it('lists each used option once, most recent first', () => {
  expect(getOrder(['d', 'b', 'd'])).toBe('dbacefg');
});

it('moves at most five options', () => {
  expect(getOrder([...'gfedcb'])).toBe('gfedcab');
});

it('ignores a used value that is no longer an option', () => {
  expect(getOrder(['z', null, 'c'])).toBe('cabdefg');
});

it('puts "Recent" before the description', () => {
  const options = [{ value: 'a', label: 'Handover', description: 'EPA 8' }];

  expect(moveRecentFirst(options, ['a'])[0].description).toBe('Recent · EPA 8');
});
