import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import MessageBody from '../../components/MessageBody';

export default function AppErrorScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  return (
    <MessageBody
      icon="alert-circle-outline"
      title="Something went wrong"
      message="What you saved is still on this phone."
      action={{ label: 'Try again', onPress: resetErrorBoundary }}
    />
  );
}
