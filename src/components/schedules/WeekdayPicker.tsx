import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import { WEEKDAY_LABELS } from '../../types/schedules';
import AppText from '../AppText';
import Row from '../Row';
import Touchable from '../Touchable';

interface WeekdayPickerProps {
  /** ISO weekdays: 1 is Monday. */
  weekdays: readonly number[];
  onChange(weekdays: number[]): void;
}

export default function WeekdayPicker({
  weekdays,
  onChange,
}: WeekdayPickerProps): ReactElement {
  return (
    <Row gap="xs" isWrapping role="group" aria-label="Weekdays">
      {WEEKDAY_LABELS.map((label, index) => {
        const weekday = index + 1;
        const isSelected = weekdays.includes(weekday);
        const otherWeekdays = weekdays.filter(other => other !== weekday);
        return (
          <Touchable
            key={label}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() =>
              onChange(isSelected ? otherWeekdays : [...otherWeekdays, weekday])
            }
            style={[styles.weekday, isSelected && styles.selectedWeekday]}
          >
            <AppText
              variant="badge"
              color={isSelected ? colors.onBrand : colors.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  weekday: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  selectedWeekday: { borderColor: colors.brand, backgroundColor: colors.brand },
});
