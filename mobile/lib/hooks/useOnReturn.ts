import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `handler` each time the app comes back from the background. */
export function useOnReturn(handler: () => void): void {
  useEffect(() => {
    // iOS is `inactive` under its own prompts, which is not a return.
    let wasAway = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' && wasAway) handler();
      if (state !== 'inactive') wasAway = state === 'background';
    });
    return () => subscription.remove();
  }, [handler]);
}
