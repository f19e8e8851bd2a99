import type { ScheduleShift } from '@wardtally/domain';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import ListBody from '../../components/ListBody';
import ShiftCard from '../../components/schedules/ShiftCard';
import { combineLoadStates } from '../../hooks/useApiQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatalog } from '../../hooks/useCatalog';
import type { LoadState } from '../../types/loadState';

interface ShiftListProps {
  loadState: LoadState;
  shifts: readonly ScheduleShift[];
  header: ReactNode;
  emptyTitle: string;
  hidesTrainee?: boolean;
}

export default function ShiftList({
  loadState,
  shifts,
  header,
  emptyTitle,
  hidesTrainee,
}: ShiftListProps): ReactElement {
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const openShift = useCallback(
    (shift: ScheduleShift) => navigation.navigate('EditShift', { shift }),
    [navigation],
  );
  return (
    <ListBody
      loadState={combineLoadStates(loadState, catalog)}
      items={shifts}
      getKey={shift => shift.id}
      header={header}
      renderItem={shift => (
        <ShiftCard
          shift={shift}
          catalog={catalog.data}
          hidesTrainee={hidesTrainee}
          onOpen={openShift}
        />
      )}
      emptyState={{
        icon: 'calendar-blank-outline',
        title: emptyTitle,
        message: 'Add shifts, or import a whole block from a spreadsheet.',
      }}
    />
  );
}
