import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../config/theme';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useContentPadding } from '../hooks/useContentPadding';
import type { LoadState } from '../types/loadState';
import Column from './Column';
import EmptyState, { type EmptyStateProps } from './EmptyState';
import LoadFallback from './LoadFallback';
import StaleNotice from './StaleNotice';

interface ListBodyProps<Item> {
  loadState: LoadState;
  items: readonly Item[];
  getKey(item: Item): string;
  /** Rows are recycled, so they must not keep state of their own. */
  renderItem(item: Item): ReactElement;
  header?: ReactNode;
  emptyState?: EmptyStateProps;
}

// FlashList lays out each batch of rows before it mounts the next, 2 by default.
const OVERRIDE_PROPS = { initialDrawBatchSize: 8 };

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A virtualized list with its loading, error, empty, refresh and paging states. */
export default function ListBody<Item>({
  loadState,
  items,
  getKey,
  renderItem,
  header,
  emptyState,
}: ListBodyProps<Item>): ReactElement {
  const padding = useContentPadding();
  const refresh = useAsyncAction(() => loadState.reload());

  if (!loadState.hasData) {
    return <LoadFallback loadState={loadState} />;
  }
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <Column
          gap="sm"
          style={Boolean(header || loadState.error) && styles.header}
        >
          <StaleNotice loadState={loadState} />
          {header}
        </Column>
      }
      ListEmptyComponent={emptyState && <EmptyState {...emptyState} />}
      ListFooterComponent={
        loadState.isLoadingMore ? (
          <ActivityIndicator
            color={colors.brand}
            aria-label="Loading more"
            style={styles.footer}
          />
        ) : null
      }
      // By default FlashList holds the scroll offset, which hides a new first row.
      maintainVisibleContentPosition={{ disabled: true }}
      overrideProps={OVERRIDE_PROPS}
      onEndReached={loadState.loadMore}
      onRefresh={refresh.run}
      refreshing={refresh.isPending}
      // Lets a hardware keyboard scroll rows that have no controls.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={padding}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.sm },
  separator: { height: spacing.sm },
  footer: { margin: spacing.lg },
});
