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
  flow: { form, sendPasscode },
  hasExpired,
}: EmailStepProps): ReactElement {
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
        onSubmitEditing={() => sendPasscode.run()}
      />
      <ErrorNotice error={sendPasscode.error} />
      <Button
        label="Send me a passcode"
        isLoading={sendPasscode.isPending}
        onPress={sendPasscode.run}
      />
    </>
  );
}
