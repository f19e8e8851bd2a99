import { formatCount, formatHours, formatNumber } from '../common';
import type { Caution, CautionRule, DutyRule, Violation } from './schemas';

export const DUTY_RULE_LABELS: Record<DutyRule, string> = {
  weekly_80: '80 hours a week',
  continuous_24_4: '24 + 4 hours of continuous duty',
  day_off_1_in_7: 'One day off in seven',
  rest_8: '8 hours of rest',
};

/** Formats a measured value or a limit in the unit of `rule`. */
export function formatRuleValue(rule: DutyRule, value: number): string {
  return rule === 'day_off_1_in_7'
    ? formatCount(value, 'day')
    : formatHours(value);
}

export function explainViolation({
  rule,
  measured,
  limit,
}: Pick<Violation, 'rule' | 'measured' | 'limit'>): string {
  const value = formatRuleValue(rule, measured);
  switch (rule) {
    case 'weekly_80':
      return `Work averages ${value} a week over four weeks; the limit is ${limit}.`;
    case 'continuous_24_4':
      return `One shift runs for ${value}; the limit is ${limit}.`;
    case 'day_off_1_in_7':
      return `Four weeks include ${value} off; the minimum is ${limit}.`;
    case 'rest_8':
      return `Two shifts have ${value} of rest between them; the minimum is ${limit}.`;
  }
}

export const CAUTION_LABELS: Record<CautionRule, string> = {
  full_days_off: 'Full days off',
  rest_14_after_24: '14 hours off after call',
  long_shift_count: 'Frequent 24-hour shifts',
  weekly_80_without_leave: '80 hours a week, without leave',
  day_off_without_leave: 'One day off in seven, without leave',
};

export function explainCaution({
  rule,
  measured,
  limit,
}: Pick<Caution, 'rule' | 'measured' | 'limit'>): string {
  switch (rule) {
    case 'full_days_off':
      return `Four weeks include ${formatCount(measured, 'full day')} off of 24 hours; the minimum is ${limit}.`;
    case 'rest_14_after_24':
      return `A shift of 24 hours or more is followed by ${formatHours(measured)} off; the minimum is ${limit}.`;
    case 'long_shift_count':
      return `Four weeks include ${measured} shifts of 24 hours or more; the limit is ${limit}.`;
    case 'weekly_80_without_leave':
      return `Without leave, work averages ${formatHours(measured)} a week; the limit is ${limit}.`;
    case 'day_off_without_leave':
      return `Without leave, days off come to ${formatNumber(measured)} in four weeks; the minimum is ${limit}.`;
  }
}
