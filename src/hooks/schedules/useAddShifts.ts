import type { ShiftFields, ShiftPattern } from '@wardtally/domain';
import type { SelectOption } from '../../types/display';
import type { LoadState } from '../../types/loadState';
import type { SchedulesRoutes } from '../../types/schedules';
import type { AsyncAction } from '../useAsyncAction';
import { useOnlineWrite } from '../useOnlineWrite';
import { useProgramMembers } from '../useProgramMembers';
import { useOpenPreview } from './useOpenPreview';
import { useShiftForm, type ShiftForm } from './useShiftForm';

const DEFAULT_FIELDS: Omit<ShiftFields, 'date'> = {
  startTime: '07:00',
  endTime: '19:00',
  endDayOffset: 0,
  locationId: '',
  type: 'clinical',
};

interface AddShifts {
  loadState: LoadState;
  traineeOptions: SelectOption[];
  form: ShiftForm;
  preview: AsyncAction<[ShiftPattern]>;
}

export function useAddShifts({
  date,
  userId,
}: SchedulesRoutes['AddShifts']): AddShifts {
  const members = useProgramMembers();
  const openPreview = useOpenPreview();
  const form = useShiftForm(
    { ...DEFAULT_FIELDS, date },
    userId ? [userId] : [],
  );
  const preview = useOnlineWrite({
    send: (api, pattern: ShiftPattern, metadata) =>
      api.schedules.previewPattern(pattern, metadata),
    queryKeys: [],
    onSuccess: result => openPreview(result),
  });
  const traineeOptions = (members.data ?? [])
    .filter(({ role }) => role === 'gme')
    .map(({ id, fullName, email }) => ({
      value: id,
      label: fullName,
      description: email,
    }));
  return { loadState: members, traineeOptions, form, preview };
}
