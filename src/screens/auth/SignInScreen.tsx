import type { ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Logo from '../../components/Logo';
import { colors, spacing } from '../../config/theme';
import { useSignIn } from '../../hooks/auth/useSignIn';
import EmailStep from './EmailStep';
import PasscodeStep from './PasscodeStep';

export default function SignInScreen({
  hasExpired,
}: {
  hasExpired: boolean;
}): ReactElement {
  const flow = useSignIn();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView style={styles.screen}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Logo size={112} />
          <AppText variant="display" role="heading" isCentered>
            Wardtally
          </AppText>
          {flow.step === 'email' ? (
            <EmailStep flow={flow} hasExpired={hasExpired} />
          ) : (
            <PasscodeStep flow={flow} />
          )}
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
});
