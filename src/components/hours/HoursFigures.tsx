import {
  DUTY_LIMITS,
  formatCount,
  formatHours,
  WINDOW_DAYS,
  type WindowTotals,
} from '@wardtally/domain';
import { memo, type ReactElement } from 'react';
import FigureCard from '../FigureCard';
import Grid from '../Grid';

interface HoursFiguresProps extends WindowTotals {
  /** Until then the cards hold their space, so that no tile moves under a tap. */
  isLoaded: boolean;
}

function HoursFigures({
  meanWeeklyHours,
  daysOff,
  isLoaded,
}: HoursFiguresProps): ReactElement {
  return (
    <Grid>
      <FigureCard
        icon="clock-outline"
        tone={meanWeeklyHours > DUTY_LIMITS.weekly_80 ? 'problem' : 'brand'}
        figure={isLoaded ? formatHours(meanWeeklyHours) : '–'}
        caption={`a week, limit ${DUTY_LIMITS.weekly_80}`}
      />
      <FigureCard
        icon="weather-sunny"
        tone={daysOff < DUTY_LIMITS.day_off_1_in_7 ? 'problem' : 'done'}
        figure={isLoaded ? formatCount(daysOff, 'day') : '–'}
        caption={`off in the last ${WINDOW_DAYS}`}
      />
    </Grid>
  );
}

export default memo(HoursFigures);
