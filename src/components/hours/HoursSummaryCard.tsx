import {
  DUTY_LIMITS,
  formatCount,
  formatHours,
  formatNumber,
  getHoursLeft,
  WINDOW_DAYS,
  type WindowTotals,
} from '@wardtally/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../config/theme';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import ProgressBar from '../ProgressBar';
import Row from '../Row';
import StatusPill from '../StatusPill';
import Touchable from '../Touchable';

const WARNING_RATIO = 0.9;

interface HoursSummaryCardProps {
  totals: WindowTotals;
  violationCount: number;
  cautionCount: number;
  onOpenOutlook(): void;
  onOpenViolations(): void;
}

function getBarColor(ratio: number): string {
  if (ratio > 1) {
    return colors.danger;
  }
  return ratio >= WARNING_RATIO ? colors.warning : colors.brand;
}

export default function HoursSummaryCard({
  totals,
  violationCount,
  cautionCount,
  onOpenOutlook,
  onOpenViolations,
}: HoursSummaryCardProps): ReactElement {
  const ratio = totals.meanWeeklyHours / DUTY_LIMITS.weekly_80;
  return (
    <Card testID="hours-summary" style={styles.card}>
      <Touchable onPress={onOpenOutlook} style={styles.mean}>
        <Row isSpread>
          <AppText variant="figure">
            {formatNumber(totals.meanWeeklyHours)}
            <AppText
              variant="caption"
              style={styles.unit}
            >{` of ${DUTY_LIMITS.weekly_80} h a week, last ${WINDOW_DAYS} days`}</AppText>
          </AppText>
          <Icon name="chevron-right" color={colors.muted} />
        </Row>
        <ProgressBar
          label="Weekly hours against the limit"
          progress={ratio}
          color={getBarColor(ratio)}
        />
      </Touchable>
      <Row isSpread isWrapping style={styles.details}>
        <AppText variant="caption">{`${formatCount(totals.daysOff, 'day')} off · ${formatHours(getHoursLeft(totals))} left`}</AppText>
        <Touchable onPress={onOpenViolations} style={styles.findings}>
          {violationCount > 0 && (
            <StatusPill
              tone="problem"
              icon="alert"
              label={formatCount(violationCount, 'violation')}
            />
          )}
          {cautionCount > 0 && (
            <StatusPill
              tone="pending"
              label={formatCount(cautionCount, 'caution')}
            />
          )}
          {violationCount + cautionCount === 0 && (
            <StatusPill tone="done" label="No violations" />
          )}
          <Icon name="chevron-right" color={colors.muted} />
        </Touchable>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  mean: { gap: spacing.sm },
  // On a phone a nested line height applies to the whole line and clips the figure.
  unit: { lineHeight: 26 },
  details: { rowGap: 0 },
  findings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
  },
});
