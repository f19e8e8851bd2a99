import type { ReactElement } from 'react';
import AppText from '../../components/AppText';
import EvaluationSummaryCard from '../../components/evaluations/EvaluationSummaryCard';
import QuestionCard from '../../components/evaluations/QuestionCard';
import Stars from '../../components/evaluations/Stars';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { colors } from '../../config/theme';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useOutboxItems } from '../../hooks/useOutboxItems';
import { useSession } from '../../hooks/useSession';
import { formatAnswer } from '../../services/evaluations/evaluationText';
import { getSyncState } from '../../services/outbox/items';

export default function EvaluationAnswersScreen(): ReactElement {
  const { evaluation } = useRouteParams<'EvaluationAnswers'>();
  const { user } = useSession();
  const syncState = getSyncState(useOutboxItems(), evaluation.id);
  return (
    <Screen title="Evaluation">
      <ScrollBody>
        <EvaluationSummaryCard
          evaluation={evaluation}
          userId={user.id}
          syncState={syncState}
        />
        {evaluation.questions.map((question, index) => {
          const answer = evaluation.answers[question.id];
          return (
            <QuestionCard key={question.id} index={index} text={question.text}>
              <Row isWrapping>
                {typeof answer === 'number' && (
                  <Stars
                    count={question.scaleMax}
                    filledCount={answer}
                    size={20}
                  />
                )}
                <AppText
                  variant="input"
                  color={answer === undefined ? colors.muted : colors.text}
                >
                  {formatAnswer(question, answer)}
                </AppText>
              </Row>
            </QuestionCard>
          );
        })}
      </ScrollBody>
    </Screen>
  );
}
