import type { EvaluationView } from '@wardtally/domain';
import type { ReactElement } from 'react';
import type { EmptyStateProps } from '../../components/EmptyState';
import EvaluationCard from '../../components/evaluations/EvaluationCard';
import ListBody from '../../components/ListBody';
import { useEvaluationList } from '../../hooks/evaluations/useEvaluationList';
import { useOpenEvaluation } from '../../hooks/evaluations/useOpenEvaluation';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';

const EMPTY_STATES = {
  todo: {
    icon: 'clipboard-check-outline',
    title: 'No evaluations to do',
    message: 'New ones appear here, and you get an email.',
  },
  by_me: {
    icon: 'clipboard-text-outline',
    title: 'No evaluations completed yet',
    message: 'Those that you submit from To do are kept here.',
  },
  about_me: {
    icon: 'account-outline',
    title: 'No evaluations about you yet',
    message: 'Request one from someone you have worked with.',
  },
  requested: {
    icon: 'send-outline',
    title: 'No evaluations requested yet',
    message: 'Tap Request evaluation, then choose a form and a person.',
  },
  completed: {
    icon: 'clipboard-text-outline',
    title: 'No evaluations completed yet',
    message: 'Assign a form under Outstanding evaluations.',
  },
} satisfies Partial<Record<EvaluationView, EmptyStateProps>>;

interface EvaluationListBodyProps {
  view: keyof typeof EMPTY_STATES;
  subjectId?: string;
}

export default function EvaluationListBody({
  view,
  subjectId,
}: EvaluationListBodyProps): ReactElement {
  const { user } = useSession();
  const today = useToday();
  const { rows, loadState } = useEvaluationList(view, { subjectId });
  const openEvaluation = useOpenEvaluation();
  return (
    <ListBody
      // Resets the scroll offset for each list.
      key={`${view}:${subjectId}`}
      loadState={loadState}
      items={rows}
      getKey={row => row.evaluation.id}
      renderItem={row => (
        <EvaluationCard
          {...row}
          userId={user.id}
          today={today}
          onOpen={openEvaluation}
        />
      )}
      emptyState={EMPTY_STATES[view]}
    />
  );
}
