import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { colors, spacing } from '../config/theme';
import type { IconName } from '../types/display';
import AppText from './AppText';
import Field, { type FieldProps } from './Field';
import { fieldStyles } from './Field.styles';
import Icon from './Icon';
import Touchable from './Touchable';

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder?: string;
  icon: IconName;
  isDisabled?: boolean;
  onPress(): void;
}

/** A field that shows its value and opens a picker when pressed. */
export default function PickerField({
  valueText,
  placeholder = 'Choose',
  icon,
  isDisabled,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText ?? placeholder}`}
        disabled={isDisabled}
        onPress={openPicker}
        style={[
          fieldStyles.box,
          fieldProps.error !== undefined && fieldStyles.invalidBox,
          styles.content,
        ]}
      >
        <AppText variant="input" color={valueText ? colors.text : colors.muted}>
          {valueText ?? placeholder}
        </AppText>
        <Icon name={icon} color={colors.muted} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
