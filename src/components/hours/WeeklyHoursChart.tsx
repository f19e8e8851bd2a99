import {
  DUTY_LIMITS,
  formatHours,
  formatMonthDay,
  type WeeklyHours,
} from '@wardtally/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import AppText from '../AppText';
import Column from '../Column';
import Row from '../Row';

const LIMIT = DUTY_LIMITS.weekly_80;
const PLOT_HEIGHT = 140;
// With more bars, their values no longer fit on a small phone.
const MAX_LABELED_BARS = 8;

/** One bar per week, with the 80-hour limit as a line. `weeks` is not empty. */
export default function WeeklyHoursChart({
  weeks,
}: {
  weeks: readonly WeeklyHours[];
}): ReactElement {
  const maxHours = Math.max(LIMIT * 1.1, ...weeks.map(week => week.hours));
  const toHeight = (hours: number): number => (hours / maxHours) * PLOT_HEIGHT;
  const description = weeks
    .map(week => `${formatHours(week.hours)} to ${formatMonthDay(week.to)}`)
    .join(', ');

  return (
    <Column
      gap="xs"
      accessible
      role="img"
      aria-label={`Hours by week: ${description}`}
    >
      <View style={styles.plot}>
        {weeks.map(({ to, hours }) => (
          <View key={to} style={styles.slot}>
            <View
              style={[
                styles.bar,
                hours > LIMIT && styles.barOverLimit,
                { height: toHeight(hours) },
              ]}
            />
          </View>
        ))}
        <View style={[styles.limitLine, { bottom: toHeight(LIMIT) }]} />
      </View>
      {weeks.length <= MAX_LABELED_BARS && (
        <View style={styles.values}>
          {weeks.map(({ to, hours }) => (
            <AppText
              key={to}
              variant="badge"
              isCentered
              maxFontSizeMultiplier={1.2}
              style={styles.slot}
            >
              {Math.round(hours)}
            </AppText>
          ))}
        </View>
      )}
      <Row isSpread>
        <AppText variant="caption">{formatMonthDay(weeks[0].from)}</AppText>
        <AppText
          variant="caption"
          color={colors.danger}
        >{`— ${LIMIT} h limit`}</AppText>
        <AppText variant="caption">
          {formatMonthDay(weeks[weeks.length - 1].to)}
        </AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: {
    height: PLOT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderBottomWidth: 1,
    borderBottomColor: colors.fieldBorder,
  },
  values: { flexDirection: 'row' },
  slot: { flex: 1, alignItems: 'center' },
  bar: {
    width: '66%',
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
    backgroundColor: colors.brand,
  },
  barOverLimit: { backgroundColor: colors.warning },
  limitLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.danger,
  },
});
