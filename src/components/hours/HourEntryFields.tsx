import {
  formatHours,
  getEditableRange,
  HOUR_TYPES,
  measureHours,
  type Catalog,
  type HourFields,
} from '@wardtally/domain';
import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { colors } from '../../config/theme';
import { listLocationOptions } from '../../services/catalog';
import {
  changeDate,
  changeEndDay,
  changeEndTime,
  changeStartTime,
  getWallTimes,
} from '../../services/hours/entryTimes';
import { HOUR_TYPE_LABELS } from '../../types/hours';
import AppText from '../AppText';
import ChipGroup from '../ChipGroup';
import Column from '../Column';
import DateTimeField from '../DateTimeField';
import Field from '../Field';
import Grid from '../Grid';
import Row from '../Row';
import SelectField from '../SelectField';

const TYPE_OPTIONS = HOUR_TYPES.map(value => ({
  value,
  label: HOUR_TYPE_LABELS[value],
}));
const END_DAY_OPTIONS = [
  { value: 0, label: 'Ends same day' },
  { value: 1, label: 'Next day' },
  { value: 2, label: 'In 2 days' },
];
// Only from this start time can a 28-hour entry end two dates later.
const LATE_START_TIME = '20:00';

interface HourEntryFieldsProps {
  fields: HourFields;
  today: string;
  catalog: Catalog;
  durationError?: string;
  locationError?: string;
  onChange(fields: HourFields): void;
}

function HourEntryFields({
  fields,
  today,
  catalog,
  durationError,
  locationError,
  onChange,
}: HourEntryFieldsProps): ReactElement {
  const { startTime, endTime, endDayOffset } = getWallTimes(fields);
  const editableRange = getEditableRange(today);
  const maxEndDayOffset = Math.max(
    endDayOffset,
    startTime >= LATE_START_TIME ? 2 : 1,
  );

  return (
    <>
      <DateTimeField
        label="Date"
        mode="date"
        value={fields.date}
        minDate={editableRange.from}
        maxDate={editableRange.to}
        onChange={date => onChange(changeDate(fields, date))}
      />
      <Column gap="sm">
        <Grid>
          <DateTimeField
            label="Start"
            mode="time"
            value={startTime}
            onChange={time => onChange(changeStartTime(fields, time))}
          />
          <DateTimeField
            label="End"
            mode="time"
            value={endTime}
            onChange={time => onChange(changeEndTime(fields, time))}
          />
        </Grid>
        <Row isSpread isWrapping>
          <ChipGroup
            label="End day"
            options={END_DAY_OPTIONS.filter(
              option => option.value <= maxEndDayOffset,
            )}
            value={endDayOffset}
            onChange={offset => onChange(changeEndDay(fields, offset))}
          />
          {measureHours(fields) > 0 && (
            <AppText variant="rowTitle">
              {formatHours(measureHours(fields))}
            </AppText>
          )}
        </Row>
        {durationError ? (
          <AppText
            variant="caption"
            color={colors.danger}
            role="alert"
            aria-live="polite"
          >
            {durationError}
          </AppText>
        ) : null}
      </Column>
      <SelectField
        label="Location"
        options={listLocationOptions(catalog, fields.locationId)}
        value={fields.locationId}
        error={locationError}
        onChange={locationId => onChange({ ...fields, locationId })}
      />
      <Field
        label="Type"
        hint={
          fields.type === 'at_home_call'
            ? 'Log all the time you worked during the call, from home too.'
            : undefined
        }
      >
        <ChipGroup
          label="Type"
          options={TYPE_OPTIONS}
          value={fields.type}
          onChange={type => onChange({ ...fields, type })}
        />
      </Field>
    </>
  );
}

export default memo(HourEntryFields, isDeepEqual);
