import {
  useReminders,
  type RootNavigation,
} from '../../hooks/notifications/useReminders';

/** A separate component, so that a changed count does not re-render the navigator. */
export default function ReminderHost({
  navigation,
}: {
  navigation: RootNavigation;
}): null {
  useReminders(navigation);
  return null;
}
