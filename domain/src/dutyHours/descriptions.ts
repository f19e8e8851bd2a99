import { formatCount, formatHours } from '../common';
import type { DutyRule, Violation } from './schemas';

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
