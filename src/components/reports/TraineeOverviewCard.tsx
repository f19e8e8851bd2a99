import {
  describeReportTrainee,
  formatHours,
  formatTargetSummary,
  WINDOW_DAYS,
  type TraineeOverview,
} from '@wardtally/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors } from '../../config/theme';
import {
  formatLastLog,
  listConcernPills,
} from '../../services/reports/traineeText';
import AppText from '../AppText';
import Card from '../Card';
import Column from '../Column';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Row from '../Row';
import StatusPill from '../StatusPill';

const MAX_FONT_SCALE_FOR_THREE_COLUMNS = 1.15;

interface TraineeOverviewCardProps {
  trainee: TraineeOverview;
  onOpen(traineeId: string): void;
}

function Metric({
  value,
  label,
}: {
  value: string | number;
  label: string;
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isTextLarge = fontScale > MAX_FONT_SCALE_FOR_THREE_COLUMNS;
  return (
    <Column style={isTextLarge ? styles.halfWidth : styles.thirdWidth}>
      <AppText variant="caption">{label}</AppText>
      <AppText variant="rowTitle">{value}</AppText>
    </Column>
  );
}

function TraineeOverviewCard({
  trainee,
  onOpen,
}: TraineeOverviewCardProps): ReactElement {
  const { hours, targets, attendance } = trainee;
  const pills = listConcernPills(trainee);
  const needsAttention = pills.length > 0;
  return (
    <Card testID="trainee" onPress={() => onOpen(trainee.id)}>
      <ListRow
        icon={needsAttention ? 'account-alert-outline' : 'account-outline'}
        tone={needsAttention ? pills[0].tone : 'brand'}
        title={trainee.fullName}
        subtitle={describeReportTrainee(trainee)}
      >
        <Icon name="chevron-right" color={colors.muted} />
      </ListRow>
      {needsAttention && (
        <Row isWrapping gap="xs">
          {pills.map(pill => (
            <StatusPill key={pill.label} {...pill} />
          ))}
        </Row>
      )}
      <Row isWrapping>
        {hours && (
          <>
            <Metric
              label={`${WINDOW_DAYS}-day mean`}
              value={
                hours.meanWeeklyHours > 0
                  ? formatHours(hours.meanWeeklyHours)
                  : 'Unknown'
              }
            />
            <Metric
              label="Last logged"
              value={formatLastLog(hours.daysSinceLastLog)}
            />
            <Metric label="Unapproved" value={hours.unapprovedCount} />
          </>
        )}
        {targets && (
          <Metric label="Targets" value={formatTargetSummary(targets)} />
        )}
        <Metric
          label="Attendance"
          value={`${attendance.presentCount} of ${attendance.conferenceCount}`}
        />
        {attendance.syncedLateCount > 0 && (
          <Metric label="Synced late" value={attendance.syncedLateCount} />
        )}
      </Row>
    </Card>
  );
}

export default memo(TraineeOverviewCard);

const styles = StyleSheet.create({
  thirdWidth: { minWidth: '31%' },
  halfWidth: { minWidth: '48%' },
});
