import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../config/theme';
import type { NamedLink } from '../../types/screenDefinition';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

const MAX_BADGE_COUNT = 99;

interface HomeTileProps {
  link: NamedLink;
  pendingCount: number;
  onPress(link: NamedLink): void;
}

function HomeTile({
  link,
  pendingCount,
  onPress,
}: HomeTileProps): ReactElement {
  return (
    <Touchable
      testID="home-tile"
      aria-label={
        pendingCount > 0 ? `${link.label}, ${pendingCount} pending` : link.label
      }
      onPress={() => onPress(link)}
      style={[styles.tile, { backgroundColor: link.tileColor }]}
    >
      <View style={styles.iconCircle}>
        <Icon name={link.icon} size={28} color={colors.onBrand} />
      </View>
      <AppText variant="rowTitle" color={colors.onBrand} isCentered>
        {link.label}
      </AppText>
      {pendingCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="badge" color={colors.brand} isCentered>
            {pendingCount > MAX_BADGE_COUNT
              ? `${MAX_BADGE_COUNT}+`
              : pendingCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

export default memo(HomeTile);

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 128,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    boxShadow: shadows.raised,
  },
  iconCircle: {
    padding: 10,
    borderRadius: radii.round,
    backgroundColor: colors.onBrandFill,
  },
  badge: {
    position: 'absolute',
    top: 10,
    right: 10,
    minWidth: 24,
    minHeight: 24,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
});
