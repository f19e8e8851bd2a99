import { describe, expect, it } from 'vitest';
import { createTextSchema, dateSchema, instantSchema } from './schemas';

describe('createTextSchema', () => {
  const schema = createTextSchema(20);

  it('trims text and keeps accents and emoji', () => {
    expect(schema.parse(' Nguyễn 🩺 ')).toBe('Nguyễn 🩺');
  });

  it.each([
    ['NUL', 'a\0b'],
    ['an unpaired surrogate', 'a\uD83Eb'],
    ['text over the limit', 'a'.repeat(21)],
  ])('rejects %s', (_name, text) => {
    expect(schema.safeParse(text).success).toBe(false);
  });
});

it.each(['0000-01-01', '2027-02-30', '01/07/2027'])(
  'dateSchema rejects %s',
  date => {
    expect(dateSchema.safeParse(date).success).toBe(false);
  },
);

it('instantSchema rejects a time without an offset', () => {
  expect(instantSchema.safeParse('2027-01-07T07:00:00').success).toBe(false);
});
