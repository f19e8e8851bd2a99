import type { Evaluation } from '@wardtally/domain';
import type { ReactElement } from 'react';
import {
  describeEvaluationDate,
  describeParticipants,
  describeReaders,
} from '../../services/evaluations/evaluationText';
import type { SyncState } from '../../types/sync';
import AppText from '../AppText';
import Card from '../Card';
import ListRow from '../ListRow';
import SyncLabel from '../SyncLabel';

interface EvaluationSummaryCardProps {
  evaluation: Evaluation;
  userId: string;
  syncState?: SyncState;
}

export default function EvaluationSummaryCard({
  evaluation,
  userId,
  syncState,
}: EvaluationSummaryCardProps): ReactElement {
  return (
    <Card>
      <ListRow
        icon="account-outline"
        title={describeParticipants(evaluation, userId)}
        subtitle={`${evaluation.formName} · ${describeEvaluationDate(evaluation)}`}
      />
      {evaluation.evaluatorId === userId && (
        <AppText variant="caption">{describeReaders(evaluation)}</AppText>
      )}
      <SyncLabel state={syncState} />
    </Card>
  );
}
