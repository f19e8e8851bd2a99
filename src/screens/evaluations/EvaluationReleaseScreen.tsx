import type { ReactElement } from 'react';
import PooledAnswer from '../../components/evaluations/PooledAnswer';
import QuestionCard from '../../components/evaluations/QuestionCard';
import ReleaseCard from '../../components/evaluations/ReleaseCard';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { useRouteParams } from '../../hooks/useAppNavigation';

export default function EvaluationReleaseScreen(): ReactElement {
  const { release } = useRouteParams<'EvaluationRelease'>();
  return (
    <Screen title="Pooled evaluations">
      <ScrollBody>
        <ReleaseCard release={release} />
        {release.questions.map((question, index) => (
          <QuestionCard key={question.id} index={index} text={question.text}>
            <PooledAnswer question={question} />
          </QuestionCard>
        ))}
      </ScrollBody>
    </Screen>
  );
}
