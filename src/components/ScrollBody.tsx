import type { PropsWithChildren, ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../config/theme';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useContentPadding } from '../hooks/useContentPadding';
import type { LoadState } from '../types/loadState';
import LoadFallback from './LoadFallback';
import StaleNotice from './StaleNotice';

interface ScrollBodyProps extends PropsWithChildren {
  /** Adds the loading and error states, and pull to refresh. */
  loadState?: LoadState;
}

export default function ScrollBody({
  loadState,
  children,
}: ScrollBodyProps): ReactElement {
  const padding = useContentPadding();
  const refresh = useAsyncAction(async () => loadState?.reload());

  if (loadState && !loadState.hasData) {
    return <LoadFallback loadState={loadState} />;
  }
  return (
    <ScrollView
      // Lets a hardware keyboard scroll a body that has no controls.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, padding]}
      refreshControl={
        loadState && (
          <RefreshControl
            refreshing={refresh.isPending}
            onRefresh={refresh.run}
          />
        )
      }
    >
      {loadState && <StaleNotice loadState={loadState} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
