import type { Procedure } from '@wardtally/domain';
import { memo, type ReactElement } from 'react';
import { NO_TARGET_DISPLAY, SUPERVISION_DISPLAY } from '../../types/procedures';
import Card from '../Card';
import ListRow from '../ListRow';
import StatusPill from '../StatusPill';

interface TargetCardProps {
  procedure: Procedure;
  onOpen?(procedureId: string): void;
}

function TargetCard({ procedure, onOpen }: TargetCardProps): ReactElement {
  const { id, name, target, supervision } = procedure;
  return (
    <Card onPress={onOpen && (() => onOpen(id))}>
      <ListRow
        icon="target"
        title={name}
        subtitle={SUPERVISION_DISPLAY[supervision].label}
      >
        {target > 0 ? (
          <StatusPill label={`Target ${target}`} tone="brand" />
        ) : (
          <StatusPill {...NO_TARGET_DISPLAY} />
        )}
      </ListRow>
    </Card>
  );
}

export default memo(TargetCard);
