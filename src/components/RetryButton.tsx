import type { ReactElement } from 'react';
import { useAsyncAction } from '../hooks/useAsyncAction';
import Button from './Button';

/** Shows its own progress, since a query keeps its error during a refetch. */
export default function RetryButton({
  onRetry,
}: {
  onRetry(): Promise<unknown>;
}): ReactElement {
  const retry = useAsyncAction(onRetry);
  return (
    <Button
      label="Retry"
      variant="secondary"
      isCompact
      isLoading={retry.isPending}
      onPress={retry.run}
    />
  );
}
