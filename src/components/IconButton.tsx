import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, shadows } from '../config/theme';
import type { IconName } from '../types/display';
import Icon from './Icon';
import Touchable from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isRaised?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export default function IconButton({
  icon,
  label,
  onPress,
  isRaised,
  isDisabled,
  isLoading,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, isRaised && styles.raised]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.brand} aria-hidden />
      ) : (
        <Icon name={icon} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.page,
  },
  raised: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.line,
    boxShadow: shadows.raised,
  },
});
