import { STEALTH_MASK } from '@family-office/core/format/amounts';
import type { LinkProblem } from '@family-office/core/schemas/links';
import { useStealth } from './useStealth';

interface ProviderWords {
  payee: (text: string) => string;
  problem: (problem: LinkProblem) => string;
}

/** A provider's text may spell out an amount, so Stealth has to treat it as one. */
export function useProviderWords(): ProviderWords {
  const { stealth } = useStealth();
  return {
    payee: (text) => (stealth ? text.replace(/\d(?:[\d.,]*\d)?/g, STEALTH_MASK) : text),
    problem: ({ message, providerText }) =>
      providerText && !stealth ? `${message} The provider says: “${providerText}”` : message,
  };
}
