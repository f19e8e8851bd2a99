/** The notification state of a phone whose user answers the prompt at once. */
class TestNotifications {
  isPermitted = false;
  grantsPermission = true;
  promptCount = 0;
  badgeCount = 0;
  reminder = null;
  pressListener = null;
  openSettings = jest.fn(async () => {});

  async hasPermission() {
    return this.isPermitted;
  }

  async requestPermission() {
    this.promptCount += 1;
    this.isPermitted = this.grantsPermission;
  }

  async setBadgeCount(count) {
    this.badgeCount = count;
  }

  async scheduleReminder(reminder) {
    this.reminder = reminder;
  }

  async cancelReminder() {
    this.reminder = null;
  }

  subscribeToPresses(listener) {
    this.pressListener = listener;
    return () => (this.pressListener = null);
  }

  pressReminder() {
    this.pressListener(this.reminder.screenName);
  }
}

export function createTestNotificationServices() {
  const preferences = new Map();
  return {
    notifications: new TestNotifications(),
    preferenceStore: {
      getItem: async key => preferences.get(key) ?? null,
      setItem: async (key, value) => preferences.set(key, value),
    },
  };
}
