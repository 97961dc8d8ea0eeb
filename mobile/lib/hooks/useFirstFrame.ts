import { useDeferredValue } from 'react';

/**
 * True in the first frame, and again whenever `subject` changes. Draw only what is in sight then: the rest follows
 * in a render that gives way to touches.
 */
export function useFirstFrame(subject = ''): boolean {
  return useDeferredValue<string | null>(subject, null) !== subject;
}
