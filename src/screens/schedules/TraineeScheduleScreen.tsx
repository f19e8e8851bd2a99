import { getScheduleWeek } from '@wardtally/domain';
import type { ReactElement } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import { useTraineeShifts } from '../../hooks/schedules/useTraineeShifts';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { formatLongDate } from '../../services/format';
import ShiftList from './ShiftList';

export default function TraineeScheduleScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { trainee, date } = useRouteParams<'TraineeSchedule'>();
  const { from } = getScheduleWeek(date);
  const shifts = useTraineeShifts(trainee.id, from);
  return (
    <Screen title={trainee.fullName}>
      <Column isFlexible>
        <ShiftList
          loadState={shifts}
          shifts={shifts.items}
          header={
            <AppText variant="label">{`Shifts from ${formatLongDate(from)}`}</AppText>
          }
          emptyTitle="No shifts scheduled"
          hidesTrainee
        />
      </Column>
      <ScreenFooter>
        <Button
          label="Add shifts"
          icon="plus"
          onPress={() =>
            navigation.navigate('AddShifts', { date, userId: trainee.id })
          }
        />
      </ScreenFooter>
    </Screen>
  );
}
