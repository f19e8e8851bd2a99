import {
  DUTY_LIMITS,
  explainViolation,
  findUpcomingViolations,
  formatHours,
  getHoursLeft,
  getWindowTotals,
  isCounted,
  listWeeklyHours,
} from '@wardtally/domain';
import type { ReactElement } from 'react';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import FigureCard from '../../components/FigureCard';
import WeeklyHoursChart from '../../components/hours/WeeklyHoursChart';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Section from '../../components/Section';
import { colors } from '../../config/theme';
import { useHours } from '../../hooks/hours/useHours';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatShortDate } from '../../services/format';
import { CACHED_WEEK_COUNT } from '../../services/hours/hourQueries';

export default function OutlookScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { entries, today, loadState } = useHours();
  const hoursLeft = getHoursLeft(getWindowTotals(entries, today));
  const upcomingViolations = findUpcomingViolations(entries, today);

  return (
    <Screen title="Looking ahead">
      <ScrollBody loadState={loadState}>
        {!entries.some(isCounted) && (
          <Notice
            tone="planned"
            message="You have no recent hours. These figures count what you log under Hours."
          />
        )}
        <FigureCard
          icon="timer-sand"
          tone={hoursLeft > 0 ? 'brand' : 'problem'}
          figure={`${formatHours(hoursLeft)} left`}
          caption={`until your four-week average passes ${DUTY_LIMITS.weekly_80} h a week`}
        />
        <Section title="Coming shifts">
          {upcomingViolations.map(violation => (
            <Notice
              key={`${violation.rule}:${violation.entryIds[0]}`}
              tone="pending"
              message={`As scheduled, a rule would be broken by ${formatShortDate(violation.periodEnd)}. ${explainViolation(violation)} Your coordinator can change the schedule.`}
            />
          ))}
          {upcomingViolations.length === 0 && (
            <Notice
              tone="done"
              message="No shift scheduled for today or the next two days would break a rule."
            />
          )}
        </Section>
        <Section title="Hours by week">
          <Card>
            <WeeklyHoursChart
              weeks={listWeeklyHours(entries, today, CACHED_WEEK_COUNT)}
            />
            <AppText variant="caption">
              The limit applies to the average of four weeks, so a single week
              may be above it.
            </AppText>
          </Card>
        </Section>
        <Card onPress={() => navigation.navigate('Leave')}>
          <ListRow
            icon="beach"
            title="Leave"
            subtitle="Mark vacation and other leave"
          >
            <Icon name="chevron-right" color={colors.muted} />
          </ListRow>
        </Card>
      </ScrollBody>
    </Screen>
  );
}
