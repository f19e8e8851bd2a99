import { PASSCODE_LENGTH, PASSCODE_TTL_MINUTES } from '@wardtally/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import ErrorNotice from '../../components/ErrorNotice';
import FormTextField from '../../components/FormTextField';
import { typography } from '../../config/theme';
import type { SignInFlow } from '../../hooks/auth/useSignIn';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';

export default function PasscodeStep({
  flow,
}: {
  flow: SignInFlow;
}): ReactElement {
  const {
    form,
    channel,
    signInWithPasscode,
    sendPasscode,
    resendDelaySeconds,
  } = flow;
  useAndroidBackButton(flow.returnToEmail);
  const confirmation =
    channel === 'sms'
      ? 'We texted a passcode to the mobile number that your institution has for you.'
      : `We sent a passcode to ${form.getValues('email').trim()}`;

  return (
    <>
      <AppText isCentered>{confirmation}</AppText>
      <FormTextField
        control={form.control}
        name="passcode"
        label="Passcode"
        hint={`${PASSCODE_LENGTH} digits, good for ${PASSCODE_TTL_MINUTES} minutes.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={flow.changePasscode}
        onSubmitEditing={() => signInWithPasscode.run()}
        style={styles.passcode}
      />
      <ErrorNotice error={flow.error} />
      <Button
        label="Sign in"
        isLoading={signInWithPasscode.isPending}
        onPress={signInWithPasscode.run}
      />
      <ButtonRow>
        <Button
          label="Change email"
          variant="text"
          isCompact
          onPress={flow.returnToEmail}
        />
        <Button
          label={
            resendDelaySeconds > 0
              ? `Resend in ${resendDelaySeconds} s`
              : 'Resend passcode'
          }
          variant="text"
          isCompact
          isDisabled={resendDelaySeconds > 0}
          isLoading={sendPasscode.isPending}
          onPress={() => sendPasscode.run(channel)}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  passcode: { ...typography.figure, letterSpacing: 6, textAlign: 'center' },
});
