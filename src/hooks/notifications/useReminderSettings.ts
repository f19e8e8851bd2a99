import { MEMORY_ONLY } from '../../services/cache/queryClient';
import {
  readReminderSettings,
  setRemindersEnabled,
  type ReminderSettings,
} from '../../services/notifications/reminderSettings';
import { showErrorToast } from '../../services/toast';
import { useApiQuery } from '../useApiQuery';
import { useAsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';

export interface ReminderControls {
  /** Undefined until read from the device. */
  settings: ReminderSettings | undefined;
  setEnabled(isEnabled: boolean): void;
  openSystemSettings(): void;
}

export function useReminderSettings(): ReminderControls {
  const services = useServices();
  const query = useApiQuery({
    ...MEMORY_ONLY,
    queryKey: ['reminderSettings'],
    queryFn: () => readReminderSettings(services),
    // The permission can be changed in the system's settings.
    refetchOnWindowFocus: 'always',
  });
  const update = useAsyncAction(async (isEnabled: boolean) => {
    await setRemindersEnabled(services, isEnabled);
    await query.reload();
  }, showErrorToast);

  return {
    settings: query.data,
    setEnabled: update.run,
    openSystemSettings: () =>
      services.notifications.openSettings().catch(showErrorToast),
  };
}
