import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../config/theme';
import type { IconName } from '../types/display';
import AppText from './AppText';
import Button from './Button';
import ButtonRow from './ButtonRow';
import Column from './Column';
import IconBox from './IconBox';
import Overlay from './Overlay';

interface ConfirmDialogProps extends PropsWithChildren {
  isVisible: boolean;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export default function ConfirmDialog({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  return (
    <Overlay
      isVisible={isVisible}
      label={title}
      placement="center"
      onClose={onCancel}
    >
      <ScrollView
        style={styles.dialog}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <Column gap="sm" style={styles.heading}>
          <IconBox icon={icon} tone={isDestructive ? 'problem' : 'brand'} />
          <AppText
            variant="title"
            color={colors.text}
            role="heading"
            isCentered
          >
            {title}
          </AppText>
          <AppText isCentered>{message}</AppText>
        </Column>
        {children}
        <ButtonRow>
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
        </ButtonRow>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    width: '88%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.lg, padding: spacing.xl },
  heading: { alignItems: 'center' },
});
