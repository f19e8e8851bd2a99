import { canWithdrawEvaluation } from '@wardtally/domain';
import type { ReactElement } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import DiscardDialog from '../../components/DiscardDialog';
import ErrorNotice from '../../components/ErrorNotice';
import AnswerInput from '../../components/evaluations/AnswerInput';
import EvaluationSummaryCard from '../../components/evaluations/EvaluationSummaryCard';
import QuestionCard from '../../components/evaluations/QuestionCard';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import { useEvaluationAnswers } from '../../hooks/evaluations/useEvaluationAnswers';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useSession } from '../../hooks/useSession';
import FailedItemNotice from '../settings/FailedItemNotice';
import WithdrawEvaluationSection from './WithdrawEvaluationSection';

export default function CompleteEvaluationScreen(): ReactElement {
  const { evaluation } = useRouteParams<'CompleteEvaluation'>();
  const { user } = useSession();
  const editor = useEvaluationAnswers(evaluation);
  const { answers, failedItem, review, confirmation, submit, discardGuard } =
    editor;
  const answerCount = Object.keys(answers).length;
  const draftNote =
    answerCount > 0 && !editor.hasDraftError ? ' · draft saved' : '';

  return (
    <Screen title="Evaluation">
      <ScrollBody>
        {failedItem && (
          <FailedItemNotice
            item={failedItem}
            onResolved={() => discardGuard.leaveScreen()}
          />
        )}
        <EvaluationSummaryCard evaluation={evaluation} userId={user.id} />
        {evaluation.questions.map((question, index) => (
          <QuestionCard key={question.id} index={index} text={question.text}>
            <AnswerInput
              question={question}
              answer={answers[question.id]}
              showsErrors={editor.isReviewed}
              onChange={answer => editor.setAnswer(question.id, answer)}
            />
          </QuestionCard>
        ))}
        {canWithdrawEvaluation(user, evaluation) && (
          <WithdrawEvaluationSection
            evaluation={evaluation}
            isDisabled={failedItem !== undefined}
            discardGuard={discardGuard}
          />
        )}
      </ScrollBody>
      <ScreenFooter>
        {editor.hasDraftError && (
          <Notice
            tone="pending"
            message="The draft could not be saved on this phone. Submit before you leave."
          />
        )}
        <ErrorNotice error={review.error ?? submit.error} />
        <AppText variant="caption" isCentered>
          {`${answerCount} of ${evaluation.questions.length} answered${draftNote}`}
        </AppText>
        <Button
          label="Submit"
          isDisabled={submit.isPending}
          onPress={review.run}
        />
      </ScreenFooter>
      <ConfirmDialog
        isVisible={confirmation.isOpen}
        icon="lock-outline"
        title="Submit this evaluation?"
        message="Your answers are final. You cannot change them afterwards."
        confirmLabel="Submit"
        cancelLabel="Keep editing"
        isLoading={submit.isPending}
        onConfirm={submit.run}
        onCancel={confirmation.close}
      />
      <DiscardDialog {...discardGuard.dialogProps} />
    </Screen>
  );
}
