import { parseFieldText } from '../../src/services/procedures/logDraft';

const NUMBER_FIELD = {
  key: 'volume',
  label: 'Volume',
  type: 'number',
  required: true,
  options: [],
};

it.each([
  ['0', 0],
  [' 1200 ', 1200],
  ['1.', 1],
  ['.5', 0.5],
  ['2,5', 2.5],
  ['0,125', 0.125],
  ['-3', -3],
])('parses %j as the number %d', (text, expected) => {
  expect(parseFieldText(NUMBER_FIELD, text)).toEqual({ answer: expected });
});

it.each(['1,200', '1e3', '0x10', '1.2.3', '-', 'two'])(
  'refuses %j as a number',
  text => {
    expect(parseFieldText(NUMBER_FIELD, text)).toEqual({
      error: expect.stringContaining('Enter a number'),
    });
  },
);

it('does not parse blank text as 0', () => {
  expect(parseFieldText(NUMBER_FIELD, '  ')).toEqual({});
});
