import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import EmptyState from '../../components/EmptyState';

export default function AppErrorScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Something went wrong"
      message="What you saved is still on this phone."
      action={{ label: 'Try again', onPress: resetErrorBoundary }}
    />
  );
}
