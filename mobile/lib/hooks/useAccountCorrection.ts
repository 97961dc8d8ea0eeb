import type { UpdateLinkedAccount } from '@family-office/core/schemas/links';
import { reportFailure } from '@/lib/api/reportFailure';
import { useCorrectLinkedAccountMutation } from '@/store/endpoints/links';
import { useCanChangeLinks } from './useLink';

export interface AccountCorrection {
  /** Answers whether it was saved. */
  correct: (changes: UpdateLinkedAccount) => Promise<boolean>;
  /** The change on its way to the server. */
  saving: UpdateLinkedAccount | undefined;
  disabled: boolean;
}

export function useAccountCorrection(id: string): AccountCorrection {
  const [request, { isLoading, originalArgs }] = useCorrectLinkedAccountMutation();
  const canChange = useCanChangeLinks();
  return {
    correct: async (changes) => (await reportFailure(request({ id, changes }))) !== undefined,
    saving: isLoading ? originalArgs?.changes : undefined,
    disabled: !canChange || isLoading,
  };
}
