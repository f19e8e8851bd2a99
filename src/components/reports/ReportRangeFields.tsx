import {
  countDaysBetween,
  getTrailingRange,
  type DateRange,
} from '@wardtally/domain';
import type { ReactElement } from 'react';
import { formatFullDate } from '../../services/format';
import { REPORT_PERIOD_OPTIONS } from '../../services/reports/reportPeriods';
import ChipGroup from '../ChipGroup';
import DateTimeField from '../DateTimeField';
import Field from '../Field';

export interface ReportRangeFieldsProps {
  today: string;
  range: DateRange;
  error: string | undefined;
  onChange(range: DateRange): void;
}

export default function ReportRangeFields({
  today,
  range,
  error,
  onChange,
}: ReportRangeFieldsProps): ReactElement {
  const dayCount = countDaysBetween(range.from, range.to) + 1;
  return (
    <>
      <Field label="Period">
        <ChipGroup
          label="Period"
          options={REPORT_PERIOD_OPTIONS}
          value={range.to === today ? dayCount : undefined}
          onChange={value => onChange(getTrailingRange(today, value))}
        />
      </Field>
      <DateTimeField
        label="First day"
        mode="date"
        value={range.from}
        formatDate={formatFullDate}
        maxDate={today}
        onChange={from => onChange({ ...range, from })}
      />
      <DateTimeField
        label="Last day"
        mode="date"
        value={range.to}
        formatDate={formatFullDate}
        error={error}
        onChange={to => onChange({ ...range, to })}
      />
    </>
  );
}
