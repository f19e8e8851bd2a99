import { useRef, useState } from 'react';
import type { ProgressOverlayProps } from '../components/ProgressOverlay';
import { useAppNavigation } from './useAppNavigation';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';

interface SystemSheetOptions<Args extends unknown[], Content> {
  fetchContent(...args: Args): Promise<Content>;
  presentContent(content: Content): Promise<unknown>;
  onError?(error: Error): void;
}

export interface SystemSheet<
  Args extends unknown[] = [],
> extends AsyncAction<Args> {
  progressProps: ProgressOverlayProps;
}

/**
 * Fetches content and presents it in the system's file viewer or share sheet.
 * iOS cannot present those over a modal, so the screen must render a
 * ProgressOverlay, which keeps the user from opening one during the fetch.
 */
export function useSystemSheet<Args extends unknown[], Content>({
  fetchContent,
  presentContent,
  onError,
}: SystemSheetOptions<Args, Content>): SystemSheet<Args> {
  const navigation = useAppNavigation();
  const [isFetching, setIsFetching] = useState(false);
  const cancelFetch = useRef<() => void>(undefined);

  /** Resolves with null if the user cancels. */
  function fetchUnlessCancelled(args: Args): Promise<Content | null> {
    const cancellation = new Promise<null>(resolve => {
      cancelFetch.current = () => resolve(null);
    });
    return Promise.race([fetchContent(...args), cancellation]);
  }

  const action = useAsyncAction(async (...args: Args) => {
    setIsFetching(true);
    const content = await fetchUnlessCancelled(args).finally(() =>
      setIsFetching(false),
    );
    if (content !== null && navigation.isFocused()) {
      await presentContent(content);
    }
  }, onError);

  return {
    ...action,
    progressProps: {
      isVisible: isFetching,
      onCancel: () => cancelFetch.current?.(),
    },
  };
}
