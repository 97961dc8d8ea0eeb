import * as LocalAuthentication from 'expo-local-authentication';

export type PromptResult = 'passed' | 'failed' | 'lockedOut' | 'cancelled' | 'unavailable';

const RESULT_OF_ERROR: Partial<Record<LocalAuthentication.LocalAuthenticationError, PromptResult>> = {
  lockout: 'lockedOut',
  user_cancel: 'cancelled',
  system_cancel: 'cancelled',
  app_cancel: 'cancelled',
  user_fallback: 'cancelled',
  timeout: 'cancelled',
  not_available: 'unavailable',
  not_enrolled: 'unavailable',
  passcode_not_set: 'unavailable',
};

export async function hasBiometrics(): Promise<boolean> {
  return (await LocalAuthentication.hasHardwareAsync()) && LocalAuthentication.isEnrolledAsync();
}

/** True with a passcode alone, so that removing a fingerprint does not switch the lock off. */
export async function canIdentifyOwner(): Promise<boolean> {
  return (await LocalAuthentication.getEnrolledLevelAsync()) !== LocalAuthentication.SecurityLevel.NONE;
}

export async function promptForOwner(promptMessage: string): Promise<PromptResult> {
  const result = await LocalAuthentication.authenticateAsync({ promptMessage, disableDeviceFallback: false });
  return result.success ? 'passed' : (RESULT_OF_ERROR[result.error] ?? 'failed');
}
