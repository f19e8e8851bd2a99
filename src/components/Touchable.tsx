import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../config/theme';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a 44 pt target and pressed feedback. */
export default function Touchable({
  onPress,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
