export interface Reminder {
  title: string;
  body: string;
  pendingCount: number;
  /** The screen that a press opens. */
  screenName: string;
  /** The first delivery. The reminder then repeats daily. */
  deliverAt: Date;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt, unless the user has already decided. */
  requestPermission(): Promise<unknown>;
  openSettings(): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  /** Replaces the scheduled reminder, so that there is at most one. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  /** Also removes a reminder that was already delivered. */
  cancelReminder(): Promise<void>;
  /** Also reports the press that launched the app. Returns the unsubscribe function. */
  subscribeToPresses(listener: (screenName: string) => void): () => void;
}

/** The part of AsyncStorage that the app uses. */
export interface PreferenceStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface NotificationServices {
  notifications: Notifications;
  preferenceStore: PreferenceStore;
}
