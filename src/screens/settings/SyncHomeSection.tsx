import { formatCount } from '@wardtally/domain';
import type { ReactElement } from 'react';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import { colors } from '../../config/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOutboxItems } from '../../hooks/useOutboxItems';
import { SYNC_STATUS_DISPLAY } from '../../types/sync';

/** Tells on Home that work has not reached the server. */
export default function SyncHomeSection(): ReactElement | null {
  const navigation = useAppNavigation();
  const items = useOutboxItems();
  if (items.length === 0) {
    return null;
  }

  const failedCount = items.filter(item => item.failure).length;
  const { label, tone, icon } =
    SYNC_STATUS_DISPLAY[failedCount > 0 ? 'failed' : 'waiting'];
  const subtitle =
    failedCount > 0
      ? `${formatCount(failedCount, 'item')} could not be recorded`
      : `${formatCount(items.length, 'item')} saved on this phone`;
  return (
    <Card onPress={() => navigation.navigate('Settings')}>
      <ListRow icon={icon} tone={tone} title={label} subtitle={subtitle}>
        <Icon name="chevron-right" color={colors.muted} />
      </ListRow>
    </Card>
  );
}
