import type { WaitingItem } from '@wardtally/domain';
import { memo, type ReactElement } from 'react';
import { formatInstant } from '../../services/format';
import { WAITING_ITEM_LABELS } from '../../types/setup';
import Card from '../Card';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Touchable from '../Touchable';

interface WaitingItemCardProps {
  item: WaitingItem;
  isSelected: boolean;
  onChange(id: string, isSelected: boolean): void;
}

function WaitingItemCard({
  item,
  isSelected,
  onChange,
}: WaitingItemCardProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onChange(item.id, !isSelected)}
    >
      <Card>
        <ListRow
          title={item.title}
          subtitle={`${WAITING_ITEM_LABELS[item.kind]} · ${item.traineeName}\n${formatInstant(item.waitingSince)}`}
        >
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={26}
          />
        </ListRow>
      </Card>
    </Touchable>
  );
}

export default memo(WaitingItemCard);
