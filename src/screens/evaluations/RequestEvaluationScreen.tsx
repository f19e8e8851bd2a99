import type { ReactElement } from 'react';
import LoadFallback from '../../components/LoadFallback';
import Screen from '../../components/Screen';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useCatalog } from '../../hooks/useCatalog';
import RequestEvaluationForm from './RequestEvaluationForm';

export default function RequestEvaluationScreen(): ReactElement {
  const params = useRouteParams<'RequestEvaluation'>();
  const catalog = useCatalog();
  return (
    <Screen title="Request evaluation">
      {catalog.data ? (
        <RequestEvaluationForm
          catalog={catalog.data}
          failedRequest={params?.failedRequest}
        />
      ) : (
        <LoadFallback loadState={catalog} />
      )}
    </Screen>
  );
}
