import type { DutyRule } from './schemas';

export const WINDOW_DAYS = 28;
export const WINDOW_WEEKS = 4;

/** In days per window for day_off_1_in_7, and in hours for the other rules. */
export const DUTY_LIMITS: Record<DutyRule, number> = {
  weekly_80: 80,
  continuous_24_4: 28,
  day_off_1_in_7: 4,
  rest_8: 8,
};
