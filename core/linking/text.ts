/** Lower case, with no accents or punctuation: for comparing what providers write. */
export const plainText = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

const MAX_KEY_LENGTH = 200;

interface Worded {
  payee: string;
  description: string;
}

export const payeeOf = ({ payee, description }: Worded): string => payee || description;

/** The same for all of a payee's entries: words with digits are dates and references. */
export function payeeKey(entry: Worded): string {
  const plain = plainText(payeeOf(entry));
  const words = plain.split(' ').filter((word) => !/\d/.test(word));
  return [...(words.length > 0 ? words.join(' ') : plain)].slice(0, MAX_KEY_LENGTH).join('');
}

/** Matches plain text that has any of the comma-separated words or phrases, which may be patterns. */
export const anyOf = (phrases: string): RegExp => new RegExp(`\\b(?:${phrases.split(/,\s*/).join('|')})\\b`);

export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);
