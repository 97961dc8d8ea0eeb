import { useCallback, useEffect, useState } from 'react';
import { useOnReturn } from './useOnReturn';

/** Asks the device now, and again on each return, since the system's settings may have changed meanwhile. */
export function useDeviceAnswer<Answer>(ask: () => Promise<Answer>): Answer | undefined {
  const [answer, setAnswer] = useState<Answer>();
  const refresh = useCallback(() => void ask().then(setAnswer), [ask]);
  useEffect(refresh, [refresh]);
  useOnReturn(refresh);
  return answer;
}
