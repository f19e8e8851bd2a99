import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../config/theme';

/** Clears the home indicator, and centres content on wide screens. */
export function useContentPadding(): ViewStyle {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return {
    paddingTop: spacing.md,
    paddingBottom: spacing.md + insets.bottom,
    paddingHorizontal: Math.max(
      spacing.md,
      (width - sizes.maxContentWidth) / 2,
    ),
  };
}
