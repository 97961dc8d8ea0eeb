import { useEffect, useRef, type RefObject } from 'react';

/** For a handler that must keep its identity, and yet act on what was last drawn. */
export function useLatest<Value>(value: Value): RefObject<Value> {
  const latest = useRef(value);
  useEffect(() => {
    latest.current = value;
  });
  return latest;
}
