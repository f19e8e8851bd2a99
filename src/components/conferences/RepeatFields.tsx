import {
  addDays,
  countWeeklyConferences,
  formatCount,
  getRepeatUntilRange,
} from '@wardtally/domain';
import type { ReactElement } from 'react';
import Checkbox from '../Checkbox';
import DateTimeField from '../DateTimeField';

const DEFAULT_SERIES_DAYS = 28;

interface RepeatFieldsProps {
  startDate: string;
  repeatUntil: string | undefined;
  error?: string;
  onChange(repeatUntil: string | undefined): void;
}

export default function RepeatFields({
  startDate,
  repeatUntil,
  error,
  onChange,
}: RepeatFieldsProps): ReactElement {
  const range = getRepeatUntilRange(startDate);
  return (
    <>
      <Checkbox
        label="Repeat weekly"
        isChecked={repeatUntil !== undefined}
        onChange={isChecked =>
          onChange(
            isChecked ? addDays(startDate, DEFAULT_SERIES_DAYS) : undefined,
          )
        }
      />
      {repeatUntil !== undefined && (
        <DateTimeField
          label="Repeat until"
          mode="date"
          value={repeatUntil}
          minDate={range.from}
          maxDate={range.to}
          hint={`Creates ${formatCount(countWeeklyConferences(startDate, repeatUntil), 'conference')}.`}
          error={error}
          onChange={onChange}
        />
      )}
    </>
  );
}
