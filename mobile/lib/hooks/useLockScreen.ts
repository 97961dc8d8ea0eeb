import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { askToUnlock, MAX_FAILURES } from '@/store/lock/unlocking';
import { forceSignOut } from '@/store/session/lifecycle';

interface LockScreenController {
  /** Undefined until a try has failed. */
  triesLeft: number | undefined;
  unlock: () => void;
  signInInstead: () => void;
}

export function useLockScreen(): LockScreenController {
  const dispatch = useAppDispatch();
  const failures = useAppSelector((state) => state.lock.failures);
  const asking = useRef(false);

  const unlock = useCallback(() => {
    if (asking.current) return;
    asking.current = true;
    void dispatch(askToUnlock()).finally(() => {
      asking.current = false;
    });
  }, [dispatch]);

  // Asks once by itself, as soon as the app is in front: the system may have started it in the background.
  useEffect(() => {
    if (AppState.currentState !== 'background') return unlock();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      unlock();
    });
    return () => subscription.remove();
  }, [unlock]);

  return {
    triesLeft: failures > 0 ? MAX_FAILURES - failures : undefined,
    unlock,
    signInInstead: () => void dispatch(forceSignOut(null)),
  };
}
