import type { ReactElement } from 'react';
import LoadFallback from '../../components/LoadFallback';
import Screen from '../../components/Screen';
import { useRoster } from '../../hooks/conferences/useRoster';
import { useRouteParams } from '../../hooks/useAppNavigation';
import ConferenceForm from './ConferenceForm';

export default function EditConferenceScreen(): ReactElement {
  const roster = useRoster(useRouteParams<'EditConference'>().conferenceId);
  return (
    <Screen title="Edit conference">
      {roster.data ? (
        <ConferenceForm conference={roster.data.conference} />
      ) : (
        <LoadFallback loadState={roster} />
      )}
    </Screen>
  );
}
