import type {
  RecordVersion,
  ScheduleShift,
  ShiftFields,
} from '@wardtally/domain';
import { SCHEDULE_SHIFTS_QUERY_KEY } from '../../services/schedules/scheduleQueries';
import { pickShiftFields } from '../../services/schedules/shiftFields';
import { showSuccessToast } from '../../services/toast';
import type { AsyncAction } from '../useAsyncAction';
import { useOnlineWrite } from '../useOnlineWrite';
import { useOpenPreview } from './useOpenPreview';
import { useShiftForm, type ShiftForm } from './useShiftForm';

interface EditShift {
  form: ShiftForm;
  preview: AsyncAction<[ShiftFields]>;
  withdraw: AsyncAction<[RecordVersion]>;
}

export function useEditShift(shift: ScheduleShift): EditShift {
  const openPreview = useOpenPreview();
  const form = useShiftForm(shift, [shift.userId]);
  const preview = useOnlineWrite({
    send: (api, fields: ShiftFields, metadata) =>
      api.schedules.previewEdit(shift, pickShiftFields(fields), metadata),
    queryKeys: [SCHEDULE_SHIFTS_QUERY_KEY],
    onSuccess: result => openPreview(result),
  });
  const withdraw = useOnlineWrite({
    send: (api, record: RecordVersion, metadata) =>
      api.schedules.withdrawShift(record, metadata),
    queryKeys: [SCHEDULE_SHIFTS_QUERY_KEY],
    onSuccess() {
      showSuccessToast('Shift withdrawn');
      form.discardGuard.leaveScreen();
    },
  });
  return { form, preview, withdraw };
}
