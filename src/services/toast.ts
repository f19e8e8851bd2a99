import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from './errors';
import type { SubmitOutcome } from './outbox/types';

function showToast(type: 'success' | 'info' | 'error', message: string): void {
  Toast.show({
    type,
    text1: message,
    visibilityTime: type === 'error' ? 6000 : 2500,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string): void {
  showToast('success', message);
}

export function showErrorToast(error: unknown): void {
  showToast('error', getErrorMessage(error));
}

/** Reports success only if the server has accepted the write. */
export function showSubmitToast(
  outcome: SubmitOutcome,
  sentMessage: string,
): void {
  if (outcome === 'sent') {
    showSuccessToast(sentMessage);
  } else if (outcome === 'failed') {
    showToast(
      'error',
      'Not everything was recorded. See what needs attention.',
    );
  } else {
    showToast('info', 'Saved on this phone. It will be sent automatically.');
  }
}
