import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { hideFromAppSwitcher } from '@/lib/device/appSwitcher';
import { canIdentifyOwner } from '@/lib/device/biometrics';
import { currentMoment, mustLock, type Moment } from '@/lib/timeAway';
import { useAppDispatch } from '@/store/hooks';
import { appLocked } from '@/store/lock/slice';
import { useDeviceAnswer } from './useDeviceAnswer';
import { useMe } from './useMe';

/** Locks the app after its time in the background. `covered` is true while it is not in front. */
export function useAutoLock(): { covered: boolean } {
  const dispatch = useAppDispatch();
  const { biometricEnabled, lockTimeoutMin } = useMe();
  const guarded = useDeviceAnswer(canIdentifyOwner) === true && biometricEnabled;
  const [inFront, setInFront] = useState(true);
  const leftAt = useRef<Moment | undefined>(undefined);

  useEffect(() => (guarded ? hideFromAppSwitcher() : undefined), [guarded]);

  // Time away is measured even with the lock off, since another device may turn it on meanwhile.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') leftAt.current ??= currentMoment();
      if (state === 'active') {
        if (guarded && leftAt.current && mustLock(leftAt.current, currentMoment(), lockTimeoutMin))
          dispatch(appLocked());
        leftAt.current = undefined;
      }
      setInFront(state === 'active');
    });
    return () => subscription.remove();
  }, [dispatch, guarded, lockTimeoutMin]);

  return { covered: guarded && !inFront };
}
