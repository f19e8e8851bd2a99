import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useContentPadding } from '../hooks/useContentPadding';
import EmptyState, { type EmptyStateProps } from './EmptyState';

/** An EmptyState that fills a screen, and scrolls when large text overflows it. */
export default function MessageBody(props: EmptyStateProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={[styles.content, useContentPadding()]}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
