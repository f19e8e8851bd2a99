import type { Evaluation } from '@wardtally/domain';
import { memo, type ReactElement } from 'react';
import {
  describeEvaluationDate,
  describeParticipants,
  getDueStatus,
} from '../../services/evaluations/evaluationText';
import {
  EVALUATION_STATUS_DISPLAY,
  type EvaluationRow,
} from '../../types/evaluations';
import { colors } from '../../config/theme';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Row from '../Row';
import StatusPill from '../StatusPill';
import SyncLabel from '../SyncLabel';

interface EvaluationCardProps extends EvaluationRow {
  userId: string;
  today: string;
  onOpen(evaluation: Evaluation): void;
}

function EvaluationCard({
  evaluation,
  syncState,
  hasDraft,
  userId,
  today,
  onOpen,
}: EvaluationCardProps): ReactElement {
  const isCompleted = evaluation.status === 'completed';
  const status = isCompleted
    ? EVALUATION_STATUS_DISPLAY.completed
    : getDueStatus(evaluation.dueAt, today);
  const canOpen =
    isCompleted ||
    evaluation.evaluatorId === userId ||
    syncState?.status === 'failed';
  return (
    <Card onPress={canOpen ? () => onOpen(evaluation) : undefined}>
      <ListRow
        icon={
          isCompleted ? 'clipboard-check-outline' : 'clipboard-text-outline'
        }
        title={describeParticipants(evaluation, userId)}
        subtitle={evaluation.formName}
      >
        {canOpen && <Icon name="chevron-right" color={colors.muted} />}
      </ListRow>
      <Row isSpread isWrapping>
        <AppText variant="caption">
          {describeEvaluationDate(evaluation)}
        </AppText>
        <Row gap="xs">
          {hasDraft && <StatusPill tone="planned" label="Draft" />}
          <StatusPill {...status} />
        </Row>
      </Row>
      <SyncLabel state={syncState} />
    </Card>
  );
}

export default memo(EvaluationCard);
