import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, daysBetween } from '../calendar/days';
import type { AccountType } from '../schemas/accounts';
import { settingsOf } from './accountSettings';
import { guessAssetClass } from './assetClasses';
import { readEntry } from './categories';
import { payeeKey, plainText } from './text';
import { WINDOW_DAYS, earlierWindows, extendCoverage, latestWindow, newCoverage } from './windows';

test.each([
  ['Premier Credit Union Checking', 1, 'bank', false],
  ['Visa Debit', 1, 'bank', false],
  ['Overdrawn checking', -1, 'bank', false],
  ['Sapphire Preferred', -1, 'card', false],
  ['Platinum Card®', 1, 'card', true],
  ['Hill Savings & Loan Checking', 1, 'bank', false],
  ['Auto loan', -1, 'loan', false],
  ['Castle Mortgage', 1, 'loan', true],
  ['Roth IRA', 1, 'brokerage', false],
  ['401(k) Savings Plan', 1, 'brokerage', false],
])('the account “%s”, with balances of sign %i, is a %s', (name, signVotes, type, flipBalance) => {
  const unchosen = { type: null, flipBalance: null, flipTransactions: null };
  expect(settingsOf({ ...unchosen, name, signVotes, hasPositions: false })).toEqual({
    type,
    flipBalance,
    flipTransactions: false,
  });
});

test.each([
  ['Total Stock Market ETF', 'VTI', 'equity'],
  ['Barrick Gold Corp', 'GOLD', 'equity'],
  ['Federal Money Market Fund', 'VMFXX', 'cash'],
  ['Aggregate Bond Index Fund', 'AGG', 'fixed_income'],
  ['Apple Inc 3.25% due 2030', null, 'fixed_income'],
  ['Real Estate Index Fund', 'VNQ', 'real_estate'],
  ['Gold Shares', 'GLD', 'alternative'],
  ['Unit 7', null, 'other'],
])('the position “%s” (%s) is %s', (name, symbol, assetClass) => {
  expect(guessAssetClass({ name, symbol })).toBe(assetClass);
});

test.each<[AccountType, string, string]>([
  ['bank', '+ACME CORP PAYROLL', 'income Salary household'],
  ['bank', '+Interest payment', 'income Interest'],
  ['bank', '-Monthly service fee', 'expense Fees'],
  ['bank', '+Fee reversal', 'expense Fees'],
  ['bank', '+Overdraft fee waived', 'expense Fees'],
  ['bank', '-Overdraft item', 'expense Fees'],
  ['bank', '-Wire transfer fee', 'expense Fees'],
  ['bank', '+Director’s fee, Acme', 'income Uncategorised household'],
  ['bank', '+Sales commission', 'income Uncategorised household'],
  ['bank', '+Bonus interest', 'income Interest'],
  ['bank', '+Direct deposit Acme dividend', 'income Dividends'],
  ['bank', '+Interest transfer from CD', 'income Interest'],
  ['bank', '+Interest, savings account', 'income Interest'],
  ['bank', '-Transfer to High Interest Savings', 'expense Uncategorised household'],
  ['bank', '+Transfer from No Fee Chequing', 'income Uncategorised household'],
  ['brokerage', '-Transfer to Interest Checking', 'withdrawal Transfer'],
  ['brokerage', '+Direct rollover distribution', 'contribution Transfer'],
  ['brokerage', '+Capital gain distribution', 'income Dividends'],
  ['bank', '-St Mary’s school fees', 'expense Education household'],
  ['bank', '-Café Pinterest', 'expense Dining household'],
  ['bank', '-Mortgage principal and interest', 'expense Loan payments household'],
  ['card', '+Payment, thank you', 'contribution Transfer'],
  ['card', '+Hotel Meridian', 'expense Travel household'],
  ['card', '-Purchase interest charge', 'expense Interest'],
  ['loan', '+Regular payment', 'contribution Transfer'],
  ['loan', '-Interest', 'expense Interest'],
  ['brokerage', '-Reinvestment', 'buy Trade'],
  ['brokerage', '+Dividend reinvested', 'income Dividends'],
  ['brokerage', '+You sold', 'sell Trade'],
  ['brokerage', '-Advisory fee', 'expense Fees'],
  ['brokerage', '-Debit card purchase', 'withdrawal Transfer'],
])('on a %s account, “%s” is %s', (type, text, expected) => {
  const { kind, category, household } = readEntry(type, plainText(text), text.startsWith('+'), false);
  expect(`${kind} ${category}${household ? ' household' : ''}`).toBe(expected);
});

test('a payee is the same whatever its references, case and accents', () => {
  const keys = ['CAFÉ NOVE #1042', 'Cafe Nove 03/07 ref88'].map((description) =>
    payeeKey({ payee: '', description }),
  );
  expect(keys).toEqual(['cafe nove', 'cafe nove']);
});

test('however few requests each sync gets, its windows come to cover every day', () => {
  const syncs = fc.array(fc.record({ daysLater: fc.nat(200), requests: fc.integer({ min: 1, max: 9 }) }), {
    maxLength: 5,
  });
  const property = fc.property(syncs, (interrupted) => {
    let today = '2026-06-28';
    const coverage = newCoverage(today);
    const fetched = new Set<string>();
    for (const { daysLater, requests } of [
      ...interrupted,
      ...Array(40).fill({ daysLater: 0, requests: 2 }),
    ]) {
      today = addDays(today, daysLater);
      const latest = latestWindow([coverage], today);
      const windows = [latest, ...earlierWindows([coverage], latest)].slice(0, requests);
      for (const { from, through } of windows) {
        expect(daysBetween(from, through)).toBeLessThan(WINDOW_DAYS);
        for (let day = from; day <= through; day = addDays(day, 1)) fetched.add(day);
      }
      coverage.covered = extendCoverage(coverage, windows, today);
    }
    expect(coverage.covered).toEqual({ from: coverage.wantedFrom, through: today });
    expect(fetched.size).toBe(daysBetween(coverage.wantedFrom, today) + 1);
  });
  fc.assert(property, { seed: 4, numRuns: 40 });
});
