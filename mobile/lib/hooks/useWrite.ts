import { useCallback, useEffect, useRef } from 'react';
import { useAppDispatch } from '@/store/hooks';
import type { Edit, WriteOutcome } from '@/store/outbox/edit';
import { write } from '@/store/outbox/write';

export interface WriteOptions {
  /** The caller shows a refusal itself, so there is no toast unless it has closed by then. */
  inForm?: boolean;
}

export type Write = <Saved = unknown>(edit: Edit, options?: WriteOptions) => Promise<WriteOutcome<Saved>>;

export function useWrite(): Write {
  const dispatch = useAppDispatch();
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);

  return useCallback(
    <Saved>(edit: Edit, { inForm = false }: WriteOptions = {}) =>
      dispatch(write(edit, () => inForm && mounted.current)) as Promise<WriteOutcome<Saved>>,
    [dispatch],
  );
}
