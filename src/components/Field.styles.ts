import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../config/theme';

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  invalidBox: { borderColor: colors.danger },
});
