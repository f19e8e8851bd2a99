import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../config/theme';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';

export interface ProgressOverlayProps {
  isVisible: boolean;
  onCancel(): void;
}

/** Covers its parent Screen. Not a modal, so iOS can present a system sheet at once. */
export default function ProgressOverlay({
  isVisible,
  onCancel,
}: ProgressOverlayProps): ReactElement | null {
  if (!isVisible) {
    return null;
  }
  return (
    <View
      role="dialog"
      aria-modal
      aria-label="Preparing"
      style={styles.overlay}
    >
      <View style={[StyleSheet.absoluteFill, styles.backdrop]} />
      <Card style={styles.card}>
        <ActivityIndicator size="large" color={colors.brand} aria-hidden />
        <AppText variant="label" isCentered>
          Preparing…
        </AppText>
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    // Above ScreenHeader, whose menu is a modal.
    zIndex: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  backdrop: { backgroundColor: colors.backdrop, opacity: 0.46 },
  card: {
    minWidth: 220,
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.sheet,
  },
});
