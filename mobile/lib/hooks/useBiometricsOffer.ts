import { useEffect } from 'react';
import { useConfirm } from '@/components/Kit/Confirm';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { biometricsOffered } from '@/store/session/slice';
import { useBiometrics } from './useBiometrics';

/** Offers the lock once for each user and device. */
export function useBiometricsOffer(): void {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { available, enabled, setEnabled } = useBiometrics();
  const offered = useAppSelector((state) => state.session.habits.biometricsOffered);

  useEffect(() => {
    if (offered || !available) return;
    dispatch(biometricsOffered());
    if (enabled) return;
    void confirm({
      title: 'Unlock with biometrics?',
      message:
        'Your face or fingerprint is asked for when the app opens, and after some time in the background.',
      confirmLabel: 'Turn on',
      cancelLabel: 'Not now',
    }).then((accepted) => (accepted ? setEnabled(true) : undefined));
  }, [available, confirm, dispatch, enabled, offered, setEnabled]);
}
