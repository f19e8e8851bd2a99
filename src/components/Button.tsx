import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../config/theme';
import type { IconName } from '../types/display';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { text: colors.onBrand, fill: colors.brand, border: colors.brand },
  secondary: {
    text: colors.brand,
    fill: colors.card,
    border: colors.fieldBorder,
  },
  danger: { text: colors.onBrand, fill: colors.danger, border: colors.danger },
  dangerOutline: {
    text: colors.danger,
    fill: colors.card,
    border: colors.fieldBorder,
  },
  text: { text: colors.brand, fill: 'transparent', border: 'transparent' },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** For a label that is ambiguous without its row, such as "Approve". */
  accessibilityLabel?: string;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const { text, fill, border } = VARIANTS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      aria-label={accessibilityLabel}
      style={[
        styles.button,
        !isCompact && styles.regular,
        { backgroundColor: fill, borderColor: border },
      ]}
    >
      {isLoading && <ActivityIndicator color={text} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={20} color={text} />}
      <AppText variant={isCompact ? 'label' : 'button'} color={text} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
  },
  regular: { minHeight: sizes.field },
});
