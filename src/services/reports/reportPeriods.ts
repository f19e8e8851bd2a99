import { DEFAULT_REPORT_DAYS, WINDOW_DAYS } from '@wardtally/domain';
import type { SelectOption } from '../../types/display';

/** Each value is the length in days of a period that ends today. */
export const REPORT_PERIOD_OPTIONS: SelectOption<number>[] = [
  { value: WINDOW_DAYS, label: '4 weeks' },
  { value: DEFAULT_REPORT_DAYS, label: '26 weeks' },
  { value: 2 * DEFAULT_REPORT_DAYS, label: '52 weeks' },
];
