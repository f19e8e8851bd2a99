import { addDays, WINDOW_DAYS } from '@wardtally/domain';
import type { ReactElement } from 'react';
import type { ShiftForm } from '../../hooks/schedules/useShiftForm';
import Checkbox from '../Checkbox';
import DateTimeField from '../DateTimeField';
import Field from '../Field';
import WeekdayPicker from './WeekdayPicker';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

export default function RepeatFields({
  form: { values, errors, changeValues },
}: {
  form: ShiftForm;
}): ReactElement {
  const { date, repeat } = values;

  function setRepeating(isRepeating: boolean): void {
    const lastDate = addDays(date, WINDOW_DAYS - 1);
    changeValues({
      repeat: isRepeating
        ? { lastDate, weekdays: MONDAY_TO_FRIDAY }
        : undefined,
    });
  }

  return (
    <>
      <Checkbox
        label="Repeat on chosen weekdays"
        isChecked={repeat !== undefined}
        onChange={setRepeating}
      />
      {repeat && (
        <>
          <Field label="Weekdays" error={errors.weekdays}>
            <WeekdayPicker
              weekdays={repeat.weekdays}
              onChange={weekdays =>
                changeValues({ repeat: { ...repeat, weekdays } })
              }
            />
          </Field>
          <DateTimeField
            label="Last date"
            mode="date"
            value={repeat.lastDate}
            minDate={date}
            error={errors.lastDate}
            onChange={lastDate =>
              changeValues({ repeat: { ...repeat, lastDate } })
            }
          />
        </>
      )}
    </>
  );
}
