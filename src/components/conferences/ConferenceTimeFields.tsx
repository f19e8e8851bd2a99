import type { TimeInterval } from '@wardtally/domain';
import type { ReactElement } from 'react';
import {
  changeEnd,
  changeStart,
} from '../../services/conferences/conferenceTimes';
import { toDeviceLocal } from '../../services/deviceTime';
import DateTimeField from '../DateTimeField';
import Grid from '../Grid';

interface ConferenceTimeFieldsProps {
  interval: TimeInterval;
  endError?: string;
  onChange(interval: TimeInterval): void;
}

export default function ConferenceTimeFields({
  interval,
  endError,
  onChange,
}: ConferenceTimeFieldsProps): ReactElement {
  const start = toDeviceLocal(interval.start);
  const end = toDeviceLocal(interval.end);
  return (
    <>
      <DateTimeField
        label="Date"
        mode="date"
        value={start.date}
        onChange={date => onChange(changeStart(interval, { date }))}
      />
      <Grid>
        <DateTimeField
          label="Start"
          mode="time"
          value={start.time}
          onChange={time => onChange(changeStart(interval, { time }))}
        />
        <DateTimeField
          label="End"
          mode="time"
          value={end.time}
          error={endError}
          onChange={time => onChange(changeEnd(interval, { time }))}
        />
      </Grid>
      <DateTimeField
        label="End date"
        mode="date"
        value={end.date}
        minDate={start.date}
        onChange={date => onChange(changeEnd(interval, { date }))}
      />
    </>
  );
}
