import { formatCount, type ReviewEvaluationResult } from '@wardtally/domain';
import { memo, type ReactElement } from 'react';
import AppText from '../AppText';
import Card from '../Card';
import Column from '../Column';
import PooledAnswer from '../evaluations/PooledAnswer';
import ListRow from '../ListRow';

function EvaluationResultCard({
  result,
}: {
  result: ReviewEvaluationResult;
}): ReactElement {
  return (
    <Card>
      <Column gap="lg">
        <ListRow
          icon="clipboard-text-outline"
          title={result.formName}
          subtitle={formatCount(result.evaluationCount, 'evaluation')}
        />
        {result.questions.map(question => (
          <Column key={question.id} gap="xs">
            <AppText variant="label">{question.text}</AppText>
            <PooledAnswer question={question} />
          </Column>
        ))}
      </Column>
    </Card>
  );
}

export default memo(EvaluationResultCard);
