import AsyncStorage from '@react-native-async-storage/async-storage';
import type {
  NotificationServices,
  Reminder,
} from '../../src/services/device/notificationServices';
import { showSiteSettingsHelp } from './showSiteSettingsHelp';

const isSupported = 'Notification' in window;
let reminderTimer: number | undefined;
let pressListener: ((screenName: string) => void) | undefined;

function showReminder({ title, body, screenName }: Reminder): void {
  const notification = new Notification(title, { body });
  notification.onclick = () => {
    window.focus();
    pressListener?.(screenName);
  };
}

/** Delivers the next reminder only, and only while the tab is open. */
export const browserNotificationServices: NotificationServices = {
  preferenceStore: AsyncStorage,
  notifications: {
    hasPermission: async () =>
      isSupported && Notification.permission === 'granted',
    requestPermission: async () =>
      isSupported && Notification.requestPermission(),
    openSettings: showSiteSettingsHelp,
    setBadgeCount: async count => navigator.setAppBadge?.(count),
    async scheduleReminder(reminder) {
      window.clearTimeout(reminderTimer);
      reminderTimer = window.setTimeout(
        () => showReminder(reminder),
        reminder.deliverAt.getTime() - Date.now(),
      );
    },
    cancelReminder: async () => window.clearTimeout(reminderTimer),
    subscribeToPresses(listener) {
      pressListener = listener;
      return () => {
        pressListener = undefined;
      };
    },
  },
};
