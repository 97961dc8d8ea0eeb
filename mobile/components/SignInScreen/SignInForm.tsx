import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TextField } from '@/components/Fields/TextField';
import { Banner } from '@/components/Kit/Banner';
import { Button } from '@/components/Kit/Button';
import { Segments } from '@/components/Kit/Segments';
import { Text } from '@/components/Kit/Text';
import { isTemporary } from '@/lib/api/errors';
import { serverAddressIsEditable } from '@/lib/device/serverAddress';
import { useSignInScreen } from '@/lib/hooks/useSignInScreen';
import { styles } from './style';

const METHODS = [
  { value: 'askForCode', label: 'One-time code' },
  { value: 'enterPassword', label: 'Password' },
] as const;

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

export function SignInForm(): ReactElement {
  const { form, step, goTo, sent, busy, failure, submit, resendCode } = useSignInScreen();
  const field = { control: form.control, onSubmitEditing: submit, returnKeyType: 'go' } as const;
  const newCode = sent?.again ? 'A new code' : 'A six-digit code';

  return (
    <View style={styles.form}>
      {step === 'enterCode' ? (
        <>
          <Text tone="secondary" aria-live="polite">
            {sent?.delivery === 'console'
              ? `${newCode} for ${sent.email} is in the server's console, since it has no mail set up.`
              : `${newCode} is on its way to ${sent?.email}.`}
          </Text>
          <TextField
            {...field}
            name="code"
            label="Code"
            autoFocus
            inputMode="numeric"
            autoComplete="one-time-code"
          />
        </>
      ) : (
        <>
          <Segments label="Sign-in method" options={METHODS} value={step} onChange={goTo} />
          <TextField
            {...field}
            {...verbatim}
            name="email"
            label="E-mail"
            inputMode="email"
            autoComplete="email"
          />
          {step === 'enterPassword' && (
            <TextField
              {...field}
              name="password"
              label="Password"
              hint="New here, or forgotten it? Sign in with a code, then set one in Settings."
              secure
              autoComplete="current-password"
            />
          )}
          {serverAddressIsEditable && (
            <TextField {...field} {...verbatim} name="serverUrl" label="Server address" inputMode="url" />
          )}
        </>
      )}
      {failure && (
        <Banner
          tone="loss"
          title={failure.error.message}
          action={isTemporary(failure.error) ? { label: 'Retry', onPress: failure.retry } : undefined}
        />
      )}
      <Button label={step === 'askForCode' ? 'Send code' : 'Sign in'} loading={busy} onPress={submit} />
      {step === 'enterCode' && (
        <View style={styles.alternatives}>
          <Button variant="text" label="Change e-mail" disabled={busy} onPress={() => goTo('askForCode')} />
          <Button variant="text" label="Send a new code" disabled={busy} onPress={resendCode} />
        </View>
      )}
    </View>
  );
}
