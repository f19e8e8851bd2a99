import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radii, shadows, sizes, spacing, type Tone } from '../config/theme';
import Notice from './Notice';

function renderToast(
  tone: Tone,
  message: string | undefined,
): ReactElement | null {
  return message ? (
    <View style={styles.toast}>
      <Notice tone={tone} message={message} />
    </View>
  ) : null;
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => renderToast('done', text1),
  info: ({ text1 }) => renderToast('planned', text1),
  error: ({ text1 }) => renderToast('problem', text1),
};

export default function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: {
    // Sits between the header's buttons, so that it never blocks them.
    marginHorizontal: sizes.touchTarget + spacing.lg + spacing.xs,
    maxWidth: sizes.maxContentWidth,
    borderRadius: radii.field,
    boxShadow: shadows.raised,
  },
});
