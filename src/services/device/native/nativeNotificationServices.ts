import type { NotificationServices } from '../notificationServices';

export const nativeNotificationServices: NotificationServices = {};
