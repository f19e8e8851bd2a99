import type { Catalog, ProcedureLog } from '@wardtally/domain';
import type { ReactElement } from 'react';
import { getProcedureName } from '../../services/procedures/logDescriptions';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Touchable from '../Touchable';
import LogFacts from './LogFacts';

interface ConfirmationCardProps {
  log: ProcedureLog;
  catalog: Catalog | undefined;
  isSelected: boolean;
  isConfirming: boolean;
  isDisabled: boolean;
  onSelect(isSelected: boolean): void;
  onConfirm(): void;
  onReject(): void;
}

export default function ConfirmationCard({
  log,
  catalog,
  isSelected,
  isConfirming,
  isDisabled,
  onSelect,
  onConfirm,
  onReject,
}: ConfirmationCardProps): ReactElement {
  const procedureName = getProcedureName(catalog, log.procedureId);
  const description = `${procedureName} by ${log.traineeName}`;
  return (
    <Card testID="confirmation-card">
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={description}
        onPress={() => onSelect(!isSelected)}
      >
        <ListRow icon="needle" title={procedureName} subtitle={log.traineeName}>
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={26}
          />
        </ListRow>
      </Touchable>
      <LogFacts log={log} catalog={catalog} />
      <ButtonRow>
        <Button
          label="Reject"
          accessibilityLabel={`Reject ${description}`}
          variant="dangerOutline"
          isCompact
          isDisabled={isDisabled}
          onPress={onReject}
        />
        <Button
          label="Confirm"
          accessibilityLabel={`Confirm ${description}`}
          icon="check"
          isCompact
          isDisabled={isDisabled}
          isLoading={isConfirming}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Card>
  );
}
