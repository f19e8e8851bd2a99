import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, radii, shadows } from '../config/theme';

const TALLY_PATH = 'M30 25V75M43.3 25V75M56.7 25V75M70 25V75M18 63L82 37';

export default function Logo({ size }: { size: number }): ReactElement {
  return (
    <View style={styles.circle} aria-hidden>
      <Svg width={size} height={size} viewBox="-20 -20 140 140">
        <Path
          d={TALLY_PATH}
          stroke={colors.brand}
          strokeWidth={7}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignSelf: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
});
