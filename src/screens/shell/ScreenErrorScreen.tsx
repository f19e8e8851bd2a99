import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import Screen from '../../components/Screen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import AppErrorScreen from './AppErrorScreen';

/** Replaces one screen that threw, and keeps Back and the menu available. */
export default function ScreenErrorScreen(props: FallbackProps): ReactElement {
  const canGoBack = useAppNavigation().canGoBack();
  return (
    <Screen title="Wardtally" leftButton={canGoBack ? undefined : false}>
      <AppErrorScreen {...props} />
    </Screen>
  );
}
