import { getObservationState } from '@wardtally/domain';
import { useCallback, type ReactElement } from 'react';
import type { EmptyStateProps } from '../../components/EmptyState';
import ListBody from '../../components/ListBody';
import ObservationCard from '../../components/observations/ObservationCard';
import type { ObservationsData } from '../../hooks/observations/useObservations';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSession } from '../../hooks/useSession';

interface ObservationListProps extends ObservationsData {
  /** The screen that a row opens. */
  rowScreen: 'ObservationDetail' | 'RateObservation';
  emptyState: EmptyStateProps;
}

export default function ObservationList({
  rows,
  rowScreen,
  ...listProps
}: ObservationListProps): ReactElement {
  const navigation = useAppNavigation();
  const nameField =
    useSession().user.role === 'faculty' ? 'traineeName' : 'supervisorName';
  const openObservation = useCallback(
    (observationId: string) =>
      navigation.navigate(rowScreen, { observationId }),
    [navigation, rowScreen],
  );
  return (
    <ListBody
      {...listProps}
      items={rows}
      getKey={row => row.observation.id}
      renderItem={row => (
        <ObservationCard
          {...row}
          state={getObservationState(row.observation, new Date())}
          personName={row.observation[nameField]}
          onOpen={openObservation}
        />
      )}
    />
  );
}
