import { STEALTH_MASK } from '@family-office/core/format/amounts';
import type { LinkProblem } from '@family-office/core/schemas/links';
import { useStealth } from './useStealth';

interface MaskedWords {
  /** Such as a payee or a note. */
  freeText: (text: string) => string;
  problem: (problem: LinkProblem) => string;
  /** A message that quotes a file's cells. In a row whose cells have slipped, any of them may be an amount. */
  fileProblem: (message: string) => string;
}

const maskDigits = (text: string): string => text.replace(/\d(?:[\d.,]*\d)?/g, STEALTH_MASK);

/** Text from a provider or a file may spell out an amount, so Stealth has to treat it as one. */
export function useMaskedWords(): MaskedWords {
  const { stealth } = useStealth();
  return {
    freeText: (text) => (stealth ? maskDigits(text) : text),
    problem: ({ message, providerText }) =>
      providerText && !stealth ? `${message} The provider says: “${providerText}”` : message,
    fileProblem: (message) => (stealth ? message.replace(/".*"/s, maskDigits) : message),
  };
}
