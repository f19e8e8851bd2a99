import { getObservationState } from '@wardtally/domain';
import type { ReactElement } from 'react';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import ObservationSummary from '../../components/observations/ObservationSummary';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import SyncLabel from '../../components/SyncLabel';
import { useObservation } from '../../hooks/observations/useObservation';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { useSession } from '../../hooks/useSession';
import type { ObservationRow } from '../../types/observations';
import FailedItemNotice from '../settings/FailedItemNotice';
import DisputeSection from './DisputeSection';
import { MISSING_OBSERVATION_STATE } from './emptyStates';
import TraineeDetailSection from './TraineeDetailSection';

export default function ObservationDetailScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { user } = useSession();
  const { observationId } = useRouteParams<'ObservationDetail'>();
  const { row, failedItem, loadState } = useObservation(observationId);

  function renderDetails({
    observation,
    syncState,
  }: ObservationRow): ReactElement {
    const state = getObservationState(observation, new Date());
    return (
      <>
        {failedItem ? (
          <FailedItemNotice
            item={failedItem}
            hasEditButton
            onResolved={navigation.goBack}
          />
        ) : (
          <SyncLabel state={syncState} />
        )}
        {state === 'disputed' && (
          <Notice
            tone="pending"
            icon="flag-outline"
            message="The supervisor disputed this observation, so it is left out of progress."
          />
        )}
        <ObservationSummary observation={observation} state={state} />
        {user.role === 'faculty' ? (
          <DisputeSection observation={observation} />
        ) : (
          <TraineeDetailSection observation={observation} state={state} />
        )}
      </>
    );
  }

  return (
    <Screen title="Observation summary">
      <ScrollBody loadState={loadState}>
        {row ? (
          renderDetails(row)
        ) : (
          <EmptyState {...MISSING_OBSERVATION_STATE} />
        )}
      </ScrollBody>
    </Screen>
  );
}
