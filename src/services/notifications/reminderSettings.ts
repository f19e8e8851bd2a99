import type { NotificationServices } from '../device/notificationServices';

const PREFERENCE_KEY = 'reminders';

export interface ReminderSettings {
  /** True if reminders are not switched off and the system permits them. */
  isActive: boolean;
  /** True if the permission was requested and is not granted. */
  isBlocked: boolean;
  /** True if the permission is missing and was never requested. */
  shouldRequestPermission: boolean;
}

export async function readReminderSettings({
  notifications,
  preferenceStore,
}: NotificationServices): Promise<ReminderSettings> {
  const preference = await preferenceStore.getItem(PREFERENCE_KEY);
  const hasPermission = await notifications.hasPermission();
  return {
    isActive: hasPermission && preference !== 'off',
    isBlocked: !hasPermission && preference === 'on',
    shouldRequestPermission: !hasPermission && preference === null,
  };
}

/** Switching reminders on also requests the system's permission. */
export async function setRemindersEnabled(
  { notifications, preferenceStore }: NotificationServices,
  isEnabled: boolean,
): Promise<void> {
  await preferenceStore.setItem(PREFERENCE_KEY, isEnabled ? 'on' : 'off');
  if (isEnabled) {
    await notifications.requestPermission();
  }
}
