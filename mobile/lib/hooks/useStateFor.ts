import { useCallback, useState } from 'react';

/** State that starts again from `initial` when `subject` changes, without mounting its component afresh. */
export function useStateFor<Value>(subject: string, initial: Value): [Value, (value: Value) => void] {
  const [state, setState] = useState({ subject, value: initial });
  if (state.subject !== subject) setState({ subject, value: initial });
  const setValue = useCallback(
    (value: Value) => setState((last) => (last.value === value ? last : { ...last, value })),
    [],
  );
  return [state.subject === subject ? state.value : initial, setValue];
}
