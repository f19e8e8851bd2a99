import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { listScreens } from '../../config/screens';
import { useSession } from '../../hooks/useSession';
import { useSyncTriggers } from '../../hooks/useSyncTriggers';
import type { RouteParams } from '../../types/navigation';
import ReminderHost from './ReminderHost';
import ScreenErrorScreen from './ScreenErrorScreen';
import SideMenuHost from './SideMenuHost';

const Stack = createNativeStackNavigator<RouteParams>();

function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={ScreenErrorScreen}>
      {children}
    </ErrorBoundary>
  );
}

export default function AppNavigator(): ReactElement {
  const { user } = useSession();
  const navigation = useNavigationContainerRef<RouteParams>();
  const [isReady, setIsReady] = useState(false);
  useSyncTriggers();

  return (
    <SideMenuHost navigation={navigation}>
      <NavigationContainer ref={navigation} onReady={() => setIsReady(true)}>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={renderScreenLayout}
        >
          {listScreens(user.role).map(({ name, getComponent }) => (
            <Stack.Screen key={name} name={name} getComponent={getComponent} />
          ))}
        </Stack.Navigator>
        {isReady && (
          <ErrorBoundary fallback={null}>
            <ReminderHost navigation={navigation} />
          </ErrorBoundary>
        )}
      </NavigationContainer>
    </SideMenuHost>
  );
}
