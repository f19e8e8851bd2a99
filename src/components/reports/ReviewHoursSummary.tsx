import { formatHours, WINDOW_DAYS, type ReviewHours } from '@wardtally/domain';
import type { ReactElement } from 'react';
import Card from '../Card';
import HoursFigures from '../hours/HoursFigures';
import WeeklyHoursChart from '../hours/WeeklyHoursChart';
import ListRow from '../ListRow';
import Notice from '../Notice';
import Section from '../Section';

export default function ReviewHoursSummary({
  hours: { meanWeeklyHours, daysOff, totalHours, weeks },
}: {
  hours: ReviewHours;
}): ReactElement {
  return (
    <>
      {meanWeeklyHours > 0 ? (
        <Section title={`Last ${WINDOW_DAYS} days, as logged`}>
          <HoursFigures
            isLoaded
            meanWeeklyHours={meanWeeklyHours}
            daysOff={daysOff}
          />
        </Section>
      ) : (
        <Notice
          tone="problem"
          message={`No hours were logged in the last ${WINDOW_DAYS} days, so compliance cannot be judged.`}
        />
      )}
      {totalHours > 0 && (
        <Card>
          <ListRow
            title="Weekly hours"
            subtitle={`${formatHours(totalHours)} logged in this period`}
          />
          <WeeklyHoursChart weeks={weeks} />
        </Card>
      )}
    </>
  );
}
