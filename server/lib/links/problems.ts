import type { LinkStatus } from '@family-office/core/schemas/accounts';
import type { LinkProblem, LinkProblemCode } from '@family-office/core/schemas/links';

/** The most pressing first. */
const PROBLEMS: Record<LinkProblemCode, { status: LinkStatus; message: string; retried?: true }> = {
  member_removed: {
    status: 'needs_reauth',
    message: 'The member who made this link has left, so it has stopped. Re-link to carry on.',
  },
  token_refused: {
    status: 'needs_reauth',
    message: 'This link’s token no longer works. Re-link to carry on.',
  },
  relink_requested: { status: 'needs_reauth', message: 'A re-link was started and has not been finished.' },
  institution_sign_in: {
    status: 'needs_reauth',
    message: 'The institution wants you to sign in again. Do that at the provider, then sync.',
  },
  payment_required: { status: 'error', message: 'The provider wants payment before it sends more.' },
  provider_down: {
    status: 'error',
    message: 'The provider is not answering. It will be tried again.',
    retried: true,
  },
  budget_spent: {
    status: 'error',
    message: 'This link has used its requests for the day. The sync carries on when there are more.',
  },
  sync_failed: {
    status: 'error',
    message: 'The sync failed on this server. It will be tried again.',
    retried: true,
  },
  bad_answer: {
    status: 'error',
    message: 'The provider sent something that could not be read.',
    retried: true,
  },
  account_failed: {
    status: 'error',
    message: 'The provider could not read the account in full. It will be tried again.',
    retried: true,
  },
  provider_message: { status: 'error', message: 'The provider reported a problem.' },
  account_missing: {
    status: 'error',
    message: 'The provider no longer reports the account, so its last value still counts.',
  },
};

const URGENCY = Object.keys(PROBLEMS);

export const problemOf = (code: LinkProblemCode, providerText: string | null = null): LinkProblem => ({
  code,
  message: PROBLEMS[code].message,
  providerText,
});

export const isRetried = (problem: LinkProblem | null): boolean =>
  Boolean(problem && PROBLEMS[problem.code].retried);

export function worstOf(problems: (LinkProblem | null)[]): LinkProblem | null {
  const present = problems.filter((problem) => problem !== null);
  return present.sort((a, b) => URGENCY.indexOf(a.code) - URGENCY.indexOf(b.code))[0] ?? null;
}

export function healthOf(...problems: (LinkProblem | null)[]): {
  status: LinkStatus;
  problem: LinkProblem | null;
} {
  const problem = worstOf(problems);
  return { status: problem ? PROBLEMS[problem.code].status : 'ok', problem };
}

/** What is wrong with a link itself, and so with each of its accounts. */
export const ownProblem = (link: {
  problem: LinkProblem | null;
  relinkRequested: boolean;
}): LinkProblem | null =>
  worstOf([link.problem, link.relinkRequested ? problemOf('relink_requested') : null]);
