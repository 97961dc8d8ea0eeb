import type { Environment } from '@/lib/settings';
import { type BankAccount, type BankEntry, startBank } from './bank';
import { goTo, openOffice, startOnFixedDay, summaryOf } from './office';

export const entry = (
  day: string,
  amount: string,
  description: string,
  id = `${day}${amount}`,
): BankEntry => ({ id, day, amount, description });
export const position = (symbol: string, shares: string, value: string) => ({
  symbol,
  shares,
  market_value: value,
});
export const brokerage = (balance: string, ...holdings: ReturnType<typeof position>[]): BankAccount => ({
  name: 'Brokerage',
  balance,
  holdings,
});
export const checking = (balance: string, ...entries: BankEntry[]): BankAccount => ({
  name: 'Checking',
  balance,
  entries,
});

/** The API and a bank, for tests that each link a new family and then sync it on later days. */
export async function startStories(environment: Environment = {}) {
  const bank = await startBank();
  const api = await startOnFixedDay({ AGGREGATOR_URL: bank.url, ...environment });

  async function linkedTo(...accounts: BankAccount[]) {
    const office = await openOffice(api);
    const customer = bank.customer(accounts);
    const { link } = await office.link(customer.token());
    /** `changes` are to the first account. */
    async function syncOn(day: string, changes: Partial<BankAccount> = {}) {
      await goTo(api, day);
      Object.assign(customer.accounts[0]!, changes);
      return office.sync(link.id);
    }
    const summaries = async () => (await office.transactions()).map(summaryOf);
    return { office, customer, link, syncOn, summaries };
  }

  return { api, bank, linkedTo };
}
