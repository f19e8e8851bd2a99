import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RadioButton } from 'react-native-radio-buttons-group';
import { colors, radii, sizes, spacing } from '../config/theme';
import type { SelectOption } from '../types/display';
import AppText from './AppText';
import Row from './Row';
import Touchable from './Touchable';

interface RadioOptionsProps {
  /** The accessible name of the group. */
  label: string;
  options: readonly SelectOption[];
  value: string | undefined;
  onChange(value: string): void;
}

/**
 * RadioButton has no pressed feedback, font scale limit or `aria-checked`, so
 * it draws the indicator, and a Touchable above it is the control.
 */
export default function RadioOptions({
  label,
  options,
  value,
  onChange,
}: RadioOptionsProps): ReactElement {
  return (
    <Row isWrapping role="radiogroup" aria-label={label}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <View
            key={option.value}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <View aria-hidden style={styles.indicatorSlot}>
              <RadioButton
                id={option.value}
                selected={isSelected}
                disabled
                color={colors.brand}
                size={20}
                containerStyle={styles.indicator}
              />
            </View>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.control}
            >
              <AppText variant="input">{option.label}</AppText>
            </Touchable>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  selectedOption: {
    borderColor: colors.brand,
    backgroundColor: colors.brandTint,
  },
  indicatorSlot: { position: 'absolute', left: 0 },
  indicator: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    opacity: 1,
  },
  control: {
    justifyContent: 'center',
    paddingLeft: sizes.touchTarget,
    paddingRight: spacing.card,
    paddingVertical: spacing.sm,
  },
});
