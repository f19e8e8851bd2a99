import type { ReactElement } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import FormTextField from '../../components/FormTextField';
import Notice from '../../components/Notice';
import type { SignInFlow } from '../../hooks/auth/useSignIn';

interface EmailStepProps {
  flow: SignInFlow;
  hasExpired: boolean;
}

export default function EmailStep({
  flow,
  hasExpired,
}: EmailStepProps): ReactElement {
  const { form, channel, sendPasscode, signInWithPasskey } = flow;
  return (
    <>
      <AppText isCentered>Sign in with your institution email</AppText>
      {hasExpired && (
        <Notice
          tone="planned"
          message="Your session has ended. Anything unsent is kept, and is sent when you sign in."
        />
      )}
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        placeholder="name@hospital.org"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => sendPasscode.run('email')}
      />
      <ErrorNotice error={flow.error} />
      <Button
        label="Send me a passcode"
        isLoading={sendPasscode.isPending && channel === 'email'}
        onPress={() => sendPasscode.run('email')}
      />
      {flow.isPasskeyOffered && (
        <Button
          label="Use a passkey"
          icon="key-variant"
          variant="secondary"
          isLoading={signInWithPasskey.isPending}
          onPress={signInWithPasskey.run}
        />
      )}
      {flow.isSmsOffered && (
        <Button
          label="Text me a passcode instead"
          variant="text"
          isCompact
          isLoading={sendPasscode.isPending && channel === 'sms'}
          onPress={() => sendPasscode.run('sms')}
        />
      )}
    </>
  );
}
