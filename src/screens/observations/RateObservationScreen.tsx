import type { ReactElement } from 'react';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { useObservation } from '../../hooks/observations/useObservation';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { MISSING_OBSERVATION_STATE } from './emptyStates';
import RateObservationForm from './RateObservationForm';

export default function RateObservationScreen(): ReactElement {
  const { observationId } = useRouteParams<'RateObservation'>();
  const { row, loadState } = useObservation(observationId);
  return (
    <Screen title="Rate observation">
      {row ? (
        <RateObservationForm observation={row.observation} />
      ) : (
        <ScrollBody loadState={loadState}>
          <EmptyState {...MISSING_OBSERVATION_STATE} />
        </ScrollBody>
      )}
    </Screen>
  );
}
