import type { ReactElement } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import StatusPill from '../../components/StatusPill';
import { usePendingItems } from '../../hooks/settings/usePendingItems';
import { formatInstant } from '../../services/format';
import { SYNC_STATUS_DISPLAY } from '../../types/sync';
import FailedItemNotice from './FailedItemNotice';

export default function PendingItemsSection(): ReactElement {
  const { pendingItems, syncNow } = usePendingItems();
  return (
    <Section title="Pending offline items">
      {pendingItems.length === 0 ? (
        <Card>
          <ListRow
            icon="cloud-check-outline"
            tone="done"
            title="Everything is synced"
            subtitle="Work saved without signal waits here."
          />
        </Card>
      ) : (
        <Button
          label="Sync now"
          icon="sync"
          variant="secondary"
          isLoading={syncNow.isPending}
          onPress={syncNow.run}
        />
      )}
      {pendingItems.map(({ item, title, detail }) => (
        <Card key={item.id} testID="pending-item">
          <ListRow
            title={title}
            subtitle={`Saved ${formatInstant(item.createdAt)}`}
          >
            <StatusPill
              {...SYNC_STATUS_DISPLAY[item.failure ? 'failed' : 'waiting']}
            />
          </ListRow>
          <AppText selectable>{detail}</AppText>
          <FailedItemNotice item={item} hasEditButton />
        </Card>
      ))}
    </Section>
  );
}
