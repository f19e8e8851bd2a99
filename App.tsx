import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import ToastHost from './src/components/ToastHost';
import { ServicesContext } from './src/hooks/useServices';
import AppErrorScreen from './src/screens/shell/AppErrorScreen';
import SessionGate from './src/screens/shell/SessionGate';
import type { AppServices } from './src/services/appServices';

interface AppProps {
  services: AppServices;
}

export default function App({ services }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="dark-content" />
        <ServicesContext value={services}>
          <ErrorBoundary FallbackComponent={AppErrorScreen}>
            <SessionGate />
          </ErrorBoundary>
        </ServicesContext>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
