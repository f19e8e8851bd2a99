import { useState, type ReactElement } from 'react';
import EvaluationResultCard from '../../components/reports/EvaluationResultCard';
import Screen from '../../components/Screen';
import ScreenToolbar from '../../components/ScreenToolbar';
import Tabs from '../../components/Tabs';
import { useRouteParams } from '../../hooks/useAppNavigation';
import EvaluationListBody from '../evaluations/EvaluationListBody';
import ReviewListBody from './ReviewListBody';

const TABS = [
  { value: 'summary', label: 'Summary' },
  { value: 'all', label: 'All evaluations' },
];

export default function TraineeEvaluationsScreen(): ReactElement {
  const params = useRouteParams<'TraineeEvaluations'>();
  const [tab, setTab] = useState('summary');
  return (
    <Screen title="Evaluation results">
      <ScreenToolbar>
        <Tabs options={TABS} value={tab} onChange={setTab} />
      </ScreenToolbar>
      {tab === 'all' ? (
        <EvaluationListBody view="completed" subjectId={params.traineeId} />
      ) : (
        <ReviewListBody
          params={params}
          selectItems={review => review.evaluationResults}
          getKey={result => result.questionSetId}
          renderItem={result => <EvaluationResultCard result={result} />}
          emptyState={{
            icon: 'clipboard-text-outline',
            title: 'No evaluations in this period',
            message: 'Earlier ones are under All evaluations.',
          }}
        />
      )}
    </Screen>
  );
}
