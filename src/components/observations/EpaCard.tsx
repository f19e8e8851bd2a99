import { formatCount, type Epa } from '@wardtally/domain';
import { memo, type ReactElement } from 'react';
import { colors } from '../../config/theme';
import Card from '../Card';
import Icon from '../Icon';
import ListRow from '../ListRow';
import StatusPill from '../StatusPill';

interface EpaCardProps {
  epa: Epa;
  onOpen(epaId: string): void;
}

function EpaCard({ epa, onOpen }: EpaCardProps): ReactElement {
  return (
    <Card onPress={() => onOpen(epa.id)}>
      <ListRow
        icon="eye-outline"
        tone={epa.retired ? 'neutral' : 'brand'}
        title={epa.title}
        subtitle={`${epa.code} · ${formatCount(epa.levels.length, 'level')}`}
      >
        {epa.retired ? (
          <StatusPill label="Retired" tone="neutral" />
        ) : (
          <Icon name="chevron-right" color={colors.muted} />
        )}
      </ListRow>
    </Card>
  );
}

export default memo(EpaCard);
