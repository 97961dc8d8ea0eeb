import { utcDay } from '@family-office/core/calendar/days';
import { runtime } from '@/lib/runtime';
import type { Client } from '@/testing/client';
import { startBank } from './bank';

const bank = await startBank();

/** One of each record that the linking routes name. */
export async function createLinkRecords(owner: Client, portfolioId: string, name: string, amount: string) {
  runtime().aggregator = { url: bank.url, isSandbox: false };
  const entries = [{ day: utcDay(new Date()), amount, description: name }];
  const setupToken = bank.customer([{ name: `${name} linked`, balance: amount, entries }]).token();
  const { sessionId } = await owner.create('/links/session', { portfolioId });
  const { link } = await owner.create('/links/complete', { sessionId, setupToken });
  const [imported] = (await owner.read('/transactions', { accountId: link.accounts[0].accountId })).items;
  await owner.put(`/links/transactions/${imported.id}`, { category: name, always: true });
  const [rule] = (await owner.read('/links/rules', { portfolioId })).items;
  return { sessionId, linkId: link.id, linkedAccountId: link.accounts[0].id, ruleId: rule.id };
}
