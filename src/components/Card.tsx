import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, shadows, spacing } from '../config/theme';
import Touchable from './Touchable';

interface CardProps extends PropsWithChildren {
  /** A pressable card is one element to a screen reader: nest no controls in it. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export default function Card({
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} style={[styles.card, style]} />
  ) : (
    <View {...viewProps} style={[styles.card, style]} />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});
