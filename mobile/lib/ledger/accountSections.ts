import type { Account } from '@family-office/core/schemas/accounts';

export const sectionOf = ({ institution }: Account): string => institution || 'Entered by hand';

/** Institutions with a link first, then the other institutions, then the accounts that name none. */
export function inSections<Row extends Account>(accounts: Row[]): Row[] {
  const linked = new Set(accounts.filter(({ source }) => source === 'linked').map(sectionOf));
  const rank = (account: Account): number =>
    linked.has(sectionOf(account)) ? 0 : account.institution ? 1 : 2;
  return [...accounts].sort(
    (a, b) => rank(a) - rank(b) || sectionOf(a).localeCompare(sectionOf(b)) || a.name.localeCompare(b.name),
  );
}
