import { formatCount } from '@wardtally/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../config/theme';
import { formatLongDate } from '../../services/format';
import { WEEKDAY_LABELS, type ScheduleDay } from '../../types/schedules';
import AppText from '../AppText';
import Touchable from '../Touchable';

interface DayStripProps {
  /** Monday to Sunday. */
  days: readonly ScheduleDay[];
  selectedDate: string;
  onSelect(date: string): void;
}

export default function DayStrip({
  days,
  selectedDate,
  onSelect,
}: DayStripProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Day" style={styles.strip}>
      {days.map(({ date, shiftCount }, index) => {
        const isSelected = date === selectedDate;
        const color = isSelected ? colors.onBrand : undefined;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatLongDate(date)}, ${formatCount(shiftCount, 'shift')}`}
            onPress={() => onSelect(date)}
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            <AppText
              variant="caption"
              color={color}
              maxFontSizeMultiplier={1.3}
            >
              {WEEKDAY_LABELS[index]}
            </AppText>
            <AppText
              variant="rowTitle"
              color={color}
              maxFontSizeMultiplier={1.3}
            >
              {Number(date.slice(-2))}
            </AppText>
            <View
              style={[
                styles.dot,
                shiftCount > 0 && { backgroundColor: color ?? colors.brand },
              ]}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    // On the narrowest phones, seven targets extend into the page padding.
    alignSelf: 'center',
    width: '100%',
    minWidth: WEEKDAY_LABELS.length * sizes.touchTarget,
    borderRadius: radii.field,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  selectedDay: { backgroundColor: colors.brand },
  dot: {
    width: 5,
    height: 5,
    marginTop: spacing.xs,
    borderRadius: radii.round,
  },
});
