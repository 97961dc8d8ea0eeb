import { type Day, daysBetween } from '../calendar/days';
import { groupBy } from './collections';
import type { ReportedEntry } from './model';
import { plainText } from './text';
import { OVERLAP_DAYS, type Span } from './windows';

export interface EntryMatch<Stored> {
  /** Stored entries, each with what the provider now says of it. */
  kept: [Stored, ReportedEntry][];
  added: ReportedEntry[];
  /** Stored entries that the provider has taken back. */
  withdrawn: Stored[];
}

const dateAndAmount = ({ postedOn, cents }: ReportedEntry): string => `${postedOn} ${cents}`;

export const contentOf = (entry: ReportedEntry): string =>
  `${dateAndAmount(entry)} ${plainText(entry.description || entry.payee)}`;

/**
 * Matches an answer's entries to the stored ones, one to one. `complete` is the span for which the answer is known
 * to be whole; an entry is missed only there.
 */
export function matchEntries<Stored extends ReportedEntry>(
  stored: Stored[],
  reported: ReportedEntry[],
  complete: Span | null,
): EntryMatch<Stored> {
  const unmatched = new Set(stored);
  const kept: [Stored, ReportedEntry][] = [];
  let added = reported;
  const isMissed = ({ postedOn }: Stored): boolean =>
    complete !== null && postedOn >= complete.from && postedOn <= complete.through;

  function matchOn(
    keyOf: (entry: ReportedEntry) => string,
    accepts: (old: Stored, entry: ReportedEntry) => boolean = () => true,
  ): void {
    if (added.length === 0 || unmatched.size === 0) return;
    const byKey = groupBy(unmatched, keyOf);
    added = added.filter((entry) => {
      const old = byKey.get(keyOf(entry))?.find((each) => unmatched.has(each) && accepts(each, entry));
      if (!old) return true;
      unmatched.delete(old);
      kept.push([old, entry]);
      return false;
    });
  }

  // Content comes before the id alone, because a reissued id may be one that another entry had.
  matchOn((entry) => `${entry.providerId} ${dateAndAmount(entry)} ${entry.description}`);
  matchOn(contentOf);
  matchOn(
    ({ providerId }) => providerId,
    (old, entry) =>
      Math.abs(daysBetween(old.postedOn, entry.postedOn)) <= OVERLAP_DAYS &&
      (isMissed(old) || old.cents === entry.cents || old.postedOn === entry.postedOn),
  );
  matchOn(dateAndAmount, isMissed);

  // A provider that keeps little history has not taken back what is older than all that it lists.
  const earliest = reported.reduce<Day>((day, { postedOn }) => (postedOn < day ? postedOn : day), '9999');
  return { kept, added, withdrawn: [...unmatched].filter((old) => isMissed(old) && old.postedOn > earliest) };
}
