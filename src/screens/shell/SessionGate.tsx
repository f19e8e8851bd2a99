import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Logo from '../../components/Logo';
import { colors } from '../../config/theme';
import { useClearDeviceOnSignOut } from '../../hooks/useClearDeviceOnSignOut';
import {
  SessionContext,
  SessionManagerContext,
  useSessionManager,
} from '../../hooks/useSession';
import { useSessionStartup } from '../../hooks/useSessionStartup';
import SignInScreen from '../auth/SignInScreen';
import AppNavigator from './AppNavigator';

function SessionContent(): ReactElement {
  const { session, hasExpired } = useStore(useSessionManager().state);
  useClearDeviceOnSignOut();
  if (!session) {
    return <SignInScreen hasExpired={hasExpired} />;
  }
  return (
    <SessionContext value={session} key={session.user.id}>
      <QueryClientProvider client={session.queryClient}>
        <AppNavigator />
      </QueryClientProvider>
    </SessionContext>
  );
}

/** Shows the logo during start-up, then either Sign in or the signed-in app. */
export default function SessionGate(): ReactElement {
  const manager = useSessionStartup();
  if (!manager) {
    return (
      <View style={styles.splash}>
        <Logo size={120} />
      </View>
    );
  }
  return (
    <SessionManagerContext value={manager}>
      <SessionContent />
    </SessionManagerContext>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});
