import { zodResolver } from '@hookform/resolvers/zod';
import {
  PASSCODE_LENGTH,
  signInRequestSchema,
  type SignInRequest,
} from '@wardtally/domain';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { showSuccessToast } from '../../services/toast';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useCountdown } from '../useCountdown';
import { useServices } from '../useServices';
import { useSessionManager } from '../useSession';

// Keeps impatient taps from using up the five sends allowed per hour.
const RESEND_DELAY_SECONDS = 30;

export interface SignInFlow {
  step: 'email' | 'passcode';
  form: UseFormReturn<SignInRequest>;
  resendDelaySeconds: number;
  sendPasscode: AsyncAction;
  signIn: AsyncAction;
  changePasscode(text: string): void;
  returnToEmail(): void;
}

/** Accepts pasted text, such as "1234 5678" or the whole message. */
function extractPasscode(text: string): string {
  const wholePasscode = text.match(new RegExp(`\\d{${PASSCODE_LENGTH}}`))?.[0];
  return wholePasscode ?? text.replace(/\D/g, '').slice(0, PASSCODE_LENGTH);
}

export function useSignIn(): SignInFlow {
  const { auth } = useServices().apiClient;
  const sessionManager = useSessionManager();
  const [step, setStep] = useState<SignInFlow['step']>('email');
  const resendCountdown = useCountdown();
  const form = useForm<SignInRequest>({
    defaultValues: { email: '', passcode: '' },
    resolver: zodResolver(signInRequestSchema),
  });

  const signIn = useAsyncAction(() =>
    form.handleSubmit(async request =>
      sessionManager.signIn(await auth.signIn(request)),
    )(),
  );

  const sendPasscode = useAsyncAction(async () => {
    if (!(await form.trigger('email'))) {
      return;
    }
    signIn.clearError();
    await auth.requestPasscode({ email: form.getValues('email') });
    if (step === 'passcode') {
      showSuccessToast('A new passcode is on its way');
    }
    form.resetField('passcode');
    resendCountdown.start(RESEND_DELAY_SECONDS);
    setStep('passcode');
  });

  function changePasscode(text: string): void {
    const passcode = extractPasscode(text);
    const hasChanged = passcode !== form.getValues('passcode');
    form.setValue('passcode', passcode);
    if (hasChanged && passcode.length === PASSCODE_LENGTH) {
      signIn.run();
    }
  }

  function returnToEmail(): void {
    signIn.clearError();
    sendPasscode.clearError();
    setStep('email');
  }

  return {
    step,
    form,
    resendDelaySeconds: resendCountdown.secondsLeft,
    sendPasscode,
    signIn,
    changePasscode,
    returnToEmail,
  };
}
