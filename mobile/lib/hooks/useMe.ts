import type { User } from '@family-office/core/schemas/me';
import { useAppSelector } from '@/store/hooks';
import { selectMe } from '@/store/session/selectors';
import { useLastPresent } from './useLastPresent';

export function useMe(): User {
  return useLastPresent(useAppSelector(selectMe), 'a signed-in user');
}
