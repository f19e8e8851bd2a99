import type { ReactElement } from 'react';
import LoadFallback from '../../components/LoadFallback';
import Screen from '../../components/Screen';
import { useRoster } from '../../hooks/conferences/useRoster';
import { useRouteParams } from '../../hooks/useAppNavigation';
import ConferenceDetail from './ConferenceDetail';

export default function ConferenceDetailScreen(): ReactElement {
  const roster = useRoster(useRouteParams<'ConferenceDetail'>().conferenceId);
  return (
    <Screen title="Conference">
      {roster.data ? (
        <ConferenceDetail {...roster.data} loadState={roster} />
      ) : (
        <LoadFallback loadState={roster} />
      )}
    </Screen>
  );
}
