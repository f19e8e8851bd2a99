import {
  formatHours,
  HOUR_TYPES,
  measureHours,
  type Catalog,
} from '@wardtally/domain';
import type { ReactElement } from 'react';
import type { ShiftForm } from '../../hooks/schedules/useShiftForm';
import { listLocationOptions } from '../../services/catalog';
import {
  changeShiftTimes,
  formatTimeZone,
  toWallInterval,
} from '../../services/schedules/shiftFields';
import { HOUR_TYPE_LABELS } from '../../types/hours';
import ChipGroup from '../ChipGroup';
import DateTimeField from '../DateTimeField';
import Field from '../Field';
import Grid from '../Grid';
import SelectField from '../SelectField';

const END_DAY_OPTIONS = ['Same day', 'Next day', 'In 2 days'].map(
  (label, value) => ({ value, label }),
);
const TYPE_OPTIONS = HOUR_TYPES.map(value => ({
  value,
  label: HOUR_TYPE_LABELS[value],
}));

interface ShiftFormFieldsProps {
  form: ShiftForm;
  catalog: Catalog;
  timeZone: string;
}

export default function ShiftFormFields({
  form: { values, errors, changeValues },
  catalog,
  timeZone,
}: ShiftFormFieldsProps): ReactElement {
  const duration = formatHours(measureHours(toWallInterval(values)));
  return (
    <>
      <SelectField
        label="Location"
        options={listLocationOptions(catalog, values.locationId)}
        value={values.locationId}
        error={errors.location}
        onChange={locationId => changeValues({ locationId })}
      />
      <DateTimeField
        label={values.repeat ? 'First date' : 'Date'}
        mode="date"
        value={values.date}
        onChange={date => changeValues({ date })}
      />
      <Grid>
        <DateTimeField
          label="Start"
          mode="time"
          value={values.startTime}
          onChange={startTime =>
            changeValues(changeShiftTimes(values, { startTime }))
          }
        />
        <DateTimeField
          label="End"
          mode="time"
          value={values.endTime}
          onChange={endTime =>
            changeValues(changeShiftTimes(values, { endTime }))
          }
        />
      </Grid>
      <Field
        label="Ends"
        hint={`${duration} · ${formatTimeZone(timeZone)}`}
        error={errors.duration}
      >
        <ChipGroup
          label="Ends"
          options={END_DAY_OPTIONS}
          value={values.endDayOffset}
          onChange={endDayOffset => changeValues({ endDayOffset })}
        />
      </Field>
      <Field label="Type">
        <ChipGroup
          label="Type"
          options={TYPE_OPTIONS}
          value={values.type}
          onChange={type => changeValues({ type })}
        />
      </Field>
    </>
  );
}
