import type {
  Catalog,
  HourHistoryEvent,
  HourSnapshot,
} from '@wardtally/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import { getLocationName } from '../../services/catalog';
import {
  formatInstant,
  formatShortDate,
  formatTimeRange,
} from '../../services/format';
import { HOUR_STATUS_DISPLAY, HOUR_TYPE_LABELS } from '../../types/hours';
import { HOUR_HISTORY_DISPLAY } from '../../types/reports';
import AppText from '../AppText';
import Card from '../Card';
import Column from '../Column';
import DetailRow from '../DetailRow';
import ListRow from '../ListRow';

interface SnapshotProps {
  label: string;
  entry: HourSnapshot;
  catalog: Catalog | undefined;
}

interface HourHistoryCardProps {
  event: HourHistoryEvent;
  catalog: Catalog | undefined;
}

function Snapshot({ label, entry, catalog }: SnapshotProps): ReactElement {
  const details = [
    getLocationName(catalog, entry.locationId),
    HOUR_TYPE_LABELS[entry.type],
    HOUR_STATUS_DISPLAY[entry.status].label,
  ];
  return (
    <Column style={styles.snapshot}>
      <AppText variant="caption">{label}</AppText>
      <AppText variant="rowTitle">{`${formatShortDate(entry.date)}, ${formatTimeRange(entry)}`}</AppText>
      <AppText variant="caption">{details.join(' · ')}</AppText>
    </Column>
  );
}

function HourHistoryCard({
  event,
  catalog,
}: HourHistoryCardProps): ReactElement {
  const { action, actorName, before, after, savedAt, receivedAt } = event;
  const display = HOUR_HISTORY_DISPLAY[action];
  return (
    <Card testID="hour-history-event">
      <ListRow
        icon={display?.icon ?? 'history'}
        title={display?.label ?? 'Changed'}
        subtitle={`By ${actorName}`}
      />
      {before && <Snapshot label="Before" entry={before} catalog={catalog} />}
      {after && (
        <Snapshot
          label={before ? 'After' : 'New entry'}
          entry={after}
          catalog={catalog}
        />
      )}
      <DetailRow label="Saved" value={formatInstant(savedAt)} />
      <DetailRow label="Received" value={formatInstant(receivedAt)} />
    </Card>
  );
}

export default memo(HourHistoryCard);

const styles = StyleSheet.create({
  snapshot: {
    padding: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.page,
  },
});
