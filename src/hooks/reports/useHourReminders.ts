import type { HourReminderResult } from '@wardtally/domain';
import { TRAINEE_OVERVIEW_QUERY_KEY } from '../../services/reports/reportQueries';
import { describeReminderResult } from '../../services/reports/traineeText';
import { showSuccessToast } from '../../services/toast';
import type { AsyncAction } from '../useAsyncAction';
import { useOnlineWrite } from '../useOnlineWrite';

export function useHourReminders(onSent: () => void): AsyncAction<[void]> {
  return useOnlineWrite<void, HourReminderResult>({
    send: ({ reports }, _input, metadata) =>
      reports.sendHourReminders(metadata),
    queryKeys: [TRAINEE_OVERVIEW_QUERY_KEY],
    onSuccess(result) {
      onSent();
      showSuccessToast(describeReminderResult(result));
    },
  });
}
