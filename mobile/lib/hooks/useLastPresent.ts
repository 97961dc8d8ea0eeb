import { useRef } from 'react';

/** A screen on its way out may render once more after its user or portfolio has gone. It keeps the last one. */
export function useLastPresent<Value>(value: Value | null, name: string): Value {
  const last = useRef(value);
  if (value !== null) last.current = value;
  if (last.current === null) throw new Error(`This screen needs ${name}.`);
  return last.current;
}
