import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import Screen from '../../components/Screen';
import AppErrorScreen from './AppErrorScreen';

/** Replaces one screen that threw, and keeps Back and the menu available. */
export default function ScreenErrorScreen(props: FallbackProps): ReactElement {
  return (
    <Screen title="Wardtally">
      <AppErrorScreen {...props} />
    </Screen>
  );
}
