import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, sizes, spacing } from '../config/theme';
import type { StatusDisplay } from '../types/display';
import AppText from './AppText';
import Column from './Column';
import Row from './Row';
import StatusPill from './StatusPill';

interface ScreenHeaderProps {
  title: string;
  badges?: readonly StatusDisplay[];
  leftButton: ReactNode;
  rightButton: ReactNode;
}

export default function ScreenHeader({
  title,
  badges = [],
  leftButton,
  rightButton,
}: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Row style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <View style={styles.buttonSlot}>{leftButton}</View>
      <Column gap="xs" isFlexible style={styles.center}>
        <AppText
          variant="title"
          role="heading"
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </AppText>
        {badges.length > 0 && (
          <Row gap="xs" isWrapping style={styles.badges}>
            {badges.map(badge => (
              <StatusPill key={badge.label} {...badge} numberOfLines={1} />
            ))}
          </Row>
        )}
      </Column>
      <View style={styles.buttonSlot}>{rightButton}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  badges: { maxWidth: '100%', justifyContent: 'center' },
  buttonSlot: { width: sizes.touchTarget },
  // As high as a title with a badge, so that going offline does not shift the page.
  center: { minHeight: 50, alignItems: 'center', justifyContent: 'center' },
});
