import {
  DUTY_LIMITS,
  formatCount,
  formatNumber,
  WINDOW_DAYS,
  type WindowTotals,
} from '@wardtally/domain';
import type { ReactElement } from 'react';
import { colors } from '../../config/theme';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import ProgressBar from '../ProgressBar';
import Row from '../Row';
import StatusPill from '../StatusPill';

const WARNING_RATIO = 0.9;

interface HoursSummaryCardProps {
  totals: WindowTotals;
  violationCount: number;
  onPress(): void;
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
  onPress,
}: HoursSummaryCardProps): ReactElement {
  const ratio = totals.meanWeeklyHours / DUTY_LIMITS.weekly_80;
  return (
    <Card onPress={onPress} testID="hours-summary">
      <AppText variant="figure">
        {formatNumber(totals.meanWeeklyHours)}
        <AppText variant="caption">{` of ${DUTY_LIMITS.weekly_80} h a week, last ${WINDOW_DAYS} days`}</AppText>
      </AppText>
      <ProgressBar
        label="Weekly hours against the limit"
        progress={ratio}
        color={getBarColor(ratio)}
      />
      <Row isSpread isWrapping>
        <AppText variant="caption">{`${formatCount(totals.daysOff, 'day')} off, minimum ${DUTY_LIMITS.day_off_1_in_7}`}</AppText>
        <Row gap="xs">
          {violationCount > 0 ? (
            <StatusPill
              tone="problem"
              icon="alert"
              label={formatCount(violationCount, 'violation')}
            />
          ) : (
            <StatusPill tone="done" label="No violations" />
          )}
          <Icon name="chevron-right" color={colors.muted} />
        </Row>
      </Row>
    </Card>
  );
}
