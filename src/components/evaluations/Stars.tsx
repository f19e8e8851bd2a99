import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AirbnbRating } from 'react-native-ratings';
import { colors, tileColors } from '../../config/theme';

const FILLED_STAR = require('../../../assets/images/star.png');
const OUTLINED_STAR = require('../../../assets/images/star-outline.png');

interface StarsProps {
  count: number;
  filledCount: number;
  size: number;
}

/** Decorative: the enclosing control or text states the number. */
function Stars({ count, filledCount, size }: StarsProps): ReactElement {
  // React 19 ignores the library's defaultProps, which leaves the stars
  // invisible. Spread, because its types lack the unSelectedColor prop.
  const appearance = {
    starImage: filledCount > 0 ? FILLED_STAR : OUTLINED_STAR,
    selectedColor: tileColors.violet,
    unSelectedColor: filledCount > 0 ? colors.fieldBorder : colors.muted,
  };
  return (
    <View aria-hidden style={styles.stars}>
      <AirbnbRating
        {...appearance}
        count={count}
        defaultRating={filledCount}
        size={size}
        showRating={false}
        isDisabled
      />
    </View>
  );
}

export default memo(Stars);

const styles = StyleSheet.create({
  stars: { pointerEvents: 'none' },
});
