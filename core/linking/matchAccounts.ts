import { groupBy } from './collections';
import { contentOf } from './matchEntries';
import type { ReportedEntry } from './model';
import { plainText } from './text';
import { type Span, earlier, later } from './windows';

/** What can be compared of an account, whatever ids it goes by. */
export interface AccountTraits {
  institution: string;
  name: string;
  currency: string;
  balance: bigint | null;
  entries: ReportedEntry[];
}

export interface KnownAccount extends AccountTraits {
  id: string;
  /** It belongs to the link being synced, which no longer reports it. */
  vanished: boolean;
  /** The provider lists it beside the newcomer, under the same sign-in. */
  sibling: boolean;
}

export interface Identity {
  same?: string;
  candidates: string[];
}

type Likeness = 'same' | 'perhaps' | 'different';

/** Fewer shared entries than this may be chance: two accounts at one bank pay the same fee on the same day. */
const CONVINCING_ENTRIES = 3;

function spanOf(entries: ReportedEntry[]): Span {
  const days = entries.map(({ postedOn }) => postedOn);
  return { from: days.reduce(earlier, '9999'), through: days.reduce(later, '') };
}

/** Compares the days for which both have entries. */
function compareEntries(a: ReportedEntry[], b: ReportedEntry[]): { shared: number; compared: number } {
  const [spanOfA, spanOfB] = [spanOf(a), spanOf(b)];
  const within = (entries: ReportedEntry[], { from, through }: Span): ReportedEntry[] =>
    entries.filter(({ postedOn }) => postedOn >= from && postedOn <= through);
  const [ofA, ofB] = [within(a, spanOfB), within(b, spanOfA)];
  const contentsOfB = groupBy(ofB, contentOf);
  const shared = ofA.filter((entry) => contentsOfB.get(contentOf(entry))?.pop()).length;
  return { shared, compared: Math.max(ofA.length, ofB.length) };
}

export const sameWords = (a: string, b: string): boolean => plainText(a) === plainText(b);

function likenessOf(newcomer: AccountTraits, known: KnownAccount): Likeness {
  if (newcomer.currency !== known.currency) return 'different';
  const sameName = sameWords(newcomer.name, known.name);
  const sameBalance = newcomer.balance === known.balance && known.balance !== 0n;
  const sameInstitution = sameWords(newcomer.institution, known.institution);
  if (known.sibling ? !(sameName && sameBalance) : !(sameInstitution || sameBalance || known.vanished))
    return 'different';

  const { shared, compared } = compareEntries(newcomer.entries, known.entries);
  const agree = shared > 0 && shared >= compared * 0.8;
  const convincing = agree && shared >= CONVINCING_ENTRIES;
  const contradicted = shared === 0 && compared >= CONVINCING_ENTRIES;
  const identical = sameName && sameBalance && (agree || compared === 0);

  if (known.sibling) return identical ? 'perhaps' : 'different';
  if (!sameInstitution) {
    const alike = known.vanished ? convincing || (sameName && !contradicted) : convincing;
    return alike ? 'perhaps' : 'different';
  }
  if (identical || (convincing && (sameName || sameBalance || known.vanished))) return 'same';
  if (known.vanished && sameName) return agree || compared === 0 ? 'same' : 'perhaps';
  return !contradicted && (known.vanished || sameName || sameBalance || convincing) ? 'perhaps' : 'different';
}

/**
 * Says which known account each newcomer is. It is sure only where the two match each other and nothing else;
 * otherwise it names the candidates, and none means a new account.
 */
export function matchAccounts(newcomers: AccountTraits[], known: KnownAccount[]): Identity[] {
  const likenesses = newcomers.map((newcomer) => known.map((each) => likenessOf(newcomer, each)));
  const sure = likenesses.map((row) => {
    const index = row.indexOf('same');
    const rivals = likenesses.filter((other) => other[index] === 'same');
    return row.lastIndexOf('same') === index && rivals.length === 1 ? known[index] : undefined;
  });
  return likenesses.map((row, index) => {
    const same = sure[index];
    if (same) return { same: same.id, candidates: [] };
    const candidates = known.filter((each, column) => row[column] !== 'different' && !sure.includes(each));
    return { candidates: candidates.map(({ id }) => id) };
  });
}
