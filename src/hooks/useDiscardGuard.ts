import {
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { DiscardDialogProps } from '../components/DiscardDialog';
import { useAppNavigation } from './useAppNavigation';
import { useIsMenuShown } from './useMenuContext';

export interface DiscardGuard {
  dialogProps: DiscardDialogProps;
  /** Leaves without asking, as after a save. Goes back by default. */
  leaveScreen(navigate?: () => void): void;
}

/** Asks before a changed form is left by any means, Android's back button too. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useAppNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isMenuShown = useIsMenuShown();
  const isLeaving = useRef(false);

  // A dialog cannot be presented from a screen that another one covers.
  function returnToForm(): void {
    const { routes, index } = navigation.getState();
    const coveringCount =
      index - routes.findIndex(({ key }) => key === route.key);
    if (coveringCount > 0) {
      navigation.pop(coveringCount);
    }
  }

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaving.current) {
      navigation.dispatch(data.action);
    } else {
      returnToForm();
      setBlockedAction(data.action);
    }
  });

  return {
    dialogProps: {
      // iOS cannot present a dialog while the menu is closing.
      isVisible: blockedAction !== undefined && !isMenuShown,
      onCancel: () => setBlockedAction(undefined),
      onConfirm() {
        setBlockedAction(undefined);
        if (blockedAction) {
          isLeaving.current = true;
          navigation.dispatch(blockedAction);
        }
      },
    },
    leaveScreen(navigate = navigation.goBack) {
      // The user may have left while the save was in progress.
      if (navigation.isFocused()) {
        isLeaving.current = true;
        navigate();
      }
    },
  };
}
