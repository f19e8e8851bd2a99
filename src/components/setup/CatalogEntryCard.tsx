import { memo, type ReactElement } from 'react';
import { colors } from '../../config/theme';
import type { CatalogRow } from '../../services/setup/catalogRows';
import type { IconName } from '../../types/display';
import Card from '../Card';
import Icon from '../Icon';
import ListRow from '../ListRow';
import StatusPill from '../StatusPill';

interface CatalogEntryCardProps {
  row: CatalogRow;
  icon: IconName;
  onOpen(id: string): void;
}

function CatalogEntryCard({
  row: { id, name, description, retired },
  icon,
  onOpen,
}: CatalogEntryCardProps): ReactElement {
  return (
    <Card onPress={() => onOpen(id)}>
      <ListRow
        icon={icon}
        tone={retired ? 'neutral' : 'brand'}
        title={name}
        subtitle={description}
      >
        {retired ? (
          <StatusPill label="Retired" tone="neutral" />
        ) : (
          <Icon name="chevron-right" color={colors.muted} />
        )}
      </ListRow>
    </Card>
  );
}

export default memo(CatalogEntryCard);
