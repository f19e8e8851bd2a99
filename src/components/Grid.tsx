import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../config/theme';

const MIN_TWO_COLUMN_WIDTH = 250;

/** Two columns of equal width, or one when the text is too large for two. */
export default function Grid({ children }: PropsWithChildren): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width >= MIN_TWO_COLUMN_WIDTH * fontScale;
  const cellStyle = [styles.cell, hasTwoColumns && styles.halfCell];
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        child => child && <View style={cellStyle}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '100%', padding: spacing.xs },
  halfCell: { width: '50%' },
});
