import {
  explainViolation,
  isAwaitingApproval,
  isDateEditable,
  type Catalog,
  type HourEntry,
} from '@wardtally/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../config/theme';
import { formatRelativeDate } from '../../services/format';
import type { HourDay } from '../../types/hours';
import AppText from '../AppText';
import Card from '../Card';
import Column from '../Column';
import Icon from '../Icon';
import Notice from '../Notice';
import StatusPill from '../StatusPill';
import Touchable from '../Touchable';
import HourEntryRow from './HourEntryRow';

interface HourDayCardProps {
  day: HourDay;
  today: string;
  catalog: Catalog | undefined;
  onAddEntry(date: string): void;
  onOpenEntry(entry: HourEntry): void;
  onApproveEntry(entry: HourEntry): void;
  onOpenViolations(): void;
}

export default function HourDayCard({
  day,
  today,
  catalog,
  onAddEntry,
  onOpenEntry,
  onApproveEntry,
  onOpenViolations,
}: HourDayCardProps): ReactElement {
  const { date, rows, hasViolation } = day;
  const isEditable = isDateEditable(date, today);
  const title = formatRelativeDate(date, today);

  const heading = (
    <>
      <AppText variant="rowTitle" style={styles.title}>
        {title}
      </AppText>
      {day.isLeave && <StatusPill tone="planned" label="Leave" />}
      {rows.length === 0 && !day.isLeave && (
        <AppText variant="caption">
          {isEditable ? 'No hours' : 'Not scheduled'}
        </AppText>
      )}
      <Icon
        name={isEditable ? 'plus-circle' : 'lock-outline'}
        size={24}
        color={isEditable ? colors.brand : colors.muted}
      />
    </>
  );

  return (
    <Card testID={`day-${date}`} style={styles.card}>
      <View style={styles.header}>
        {hasViolation && (
          <Touchable
            aria-label={`Violation on ${title}`}
            onPress={onOpenViolations}
            style={styles.violationButton}
          >
            <Icon name="alert" color={colors.danger} />
          </Touchable>
        )}
        {isEditable ? (
          <Touchable
            aria-label={`Add hours: ${title}`}
            onPress={() => onAddEntry(date)}
            style={styles.heading}
          >
            {heading}
          </Touchable>
        ) : (
          <View style={styles.heading}>{heading}</View>
        )}
      </View>
      <Column gap="sm" style={rows.length > 0 && styles.rows}>
        {rows.map(({ entry, syncState }) => {
          const hasFailed = syncState?.status === 'failed';
          return (
            <HourEntryRow
              key={entry.id}
              entry={entry}
              syncState={syncState}
              catalog={catalog}
              onOpen={
                isEditable || hasFailed ? () => onOpenEntry(entry) : undefined
              }
              onApprove={
                isAwaitingApproval(entry, today) && !hasFailed
                  ? () => onApproveEntry(entry)
                  : undefined
              }
            />
          );
        })}
        {day.upcomingViolations.length > 0 && (
          <Notice
            tone="pending"
            message={`As scheduled, this would break a rule. ${day.upcomingViolations.map(explainViolation).join(' ')}`}
          />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  header: { flexDirection: 'row' },
  heading: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flex: 1 },
  violationButton: {
    marginLeft: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  rows: { paddingBottom: spacing.card },
});
