import type { Person } from '@wardtally/domain';
import { useCallback, type ReactElement } from 'react';
import ListBody from '../../components/ListBody';
import TraineeWeekCard from '../../components/schedules/TraineeWeekCard';
import SearchField from '../../components/SearchField';
import type { ScheduleWeek } from '../../hooks/schedules/useScheduleWeek';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetupStepAction } from '../../hooks/useSetupStepAction';

export default function TraineeWeekList({
  week,
}: {
  week: ScheduleWeek;
}): ReactElement {
  const navigation = useAppNavigation();
  const addTraineesAction = useSetupStepAction('trainees');
  const date = week.selectedDate;
  const openTrainee = useCallback(
    (trainee: Person) =>
      navigation.navigate('TraineeSchedule', { trainee, date }),
    [navigation, date],
  );
  return (
    <ListBody
      loadState={week.loadState}
      items={week.traineeWeeks}
      getKey={({ trainee }) => trainee.id}
      header={
        <SearchField
          label="Search trainees"
          value={week.searchText}
          onChange={week.setSearchText}
        />
      }
      renderItem={traineeWeek => (
        <TraineeWeekCard {...traineeWeek} onOpen={openTrainee} />
      )}
      emptyState={{
        icon: 'account-search-outline',
        title: 'No trainees found',
        message: week.searchText
          ? 'Check the spelling, or clear the search.'
          : 'Residents and fellows appear here once they are in your program.',
        action: week.searchText ? undefined : addTraineesAction,
      }}
    />
  );
}
