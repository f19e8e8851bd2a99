import { zodResolver } from '@hookform/resolvers/zod';
import {
  PASSCODE_LENGTH,
  passcodeSignInRequestSchema,
  type PasscodeChannel,
  type PasscodeSignInRequest,
  type SignInRequest,
} from '@wardtally/domain';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { showSuccessToast } from '../../services/toast';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useCountdown } from '../useCountdown';
import { useServices } from '../useServices';
import { useSessionManager } from '../useSession';
import { useIsSmsOffered } from './useIsSmsOffered';

// Keeps repeated taps from using up the five sends allowed per hour.
const RESEND_DELAY_SECONDS = 30;

export interface SignInFlow {
  step: 'email' | 'passcode';
  form: UseFormReturn<PasscodeSignInRequest>;
  /** The channel of the latest request for a passcode. */
  channel: PasscodeChannel;
  isSmsOffered: boolean;
  isPasskeyOffered: boolean;
  resendDelaySeconds: number;
  /** The error of the latest action. */
  error: Error | null;
  sendPasscode: AsyncAction<[PasscodeChannel]>;
  signInWithPasscode: AsyncAction;
  signInWithPasskey: AsyncAction;
  changePasscode(text: string): void;
  returnToEmail(): void;
}

/** Accepts pasted text, such as "1234 5678" or the whole message. */
function extractPasscode(text: string): string {
  const wholePasscode = text.match(new RegExp(`\\d{${PASSCODE_LENGTH}}`))?.[0];
  return wholePasscode ?? text.replace(/\D/g, '').slice(0, PASSCODE_LENGTH);
}

export function useSignIn(): SignInFlow {
  const { apiClient, passkeyAuthenticator, deviceName } = useServices();
  const { auth } = apiClient;
  const sessionManager = useSessionManager();
  const isSmsOffered = useIsSmsOffered();
  const [step, setStep] = useState<SignInFlow['step']>('email');
  const [channel, setChannel] = useState<PasscodeChannel>('email');
  const [error, setError] = useState<Error | null>(null);
  const resendCountdown = useCountdown();
  const form = useForm<PasscodeSignInRequest>({
    defaultValues: { email: '', passcode: '' },
    resolver: zodResolver(passcodeSignInRequestSchema),
  });

  async function signIn(request: SignInRequest): Promise<void> {
    await sessionManager.signIn(await auth.signIn({ ...request, deviceName }));
  }

  const signInWithPasscode = useAsyncAction(() => {
    setError(null);
    return form.handleSubmit(signIn)();
  }, setError);

  // A passkey identifies its account, so the email may be left empty.
  const signInWithPasskey = useAsyncAction(async () => {
    setError(null);
    form.clearErrors();
    const email = form.getValues('email').trim() || undefined;
    if (email && !(await form.trigger('email'))) {
      return;
    }
    const options = await auth.startPasskeySignIn();
    const passkey = await passkeyAuthenticator.getAssertion(options);
    if (passkey) {
      await signIn({ email, passkey });
    }
  }, setError);

  const sendPasscode = useAsyncAction(async (nextChannel: PasscodeChannel) => {
    setError(null);
    setChannel(nextChannel);
    if (!(await form.trigger('email'))) {
      return;
    }
    const email = form.getValues('email');
    await auth.requestPasscode({ email, channel: nextChannel });
    if (step === 'passcode') {
      showSuccessToast('A new passcode is on its way');
    }
    form.resetField('passcode');
    resendCountdown.start(RESEND_DELAY_SECONDS);
    setStep('passcode');
  }, setError);

  function changePasscode(text: string): void {
    const passcode = extractPasscode(text);
    const hasChanged = passcode !== form.getValues('passcode');
    form.setValue('passcode', passcode);
    if (hasChanged && passcode.length === PASSCODE_LENGTH) {
      signInWithPasscode.run();
    }
  }

  function returnToEmail(): void {
    setError(null);
    setStep('email');
  }

  return {
    step,
    form,
    channel,
    isSmsOffered,
    isPasskeyOffered: passkeyAuthenticator.isSupported(),
    resendDelaySeconds: resendCountdown.secondsLeft,
    error,
    sendPasscode,
    signInWithPasscode,
    signInWithPasskey,
    changePasscode,
    returnToEmail,
  };
}
