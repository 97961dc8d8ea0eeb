import type { UpdateMe, User } from '@family-office/core/schemas/me';
import { useCallback } from 'react';
import { useAppDispatch } from '@/store/hooks';
import type { WriteOutcome } from '@/store/outbox/edit';
import { stealthChosen } from '@/store/session/slice';
import { useWrite, type WriteOptions } from './useWrite';

export function useUpdateMe(): (changes: UpdateMe, options?: WriteOptions) => Promise<WriteOutcome<User>> {
  const dispatch = useAppDispatch();
  const write = useWrite();
  return useCallback(
    (changes, options) => {
      const outcome = write<User>(
        { method: 'PUT', path: '/me', body: changes, resource: 'me', label: 'Settings' },
        options,
      );
      if (changes.stealthDefault !== undefined) dispatch(stealthChosen(null));
      return outcome;
    },
    [dispatch, write],
  );
}
