import { formatCount } from '@wardtally/domain';
import { addDays } from 'date-fns/addDays';
import type { NamedLink, PendingCounts } from '../../types/screenDefinition';
import type { Notifications, Reminder } from '../device/notificationServices';
import { fromDeviceLocal, toDeviceLocal } from '../deviceTime';
import { SerialQueue } from '../SerialQueue';

/** A fixed time of day, so that rescheduling never causes a second reminder. */
export const REMINDER_TIME = '18:00';

export type PendingSummary = Pick<
  Reminder,
  'body' | 'pendingCount' | 'screenName'
>;

// Scheduling takes several native calls, which a later clear must not overtake.
const updateQueue = new SerialQueue();

/** The user did not start this update, and the next change or launch repeats it. */
function ignoreUpdateError(): void {}

function getNextReminderTime(now: Date): Date {
  const todaysTime = fromDeviceLocal({
    date: toDeviceLocal(now).date,
    time: REMINDER_TIME,
  });
  return todaysTime > now ? todaysTime : addDays(todaysTime, 1);
}

/** Uses only screen labels and counts, because a lock screen shows the text. */
export function summarizePendingWork(
  counts: PendingCounts,
  links: readonly NamedLink[],
): PendingSummary {
  const pendingLinks = links
    .map(link => ({ ...link, count: counts[link.name] ?? 0 }))
    .filter(link => link.count > 0);
  return {
    body: pendingLinks.map(link => `${link.label}: ${link.count}`).join(' · '),
    pendingCount: pendingLinks.reduce((sum, link) => sum + link.count, 0),
    screenName: pendingLinks.length === 1 ? pendingLinks[0].name : 'Home',
  };
}

export function setReminderAndBadge(
  notifications: Notifications,
  summary: PendingSummary,
): void {
  updateQueue
    .runTask(async () => {
      await notifications.setBadgeCount(summary.pendingCount);
      await notifications.scheduleReminder({
        ...summary,
        title: `You have ${formatCount(summary.pendingCount, 'pending item')}`,
        deliverAt: getNextReminderTime(new Date()),
      });
    })
    .catch(ignoreUpdateError);
}

export function clearReminderAndBadge(notifications: Notifications): void {
  updateQueue
    .runTask(async () => {
      await notifications.cancelReminder();
      await notifications.setBadgeCount(0);
    })
    .catch(ignoreUpdateError);
}
