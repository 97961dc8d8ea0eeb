import type { PromptResult } from './biometrics';

export async function hasBiometrics(): Promise<boolean> {
  return false;
}

export async function canIdentifyOwner(): Promise<boolean> {
  return false;
}

export async function promptForOwner(): Promise<PromptResult> {
  return 'unavailable';
}
