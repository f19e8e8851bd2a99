import {
  getScheduleWeek,
  matchesSearch,
  type ScheduleShift,
} from '@wardtally/domain';
import { useMemo, useState } from 'react';
import { fetchAllPages } from '../../services/cache/pagedQuery';
import { MEMORY_ONLY } from '../../services/cache/queryClient';
import { SCHEDULE_SHIFTS_QUERY_KEY } from '../../services/schedules/scheduleQueries';
import {
  listScheduleDays,
  listShiftsOnDate,
  listTraineeWeeks,
} from '../../services/schedules/scheduleWeek';
import type { LoadState } from '../../types/loadState';
import type { ScheduleDay, TraineeWeek } from '../../types/schedules';
import { combineLoadStates, useApiQuery } from '../useApiQuery';
import { useAppNavigation, useRouteParams } from '../useAppNavigation';
import { useProgramMembers } from '../useProgramMembers';
import { useSession } from '../useSession';
import { useToday } from '../useToday';

export interface ScheduleWeek {
  loadState: LoadState;
  today: string;
  selectedDate: string;
  selectDate(date: string): void;
  days: ScheduleDay[];
  selectedShifts: ScheduleShift[];
  searchText: string;
  setSearchText(text: string): void;
  /** The trainees that match `searchText`. */
  traineeWeeks: TraineeWeek[];
}

export function useScheduleWeek(): ScheduleWeek {
  const { api } = useSession();
  const navigation = useAppNavigation();
  const today = useToday();
  // A route param, so that publishing can return to the published week.
  const selectedDate = useRouteParams<'Schedules'>()?.date ?? today;
  const range = getScheduleWeek(selectedDate);
  const [searchText, setSearchText] = useState('');

  const members = useProgramMembers();
  const shifts = useApiQuery({
    ...MEMORY_ONLY,
    queryKey: [...SCHEDULE_SHIFTS_QUERY_KEY, 'week', range],
    queryFn: () =>
      fetchAllPages(page => api.schedules.listShifts({ ...range, ...page })),
  });

  const selectedShifts = useMemo(
    () => listShiftsOnDate(shifts.data ?? [], selectedDate),
    [shifts.data, selectedDate],
  );
  const traineeWeeks = useMemo(
    () =>
      listTraineeWeeks(
        shifts.data ?? [],
        members.data?.filter(({ role }) => role === 'gme') ?? [],
      ),
    [shifts.data, members.data],
  );

  return {
    loadState: combineLoadStates(shifts, members),
    today,
    selectedDate,
    selectDate: date => navigation.setParams({ date }),
    days: listScheduleDays(shifts.data ?? [], range),
    selectedShifts,
    searchText,
    setSearchText,
    traineeWeeks: traineeWeeks.filter(({ trainee }) =>
      matchesSearch(trainee.fullName, searchText),
    ),
  };
}
