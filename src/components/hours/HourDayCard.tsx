import {
  explainViolation,
  isAwaitingApproval,
  isDateEditable,
  type Catalog,
  type HourEntry,
} from '@wardtally/domain';
import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../config/theme';
import { formatRelativeDate } from '../../services/format';
import type { HourDay } from '../../types/hours';
import AppText from '../AppText';
import Card from '../Card';
import Column from '../Column';
import Icon from '../Icon';
import Notice from '../Notice';
import Row from '../Row';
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

function getDayNote(day: HourDay, isEditable: boolean): string | undefined {
  if (day.isLeave) {
    return 'Leave';
  }
  if (day.rows.length > 0) {
    return undefined;
  }
  return isEditable ? 'No hours' : 'Not scheduled';
}

function HourDayCard({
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
  const note = getDayNote(day, isEditable);

  const heading = (
    <>
      <Row isSpread isWrapping style={styles.title}>
        <AppText variant="rowTitle">{title}</AppText>
        {note &&
          (day.isLeave ? (
            <StatusPill tone="planned" label={note} />
          ) : (
            <AppText variant="caption">{note}</AppText>
          ))}
      </Row>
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
            aria-label={`Add hours: ${note ? `${title}, ${note}` : title}`}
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
              onOpen={isEditable || hasFailed ? onOpenEntry : undefined}
              onApprove={
                isAwaitingApproval(entry, today) && !hasFailed
                  ? onApproveEntry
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

// Compared by value, because every change rebuilds all the days.
export default memo(HourDayCard, isDeepEqual);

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
  title: { flex: 1, rowGap: 0, paddingVertical: spacing.xs },
  violationButton: {
    marginLeft: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  rows: { paddingBottom: spacing.card },
});
