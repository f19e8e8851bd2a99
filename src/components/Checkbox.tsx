import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../config/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export default function Checkbox({
  label,
  isChecked,
  onChange,
}: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      onPress={() => onChange(!isChecked)}
      style={styles.checkbox}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
      />
      <AppText>{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
