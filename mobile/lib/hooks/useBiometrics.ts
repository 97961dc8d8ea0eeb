import { useCallback } from 'react';
import { canIdentifyOwner, hasBiometrics, promptForOwner } from '@/lib/device/biometrics';
import { showToast } from '@/lib/toast';
import { useDeviceAnswer } from './useDeviceAnswer';
import { useMe } from './useMe';
import { useUpdateMe } from './useUpdateMe';

interface Biometrics {
  /** Undefined until the device has answered. */
  available: boolean | undefined;
  enabled: boolean;
  setEnabled: (enabled: boolean) => Promise<void>;
}

export function useBiometrics(): Biometrics {
  const enabled = useMe().biometricEnabled;
  const enrolled = useDeviceAnswer(hasBiometrics);
  const hasPasscode = useDeviceAnswer(canIdentifyOwner);
  const updateMe = useUpdateMe();

  const setEnabled = useCallback(
    async (biometricEnabled: boolean) => {
      // Asked both ways: on, to prove that it works; off, so that a borrowed phone cannot drop the lock.
      const result = await promptForOwner(
        biometricEnabled ? 'Turn on biometric unlock' : 'Turn off biometric unlock',
      );
      if (result === 'passed') await updateMe({ biometricEnabled });
      else if (result !== 'cancelled')
        showToast({ message: 'Not recognised, so nothing changed.', tone: 'error' });
    },
    [updateMe],
  );

  // A lock that now rests on the passcode alone must still be possible to turn off.
  return { available: enabled ? hasPasscode : enrolled, enabled, setEnabled };
}
