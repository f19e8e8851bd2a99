import { MINUTE_MS, type ConferencePeriod } from '@wardtally/domain';
import { useCallback, useState, type ReactElement } from 'react';
import Button from '../../components/Button';
import ConferenceCard from '../../components/conferences/ConferenceCard';
import type { EmptyStateProps } from '../../components/EmptyState';
import ListBody from '../../components/ListBody';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenToolbar from '../../components/ScreenToolbar';
import Tabs from '../../components/Tabs';
import { useConferenceList } from '../../hooks/conferences/useConferenceList';
import { useCurrentTime } from '../../hooks/conferences/useCurrentTime';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatalog } from '../../hooks/useCatalog';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { getLocationName } from '../../services/catalog';
import { CONFERENCE_LIST_QUERY_KEY } from '../../services/conferences/conferenceQueries';
import type { SelectOption } from '../../types/display';

const PERIOD_OPTIONS: SelectOption<ConferencePeriod>[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

const EMPTY_STATES: Record<ConferencePeriod, EmptyStateProps> = {
  upcoming: {
    icon: 'presentation',
    title: 'No upcoming conferences',
    message: 'Add one, then show its code for trainees to scan.',
  },
  past: {
    icon: 'history',
    title: 'No past conferences',
    message: 'A conference and its roster move here when it ends.',
  },
};

export default function ConferencesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [period, setPeriod] = useState<ConferencePeriod>('upcoming');
  const conferences = useConferenceList(period);
  const catalog = useCatalog().data;
  const now = useCurrentTime(MINUTE_MS);
  useRefetchOnFocus(CONFERENCE_LIST_QUERY_KEY);
  const openConference = useCallback(
    (conferenceId: string) =>
      navigation.navigate('ConferenceDetail', { conferenceId }),
    [navigation],
  );

  return (
    <Screen title="Conferences">
      <ScreenToolbar>
        <Tabs options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      </ScreenToolbar>
      <ListBody
        key={period}
        loadState={conferences}
        items={conferences.items}
        getKey={conference => conference.id}
        renderItem={conference => (
          <ConferenceCard
            conference={conference}
            locationName={getLocationName(catalog, conference.locationId)}
            now={now}
            onOpen={openConference}
          />
        )}
        emptyState={EMPTY_STATES[period]}
      />
      <ScreenFooter>
        <Button
          label="New conference"
          icon="plus"
          onPress={() => navigation.navigate('NewConference')}
        />
      </ScreenFooter>
    </Screen>
  );
}
