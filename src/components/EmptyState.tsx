import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../config/theme';
import type { IconName, LabeledAction } from '../types/display';
import AppText from './AppText';
import Button from './Button';
import Column from './Column';
import Icon from './Icon';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: LabeledAction;
}

export default function EmptyState({
  icon,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="md" style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={36} />
      </View>
      <AppText variant="title" color={colors.text} isCentered>
        {title}
      </AppText>
      <AppText isCentered>{message}</AppText>
      {action && (
        <View style={styles.action}>
          <Button {...action} variant="secondary" />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: 2 * spacing.xl,
  },
  action: { minWidth: 160, maxWidth: '100%' },
  iconCircle: {
    padding: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
});
