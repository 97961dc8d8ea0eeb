import { formatCount } from '@family-office/core/format/amounts';
import { formatDay, formatInstant } from '@family-office/core/format/dates';
import type { Link, LinkedAccount, LinkProblemCode, SyncChanges } from '@family-office/core/schemas/links';

type Health = Pick<LinkedAccount, 'status' | 'stale' | 'lastSyncedAt'>;

const NEW_TOKEN_PROBLEMS: LinkProblemCode[] = ['token_refused', 'relink_requested', 'member_removed'];

export function needsNewToken({ problem }: Link): boolean {
  return problem !== null && NEW_TOKEN_PROBLEMS.includes(problem.code);
}

export function healthBadge({ status, stale, lastSyncedAt }: Health): {
  label: string;
  icon: 'warning-outline' | 'sync-outline';
  tone: 'neutral' | 'warning' | 'loss';
} {
  if (status === 'needs_reauth') return { label: 'Needs sign-in', icon: 'warning-outline', tone: 'warning' };
  if (status === 'error') return { label: 'Sync failed', icon: 'warning-outline', tone: 'loss' };
  if (stale) return { label: 'Out of date', icon: 'warning-outline', tone: 'warning' };
  const label = lastSyncedAt ? `Synced ${formatInstant(lastSyncedAt)}` : 'Not synced yet';
  return { label, icon: 'sync-outline', tone: 'neutral' };
}

export interface LinkAlert {
  title: string;
  message: string;
}

function ageOfFigures(link: Link): string {
  const counted = link.accounts.filter(({ state }) => state === 'included');
  const troubled = counted.filter(({ status }) => status !== 'ok');
  const [oldest] = (troubled.length > 0 ? troubled : counted)
    .flatMap(({ balanceDate }) => balanceDate ?? [])
    .sort();
  return oldest
    ? `Its figures are as of ${formatDay(oldest, 'withoutYear')}`
    : 'Nothing has been imported yet';
}

/** What a link needs from the user, if its figures can no longer be taken as whole and current. */
export function alertFor(link: Link): LinkAlert | undefined {
  const troubled = link.institutions.filter(({ status }) => status === link.status).map(({ name }) => name);
  const name = troubled.join(', ') || link.name;
  if (link.status === 'needs_reauth') {
    return {
      title: `${name} ${troubled.length > 1 ? 'need' : 'needs'} you to sign in`,
      message: ageOfFigures(link),
    };
  }
  if (link.status === 'error') return { title: `${name} could not be synced`, message: ageOfFigures(link) };
  const undecided = link.accounts.filter(({ state }) => state === 'undecided').length;
  if (undecided === 0) return undefined;
  return {
    title: `${formatCount(undecided, 'account')} may be here twice`,
    message: `Kept out of totals until you check ${link.name}`,
  };
}

const CHANGE_WORDS: Record<keyof SyncChanges, [noun: string, verb: string]> = {
  transactionsAdded: ['transaction', 'added'],
  transactionsChanged: ['transaction', 'changed'],
  transactionsRemoved: ['transaction', 'removed'],
  holdingsAdded: ['holding', 'added'],
  holdingsClosed: ['holding', 'closed'],
  valuationsChanged: ['value', 'updated'],
};

export function describeChanges(changes: SyncChanges): string {
  const parts = Object.entries(CHANGE_WORDS).flatMap(([key, [noun, verb]]) => {
    const count = changes[key as keyof SyncChanges];
    return count > 0 ? `${formatCount(count, noun)} ${verb}` : [];
  });
  return parts.join(', ') || 'Nothing new';
}
