import type { ServerOptions } from '@family-office/core/schemas/auth';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { toApiError, type ApiError } from '@/lib/api/errors';
import { send } from '@/lib/api/http';
import { signInSchemas, type SignInStep, type SignInValues } from '@/lib/forms/signInForm';
import { useSchemaForm, type SchemaForm } from '@/lib/forms/useSchemaForm';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { signIn } from '@/store/session/lifecycle';

interface SignInController {
  form: SchemaForm<SignInValues, SignInValues>;
  step: SignInStep;
  goTo: (step: SignInStep) => void;
  /** Where the last code went. */
  sent: { email: string; delivery: ServerOptions['codeDelivery']; again: boolean } | undefined;
  busy: boolean;
  failure: { error: ApiError; retry: () => void } | undefined;
  submit: () => void;
  resendCode: () => void;
}

export function useSignInScreen(): SignInController {
  const dispatch = useAppDispatch();
  const serverUrl = useAppSelector((state) => state.connection.serverUrl);
  const [step, setStep] = useState<SignInStep>('askForCode');
  const [sent, setSent] = useState<SignInController['sent']>();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<SignInController['failure']>();
  const form = useSchemaForm<SignInValues, SignInValues>(signInSchemas[step], {
    serverUrl,
    email: '',
    code: '',
    password: '',
  });

  async function attempt(request: () => Promise<void>, retry: () => void): Promise<void> {
    if (busy) return;
    setBusy(true);
    setFailure(undefined);
    await request().catch((error: unknown) => setFailure({ error: toApiError(error), retry }));
    setBusy(false);
  }

  function goTo(next: SignInStep): void {
    form.reset({ ...form.getValues(), code: '', password: '' });
    setFailure(undefined);
    setStep(next);
  }

  async function sendCode({ serverUrl: address, email }: SignInValues): Promise<void> {
    const [{ codeDelivery }] = await Promise.all([
      send<ServerOptions>(address, { path: '/auth/options' }),
      send(address, { method: 'POST', path: '/auth/code', body: { email } }),
    ]);
    setSent({ email, delivery: codeDelivery, again: step === 'enterCode' });
    goTo('enterCode');
  }

  function enter({ serverUrl: address, email, code, password }: SignInValues): Promise<void> {
    const proof = step === 'enterCode' ? { code } : { password };
    return dispatch(signIn(address, { email, ...proof, timezone: getCalendars()[0]?.timeZone ?? undefined }));
  }

  function submit(): void {
    void form.handleSubmit((values) =>
      attempt(() => (step === 'askForCode' ? sendCode(values) : enter(values)), submit),
    )();
  }

  function resendCode(): void {
    void attempt(() => sendCode(signInSchemas.askForCode.parse(form.getValues())), resendCode);
  }

  return { form, step, goTo, sent, busy, failure, submit, resendCode };
}
