import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, radii, spacing } from '../../config/theme';
import AppText from '../AppText';

const CORNERS_PATH =
  'M2 20V8Q2 2 8 2H20M80 2H92Q98 2 98 8V20M98 80V92Q98 98 92 98H80M20 98H8Q2 98 2 92V80';

/** The aiming guide over the camera view. Touches pass through it. */
export default function ScanFrame(): ReactElement {
  return (
    <View style={styles.overlay}>
      <Svg width="70%" height="55%" viewBox="0 0 100 100" aria-hidden>
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={colors.onBrand}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.hint}>
        <AppText color={colors.onBrand} isCentered>
          Point at the conference’s code
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  hint: {
    position: 'absolute',
    top: spacing.lg,
    maxWidth: '92%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.backdrop,
  },
});
