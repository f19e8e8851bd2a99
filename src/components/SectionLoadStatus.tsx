import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, sizes } from '../config/theme';
import { NetworkError } from '../services/errors';
import type { LoadState } from '../types/loadState';
import Card from './Card';
import IconButton from './IconButton';
import ListRow from './ListRow';
import StaleNotice from './StaleNotice';

interface SectionLoadStatusProps {
  loadState: LoadState;
  /** What the section lists, such as "passkeys". */
  itemsLabel: string;
}

/** The loading, offline and error states of one section of a screen. */
export default function SectionLoadStatus({
  loadState,
  itemsLabel,
}: SectionLoadStatusProps): ReactElement {
  const { hasData, error, reload } = loadState;
  if (hasData) {
    return <StaleNotice loadState={loadState} />;
  }
  const isOffline = error instanceof NetworkError;
  return (
    <Card>
      {error ? (
        <ListRow
          icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
          tone="neutral"
          title={
            isOffline
              ? `Connect to see your ${itemsLabel}`
              : `Your ${itemsLabel} could not be loaded`
          }
        >
          <IconButton
            icon="refresh"
            label={`Reload ${itemsLabel}`}
            onPress={reload}
          />
        </ListRow>
      ) : (
        <ActivityIndicator
          color={colors.brand}
          aria-label={`Loading ${itemsLabel}`}
          style={styles.spinner}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  spinner: { height: sizes.iconBox },
});
