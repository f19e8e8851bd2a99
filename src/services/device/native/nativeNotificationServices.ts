// The only module that imports Notifee.
import notifee, {
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import { colors } from '../../../config/theme';
import type { NotificationServices, Reminder } from '../notificationServices';

const REMINDER_ID = 'pending-work';

const pressListeners = new Set<(screenName: string) => void>();

function reportPress(notification: Notification | undefined): void {
  const screenName = notification?.data?.screenName;
  if (typeof screenName === 'string') {
    pressListeners.forEach(listener => listener(screenName));
  }
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) {
    reportPress(detail.notification);
  }
}

/** Notifee requires this to be called from the entry point, outside React. */
export function registerBackgroundNotificationHandler(): void {
  notifee.onBackgroundEvent(handleEvent);
}

async function scheduleReminder(reminder: Reminder): Promise<void> {
  const channelId = await notifee.createChannel({
    id: REMINDER_ID,
    name: 'Pending work',
  });
  await notifee.createTriggerNotification(
    {
      id: REMINDER_ID,
      title: reminder.title,
      body: reminder.body,
      data: { screenName: reminder.screenName },
      android: {
        channelId,
        smallIcon: 'ic_notification',
        color: colors.brand,
        // Android launchers take the badge from the notification.
        badgeCount: reminder.pendingCount,
        pressAction: { id: 'default' },
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.deliverAt.getTime(),
      repeatFrequency: RepeatFrequency.DAILY,
    },
  );
}

export const nativeNotificationServices: NotificationServices = {
  preferenceStore: AsyncStorage,
  notifications: {
    async hasPermission() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    requestPermission: () => notifee.requestPermission(),
    openSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),
    setBadgeCount: count => notifee.setBadgeCount(count),
    scheduleReminder,
    cancelReminder: () => notifee.cancelNotification(REMINDER_ID),
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      const unsubscribe = notifee.onForegroundEvent(handleEvent);
      notifee
        .getInitialNotification()
        .then(initial => reportPress(initial?.notification));
      return () => {
        pressListeners.delete(listener);
        unsubscribe();
      };
    },
  },
};
