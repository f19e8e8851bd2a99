import { matchesSearch } from '@wardtally/domain';
import { useCallback, useState, type ReactElement } from 'react';
import type { EmptyStateProps } from '../../components/EmptyState';
import ListBody from '../../components/ListBody';
import TraineeOverviewCard from '../../components/reports/TraineeOverviewCard';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import SelectField from '../../components/SelectField';
import { useTraineeOverview } from '../../hooks/reports/useTraineeOverview';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { useSetupStepAction } from '../../hooks/useSetupStepAction';
import { filterTrainees } from '../../services/reports/traineeFilters';
import { TRAINEE_FILTER_OPTIONS } from '../../types/reports';
import HourReminderFooter from './HourReminderFooter';

const NO_TRAINEES: EmptyStateProps = {
  icon: 'account-group-outline',
  title: 'No trainees yet',
  message: 'Residents and students appear here once you add them.',
};
const NO_MATCHES: EmptyStateProps = {
  icon: 'magnify',
  title: 'No trainee matches',
  message: 'Check the spelling, or choose another filter.',
};

export default function TraineesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const filter = useRouteParams<'Trainees'>()?.filter ?? 'all';
  const overview = useTraineeOverview();
  const addTraineesAction = useSetupStepAction('trainees');
  const [query, setQuery] = useState('');

  const trainees = overview.data ?? [];
  const traineesBehind = filterTrainees(trainees, 'behind');
  const matches = filterTrainees(trainees, filter).filter(
    ({ fullName, email }) => matchesSearch(`${fullName} ${email}`, query),
  );
  const filterOptions = TRAINEE_FILTER_OPTIONS.map(({ value, label }) => ({
    value,
    label: `${label} (${filterTrainees(trainees, value).length})`,
  }));
  const openTrainee = useCallback(
    (traineeId: string) => navigation.navigate('TraineeDetail', { traineeId }),
    [navigation],
  );

  return (
    <Screen title="Trainees">
      <ListBody
        loadState={overview}
        items={matches}
        getKey={trainee => trainee.id}
        header={
          <>
            <SearchField
              label="Search trainees"
              value={query}
              onChange={setQuery}
            />
            <SelectField
              label="Show"
              hint="Hours and attendance cover the last 28 days."
              options={filterOptions}
              value={filter}
              onChange={value => navigation.setParams({ filter: value })}
            />
          </>
        }
        renderItem={trainee => (
          <TraineeOverviewCard trainee={trainee} onOpen={openTrainee} />
        )}
        emptyState={
          trainees.length > 0
            ? NO_MATCHES
            : { ...NO_TRAINEES, action: addTraineesAction }
        }
      />
      {traineesBehind.length > 0 && (
        <HourReminderFooter recipients={traineesBehind} />
      )}
    </Screen>
  );
}
