import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALE, typography, type TextVariant } from '../config/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
}

export default function AppText({
  variant = 'body',
  color,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        color !== undefined && { color },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Without flexShrink, text in a row overflows on a phone instead of wrapping.
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
