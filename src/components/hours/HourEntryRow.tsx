import {
  formatHours,
  measureHours,
  type Catalog,
  type HourEntry,
} from '@wardtally/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import { getLocationName } from '../../services/catalog';
import { formatShortDate, formatTimeRange } from '../../services/format';
import {
  HOUR_STATUS_DISPLAY,
  HOUR_TYPE_LABELS,
  type HourRow,
} from '../../types/hours';
import AppText from '../AppText';
import Column from '../Column';
import IconButton from '../IconButton';
import Row from '../Row';
import StatusPill from '../StatusPill';
import SyncLabel from '../SyncLabel';
import Touchable from '../Touchable';

interface HourEntryRowProps extends HourRow {
  catalog: Catalog | undefined;
  /** Omit both handlers for a read-only row. */
  onOpen?(entry: HourEntry): void;
  onApprove?(entry: HourEntry): void;
}

function HourEntryRow({
  entry,
  syncState,
  catalog,
  onOpen,
  onApprove,
}: HourEntryRowProps): ReactElement {
  const timeRange = formatTimeRange(entry);
  const details = [
    getLocationName(catalog, entry.locationId),
    formatHours(measureHours(entry)),
  ];
  if (entry.type !== 'clinical') {
    details.push(HOUR_TYPE_LABELS[entry.type]);
  }

  const content = (
    <>
      <Row isSpread isWrapping gap="xs">
        <Column style={styles.text}>
          <AppText
            variant="rowTitle"
            style={entry.status === 'did_not_work' && styles.notWorked}
          >
            {timeRange}
          </AppText>
          <AppText variant="caption">{details.join(' · ')}</AppText>
        </Column>
        {syncState?.status !== 'failed' && (
          <StatusPill {...HOUR_STATUS_DISPLAY[entry.status]} />
        )}
      </Row>
      <SyncLabel state={syncState} />
    </>
  );

  return (
    <View style={styles.row}>
      {onOpen ? (
        <Touchable onPress={() => onOpen(entry)} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {onApprove && (
        <View style={styles.action}>
          <IconButton
            icon="check"
            label={`Approve ${formatShortDate(entry.date)}, ${timeRange}`}
            isRaised
            onPress={() => onApprove(entry)}
          />
        </View>
      )}
    </View>
  );
}

export default memo(HourEntryRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.inset,
  },
  content: { flex: 1, gap: spacing.xs, padding: 10 },
  text: { maxWidth: '100%' },
  notWorked: { textDecorationLine: 'line-through' },
  action: { paddingRight: 6 },
});
