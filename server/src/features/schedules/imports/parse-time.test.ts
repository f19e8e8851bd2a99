import { expect, it } from 'vitest';
import { formatMinutes, parseTime } from './parse-time';

it.each([
  ['7a', '07:00'],
  ['7P', '19:00'],
  ['7 p.m.', '19:00'],
  ['12a', '00:00'],
  ['12:30 AM', '00:30'],
  ['12p', '12:00'],
  ['Noon', '12:00'],
  ['07.30', '07:30'],
  ['30', '00:30'],
  ['2400', '24:00'],
])('reads %s as %s', (text, expectedTime) => {
  expect(formatMinutes(parseTime(text))).toBe(expectedTime);
});

it.each([
  '7',
  '15',
  '7.5',
  '0.25',
  '13 PM',
  '7:60',
  '24:30',
  '07:00 PST',
  '7-19',
  'off',
])('does not guess at %s', text => {
  expect(parseTime(text)).toBeUndefined();
});
