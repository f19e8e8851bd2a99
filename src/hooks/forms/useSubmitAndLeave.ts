import { CommonActions } from '@react-navigation/native';
import { getOutboxKind } from '../../services/outbox/kinds';
import type { OutboxRequest } from '../../services/outbox/types';
import { showErrorToast, showSubmitToast } from '../../services/toast';
import { useAppNavigation } from '../useAppNavigation';
import type { DiscardGuard } from '../useDiscardGuard';
import { useSession } from '../useSession';

interface FormSubmission {
  requests: readonly OutboxRequest[];
  /** The toast for a write that the server accepts. Omit for no toast. */
  sentMessage?: string;
  /** Goes back by default. */
  navigate?(): void;
}

/**
 * Closes a form as soon as its requests are stored on the device, whatever the
 * network does. If the server rejects them at once, the form opens again with
 * its input and the message.
 */
export function useSubmitAndLeave({
  leaveScreen,
}: DiscardGuard): (submission: FormSubmission) => Promise<void> {
  const { outbox } = useSession();
  const navigation = useAppNavigation();
  const getTopRouteKey = (): string | undefined =>
    navigation.getState().routes.at(-1)?.key;

  return async ({ requests, sentMessage, navigate }) => {
    const items = await outbox.enqueueRequests(requests);
    const wasFormOpen = navigation.isFocused();
    const routesBelowForm = navigation
      .getState()
      .routes.slice(0, -1)
      .map(({ key, name, params }) => ({ key, name, params }));
    leaveScreen(navigate);
    const nextRouteKey = getTopRouteKey();

    outbox.waitForResponse(items).then(({ outcome, rejection }) => {
      if (!rejection) {
        if (sentMessage) {
          showSubmitToast(outcome, sentMessage);
        }
        return;
      }
      const { item, error } = rejection;
      const editRoute = getOutboxKind(item.kind).getEditRoute?.(item);
      if (editRoute && wasFormOpen && getTopRouteKey() === nextRouteKey) {
        const routes = [...routesBelowForm, editRoute];
        navigation.dispatch(
          CommonActions.reset({ index: routes.length - 1, routes }),
        );
      } else {
        showErrorToast(error);
      }
    });
  };
}
