import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '../config/theme';
import { getErrorMessage, NetworkError } from '../services/errors';
import type { LoadState } from '../types/loadState';
import MessageBody from './MessageBody';

/** Fills a screen that has no data yet: loading, offline or failed. */
export default function LoadFallback({
  loadState: { error, reload },
}: {
  loadState: LoadState;
}): ReactElement {
  if (!error) {
    return (
      <ActivityIndicator
        size="large"
        color={colors.brand}
        aria-label="Loading"
        style={styles.spinner}
      />
    );
  }
  const isOffline = error instanceof NetworkError;
  return (
    <MessageBody
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={isOffline ? 'No connection' : 'This could not be loaded'}
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: reload }}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
