import { addDays } from '@family-office/core/calendar/days';
import { groupBy } from '@family-office/core/linking/collections';
import { sameWords } from '@family-office/core/linking/matchAccounts';
import type { Span } from '@family-office/core/linking/windows';
import type { LinkProblem } from '@family-office/core/schemas/links';
import { problemOf, worstOf } from '../problems';
import type {
  AccountAddress,
  ProviderAnswer,
  ReportedAccount,
  ReportedProblem,
  TimedEntry,
} from '../provider/types';

export interface Fetched {
  span: Span;
  answer: ProviderAnswer;
}

/** What all the requests of one sync said about one account. */
export interface AccountReport extends ReportedAccount {
  address: string;
  problem: LinkProblem | null;
  /** Something went wrong that may concern it, so what is missing from it may still exist. */
  inDoubt: boolean;
  latest: Span;
  /** The windows in which it did not fail, the latest first. None, if it failed in the latest. */
  whole: Span[];
}

export const addressOf = ({ institutionKey, providerId, currency }: ReportedAccount): string =>
  JSON.stringify([institutionKey, providerId, currency]);

function concerns(problem: ReportedProblem, account: AccountAddress): boolean {
  if (problem.providerId && problem.providerId !== account.providerId) return false;
  if (problem.institutionKey) return problem.institutionKey === account.institutionKey;
  return !problem.institution || sameWords(problem.institution, account.institution);
}

export const worstReported = (problems: ReportedProblem[]): LinkProblem | null =>
  worstOf(problems.map(({ code, text }) => problemOf(code, text)));

export const problemFor = (account: AccountAddress, problems: ReportedProblem[]): LinkProblem | null =>
  worstReported(problems.filter((problem) => concerns(problem, account)));

/** Oldest first. Some servers ignore the dates asked for, so an entry counts as often as any one answer has it. */
function mergeEntries(answers: TimedEntry[][]): TimedEntry[] {
  const momentOf = ({ postedAt, cents, description }: TimedEntry): string =>
    `${postedAt} ${cents} ${description}`;
  const merged = new Map<string, TimedEntry[]>();
  for (const answer of answers) {
    for (const [moment, alike] of groupBy(answer, momentOf)) {
      const distinct = [...new Map(alike.map((entry) => [entry.providerId || entry, entry])).values()];
      if (distinct.length > (merged.get(moment)?.length ?? 0)) merged.set(moment, distinct);
    }
  }
  return [...merged.values()].flat().sort((a, b) => a.postedAt - b.postedAt);
}

/** The first answer is the latest window's, and decides which accounts there are. */
export function accountReports(fetched: [Fetched, ...Fetched[]], known: AccountAddress[]): AccountReport[] {
  const [latest] = fetched;
  const problems = fetched.flatMap(({ answer }) => answer.problems);
  const everyAccount = [...latest.answer.accounts, ...known];
  const hasStrayProblem = problems.some((problem) => !everyAccount.some((each) => concerns(problem, each)));
  const byAddress = fetched.map(
    ({ answer }) => new Map(answer.accounts.map((each) => [addressOf(each), each])),
  );
  // Later than any time zone's today, an entry is only scheduled.
  const tomorrow = addDays(latest.span.through, 1);

  return [...(byAddress[0] ?? [])].map(([address, account]) => {
    const problem = problemFor(account, problems);
    const whole = fetched.filter(
      ({ answer }) =>
        !answer.problems.some((each) => each.code === 'account_failed' && concerns(each, account)),
    );
    return {
      ...account,
      address,
      entries: mergeEntries(byAddress.map((accounts) => accounts.get(address)?.entries ?? [])).filter(
        ({ postedOn }) => postedOn <= tomorrow,
      ),
      problem,
      inDoubt: problem !== null || hasStrayProblem,
      latest: latest.span,
      whole: whole[0] === latest ? whole.map(({ span }) => span) : [],
    };
  });
}
