import { useState, type ReactElement } from 'react';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Column from '../../components/Column';
import DayStrip from '../../components/schedules/DayStrip';
import WeekNavigator from '../../components/schedules/WeekNavigator';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenToolbar from '../../components/ScreenToolbar';
import Tabs from '../../components/Tabs';
import { useScheduleWeek } from '../../hooks/schedules/useScheduleWeek';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { SelectOption } from '../../types/display';
import ShiftList from './ShiftList';
import TraineeWeekList from './TraineeWeekList';

type ScheduleTab = 'week' | 'trainee';

const TAB_OPTIONS: SelectOption<ScheduleTab>[] = [
  { value: 'week', label: 'By week' },
  { value: 'trainee', label: 'By trainee' },
];

export default function SchedulesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const week = useScheduleWeek();
  const { selectedDate, selectDate } = week;
  const [tab, setTab] = useState<ScheduleTab>('week');

  return (
    <Screen title="Schedules">
      <ScreenToolbar>
        <Tabs options={TAB_OPTIONS} value={tab} onChange={setTab} />
        <WeekNavigator
          date={selectedDate}
          today={week.today}
          onChange={selectDate}
        />
      </ScreenToolbar>
      <Column isFlexible>
        {tab === 'week' ? (
          <ShiftList
            loadState={week.loadState}
            shifts={week.selectedShifts}
            header={
              <DayStrip
                days={week.days}
                selectedDate={selectedDate}
                onSelect={selectDate}
              />
            }
            emptyTitle="No shifts on this day"
          />
        ) : (
          <TraineeWeekList week={week} />
        )}
      </Column>
      <ScreenFooter>
        <ButtonRow>
          <Button
            label="Add shifts"
            variant="secondary"
            onPress={() =>
              navigation.navigate('AddShifts', { date: selectedDate })
            }
          />
          <Button
            label="Import a file"
            onPress={() => navigation.navigate('ScheduleImport')}
          />
        </ButtonRow>
      </ScreenFooter>
    </Screen>
  );
}
