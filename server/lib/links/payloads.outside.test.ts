import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { openOffice } from './testing/office';
import { startStories } from './testing/stories';

const { api, bank } = await startStories();

/** The test's own server sends the file, whatever is asked. No address inside it is contacted. */
async function linkedToPayload(file: string, status: number) {
  const body = await readFile(new URL(`../../../../shared/data/simplefin/${file}`, import.meta.url), 'utf8');
  const office = await openOffice(api);
  const customer = Object.assign(bank.customer([]), { intercept: () => ({ status, body }) });
  return { office, ...(await office.link(customer.token())) };
}

test('eight accounts arrive, with two connection errors under HTTP 200', async () => {
  const { office, link, accounts } = await linkedToPayload('200-with-errors.json', 200);
  expect(accounts).toHaveLength(8);
  expect(
    link.institutions
      .filter(({ status }) => status === 'needs_reauth')
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['Investments', 'The Bank of Go']);
  expect(accounts.filter(({ linkStatus }) => linkStatus === 'ok').map(({ name }) => name)).toEqual([
    'Castle Mortgage',
    'Costco Anywhere Visa® Card',
    'Unicorn Pot',
  ]);

  const holdingsOf = async (accountName: string) =>
    (await office.holdings())
      .filter((holding) => holding.accountName === accountName)
      .map(({ assetClass, latestValue, lastValuedOn }) => `${assetClass} ${latestValue} ${lastValuedOn}`);
  expect(await holdingsOf('Costco Anywhere Visa® Card')).toEqual(['other -532.69 2024-01-16']);
  expect(await holdingsOf('Castle Mortgage')).toEqual(['other -7500.00 2024-01-16']);
  expect(await holdingsOf('Dr Evil')).toEqual(['equity 15000.00 2024-01-16', 'other 985000.00 2024-01-16']);
  expect(await holdingsOf('NerdCorp Series B')).toEqual([
    'cash 3702.70 2024-01-16',
    'equity 9876.54 2024-01-16',
  ]);
  expect((await office.linked('Dr Evil')).unexplainedRemainder).toBe('985000.00');

  // The two euro accounts have no rate, so they are left out with a warning.
  expect([await office.value(), await office.value('cash')]).toEqual(['1022090.75', '30123.44']);
  expect((await office.report('net_worth')).warnings.map(({ code }) => code)).toEqual(
    expect.arrayContaining(['missing_fx', 'stale_link']),
  );

  await office.sync();
  expect(await office.transactions()).toMatchObject([
    { date: '1995-02-18', kind: 'expense', amount: '1234.56' },
  ]);
});

test('402 is an error that asks for payment', async () => {
  const { link, accounts } = await linkedToPayload('402.json', 402);
  expect(link).toMatchObject({
    status: 'error',
    problem: { code: 'payment_required', providerText: 'Payment required.' },
  });
  expect(accounts).toEqual([]);
});
