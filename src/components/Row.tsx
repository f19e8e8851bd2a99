import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../config/theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  isWrapping?: boolean;
  /** Pushes the first and last child to opposite edges. */
  isSpread?: boolean;
}

export default function Row({
  gap = 'sm',
  isWrapping,
  isSpread,
  style,
  ...viewProps
}: RowProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        { gap: spacing[gap] },
        isWrapping && styles.wrapping,
        isSpread && styles.spread,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
