import { describe, expect, it } from 'vitest';
import type { z } from 'zod';
import type { Account } from '../schemas/accounts';
import type { Holding } from '../schemas/holdings';
import { closingDraftOf, closingSchema } from './closingDraft';
import {
  countingNotes,
  withValueOn,
  type CountedEntry,
  type CountedHolding,
  type EntrySetting,
} from './counting';
import { accountLoss, affectedViewsText } from './deletion';
import { changedFields } from './draft';
import { holdingDraftOf, newHoldingSchema } from './holdingDraft';
import { newTransactionDraft, newTransactionSchema } from './transactionDraft';

const today = '2025-06-30';
const account = { id: 'custody', currency: 'USD', hasCash: false } as Account;
const span = { firstValuedOn: '2025-01-31', lastValuedOn: '2025-03-31' };
const fund: CountedHolding = { ...span, id: 'fund', name: 'Fund', alreadyOwned: true, latestValue: '100.00' };
const cash: CountedHolding = { ...fund, id: 'cash', name: 'Cash' };

const refused = (result: z.ZodSafeParseResult<unknown>) => result.error?.issues.map(({ path }) => path[0]);

describe('how an entry will count', () => {
  const setting: EntrySetting = { account: { ...span, name: 'Custody' }, holding: fund, cash, today };
  const notes = (entry: Partial<CountedEntry>, changes: Partial<EntrySetting> = {}) =>
    countingNotes(
      { kind: 'contribution', date: '2025-04-10', household: false, refund: false, ...entry },
      { ...setting, ...changes },
    );
  const titles = (...given: Parameters<typeof notes>) => notes(...given).map(({ title }) => title);

  it('says nothing between the opening value and the latest', () => {
    expect([...notes({ date: '2025-02-01' }), ...notes({ date: '2025-03-31' })]).toEqual([]);
  });

  it('calls a flow on the opening day history, and offers the day after or an earlier value', () => {
    expect(notes({ date: '2025-01-31' })).toMatchObject([
      {
        status: 'history',
        fixes: [
          { type: 'date', date: '2025-02-01' },
          { type: 'valuation', holdingId: 'fund', date: '2025-01-30' },
        ],
      },
    ]);
    expect(notes({ date: '2025-01-31' }, { today: '2025-01-31' })[0]?.fixes).toHaveLength(1);
  });

  it("keeps only an already-owned holding's own leg as history", () => {
    const late = { ...fund, firstValuedOn: '2025-03-31' };
    expect(titles({ kind: 'buy', date: '2025-03-01' }, { holding: late })).toEqual(['Counts as history']);
    expect(
      titles({ kind: 'buy', date: '2025-03-01' }, { holding: { ...late, alreadyOwned: false } }),
    ).toEqual([]);
  });

  it('has each leg wait for its own holding, and a dividend for the cash alone', () => {
    expect(titles({ kind: 'buy' })).toEqual(['Waits for a value of Fund', 'Waits for a value of Cash']);
    expect(titles({ kind: 'income' })).toEqual(['Waits for a value of Cash']);
    expect(titles({ kind: 'income' }, { cash: null })).toEqual([]);
    expect(titles({ kind: 'income', household: true }, { holding: null, cash: null })).toEqual([
      'Waits for a value of Custody',
    ]);
  });

  it('does not hold up money out of a closed holding, or an entry saved with its value', () => {
    expect(titles({ kind: 'withdrawal' }, { holding: { ...fund, latestValue: '0.00' } })).toEqual([]);
    expect(titles({}, withValueOn(setting, 'fund', '2025-04-10'))).toEqual([]);
  });
});

describe('the questions that forms ask', () => {
  const holding = (answers: object) =>
    newHoldingSchema(today).safeParse({
      ...holdingDraftOf(today, account),
      name: 'Fund',
      assetClass: 'equity',
      ...answers,
    });
  const transaction = (answers: object) =>
    newTransactionSchema(today).safeParse({
      ...newTransactionDraft(today, account),
      amount: '50',
      ...answers,
    });
  const bought = { alreadyOwned: false, price: '900', boughtOn: '2025-05-02' };

  it('asks whether a holding was already owned, unless it is cash', () => {
    expect(refused(holding({ marketValue: '1' }))).toEqual(['alreadyOwned']);
    expect(holding({ marketValue: '1', assetClass: 'cash' }).data).toMatchObject({ alreadyOwned: true });
  });

  it('records a purchase with its money, valued at its price, and never after its first value', () => {
    expect(refused(holding(bought))).toEqual(['money']);
    expect(holding({ ...bought, money: 'outside' }).data).toMatchObject({
      purchase: { date: '2025-05-02', amount: '900.00', counterpart: { type: 'outside' } },
      firstValue: { asOf: '2025-05-02', marketValue: '900.00' },
    });
    expect(
      refused(holding({ ...bought, accountHasCash: true, marketValue: '950', asOf: '2025-05-01' })),
    ).toEqual(['asOf']);
  });

  it('asks investment or household, and where the money for a trade without cash went', () => {
    expect(refused(transaction({ kind: 'expense' }))).toEqual(['household']);
    expect(refused(transaction({ kind: 'sell', holdingId: 'fund' }))).toEqual(['money']);
    expect(transaction({ kind: 'sell', holdingId: 'fund', accountHasCash: true }).success).toBe(true);
    expect(refused(transaction({ kind: 'contribution', amount: '-5', date: '2025-07-01' }))).toEqual([
      'amount',
      'date',
    ]);
  });

  it('makes a transfer a withdrawal with its other side, dropping answers that no longer apply', () => {
    const other = { otherAccountId: 'bank', otherCurrency: 'EUR', otherAmount: '45' };
    expect(transaction({ kind: 'transfer', household: true, ...other }).data).toMatchObject({
      kind: 'withdrawal',
      household: false,
      counterpart: { type: 'account', accountId: 'bank', received: { amount: '45.00', currency: 'EUR' } },
    });
    expect(transaction({ kind: 'withdrawal', ...other }).data).not.toHaveProperty('counterpart');
  });

  it('closes a debt with a payment, and a write-off with nothing', () => {
    const loan = { ...fund, accountId: 'custody', currency: 'USD', latestValue: '-700.00' } as Holding;
    const close = (answers: object) =>
      closingSchema(today, loan).safeParse({ ...closingDraftOf(today, loan), ...answers });
    expect(close({ amount: '700', money: 'same' }).data?.proceeds).toEqual({ amount: '-700.00' });
    expect(close({ writeOff: true }).data?.proceeds).toBeNull();
    expect(refused(close({ amount: '700', date: '2025-03-01' }))).toEqual(['date', 'money']);
  });
});

it('sends only what an edit changed', () => {
  expect(
    changedFields({ name: 'A', advisor: 'B', ids: ['1'] }, { name: 'A', advisor: null, ids: ['1'] }),
  ).toEqual({ advisor: null });
});

it('says what a delete takes with it', () => {
  expect(
    accountLoss(
      { holdingCount: 1, source: 'manual' },
      { ...span, valuationCount: 1200, transactionCount: 0 },
    ),
  ).toBe('This also deletes its 1 holding and 1,200 valuations.');
  expect(affectedViewsText([...'ABCDEFG'])).toContain('“A”, “B”, “C”, “D”, “E” and 2 more');
});
