import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../config/theme';
import type { ScreenLink } from '../types/screenDefinition';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

interface SideMenuRowProps {
  link: ScreenLink;
  isCurrent: boolean;
  onPress(): void;
}

export default function SideMenuRow({
  link,
  isCurrent,
  onPress,
}: SideMenuRowProps): ReactElement {
  const color = isCurrent ? colors.brand : colors.onBrand;
  return (
    <Touchable
      role="link"
      aria-label={link.label}
      onPress={onPress}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <View style={[styles.iconBox, isCurrent && styles.currentIconBox]}>
        <Icon name={link.icon} color={color} />
      </View>
      <AppText variant="button" color={color}>
        {link.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.onBrandFill,
    backgroundColor: colors.menuRow,
  },
  currentRow: { backgroundColor: colors.card },
  iconBox: {
    padding: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.onBrandFill,
  },
  currentIconBox: { backgroundColor: colors.brandTint },
});
