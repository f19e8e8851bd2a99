import {
  CommonActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { listLinks } from '../../config/screens';
import {
  clearReminderAndBadge,
  setReminderAndBadge,
  summarizePendingWork,
} from '../../services/notifications/reminders';
import type { RouteParams } from '../../types/navigation';
import { usePendingCounts } from '../usePendingCounts';
import { useServices } from '../useServices';
import { useSession } from '../useSession';
import { useReminderSettings } from './useReminderSettings';

export type RootNavigation = NavigationContainerRef<RouteParams>;

function useOnReturnToHome(
  navigation: RootNavigation,
  callback: () => void,
): void {
  const runCallback = useEffectEvent(callback);
  useEffect(() => {
    let wasOnHome = true;
    return navigation.addListener('state', () => {
      const isOnHome = navigation.getCurrentRoute()?.name === 'Home';
      if (isOnHome && !wasOnHome) {
        runCallback();
      }
      wasOnHome = isOnHome;
    });
  }, [navigation]);
}

/** Keeps the app badge and the daily reminder equal to the counts on Home. */
export function useReminders(navigation: RootNavigation): void {
  const { notifications } = useServices();
  const links = listLinks(useSession().user.role);
  const { settings, setEnabled } = useReminderSettings();
  const { body, pendingCount, screenName } = summarizePendingWork(
    usePendingCounts(),
    links,
  );
  const isActive = settings?.isActive;

  useEffect(() => {
    if (isActive && pendingCount > 0) {
      setReminderAndBadge(notifications, { body, pendingCount, screenName });
    } else if (isActive !== undefined) {
      clearReminderAndBadge(notifications);
    }
  }, [notifications, isActive, body, pendingCount, screenName]);

  // A reminder first becomes useful when the user leaves work unfinished.
  useOnReturnToHome(navigation, () => {
    if (settings?.shouldRequestPermission && pendingCount > 0) {
      setEnabled(true);
    }
  });

  const openScreen = useEffectEvent((name: string) => {
    if (links.some(link => link.name === name)) {
      navigation.dispatch(
        CommonActions.navigate(name, undefined, { pop: true }),
      );
    }
  });
  useEffect(
    () => notifications.subscribeToPresses(name => openScreen(name)),
    [notifications],
  );
}
