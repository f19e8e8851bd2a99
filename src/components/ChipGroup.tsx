import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../config/theme';
import type { SelectOption } from '../types/display';
import AppText from './AppText';
import Row from './Row';
import Touchable from './Touchable';

interface ChipGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

export default function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <Row isWrapping role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <AppText
              variant="badge"
              color={isSelected ? colors.onBrand : colors.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { flexShrink: 1 },
  chip: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.xs,
    // A fully round border would cut the corners of a wrapped label.
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.brand, backgroundColor: colors.brand },
});
