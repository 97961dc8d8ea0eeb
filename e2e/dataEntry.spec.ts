import { addDays, utcDay } from '@family-office/core/calendar/days';
import type { Page } from '@playwright/test';
import { freshEmail } from './support/apiClient';
import { expect, test } from './support/fixtures';
import { choose, field, fillIn, press, save, select, words } from './support/forms';
import { signInCodeFor } from './support/serverConsole';

// The last full month, whatever today is.
const monthEnd = addDays(`${utcDay(new Date()).slice(0, 8)}01`, -1);
const midMonth = `${monthEnd.slice(0, 8)}15`;
const monthEndBefore = addDays(`${monthEnd.slice(0, 8)}01`, -1);

async function startWithAnAccount(page: Page): Promise<void> {
  const email = freshEmail();
  await page.goto('/');
  await fillIn(page, { 'E-mail': email });
  await press(page, 'Send code');
  await field(page, 'Code').waitFor();
  await fillIn(page, { Code: await signInCodeFor(email) });
  await page.keyboard.press('Enter');
  await press(page, 'New portfolio');
  await fillIn(page, { Name: 'Smith Family' });
  await press(page, 'Create portfolio');

  await press(page, 'Data');
  await press(page, 'Add an account');
  await fillIn(page, { Name: 'Brokerage' });
  await save(page, 'New account');
}

async function addHolding(page: Page, name: string, currency: string, value: string): Promise<void> {
  await press(page, 'New holding');
  await fillIn(page, { Name: name, Value: value, 'As of': monthEndBefore });
  await choose(page, 'Equity');
  await select(page, 'Currency', currency);
  await choose(page, 'Already owned');
  await save(page, 'New holding');
}

async function backToHome(page: Page): Promise<void> {
  await press(page, 'Back');
  await expect(page).toHaveURL(/accounts$/);
  await press(page, 'Back');
}

test('check 2: USD 100,000 and EUR 50,000 at 1.10, typed in by a new user, are worth 155,000', async ({
  page,
}) => {
  await startWithAnAccount(page);
  await addHolding(page, 'US fund', 'USD', '100,000');
  await addHolding(page, 'Euro fund', 'EUR', '50 000,00');

  await expect(words(page, /^EUR is left out$/)).toBeVisible();
  await press(page, 'Add rate');
  await expect(field(page, 'Date')).toHaveValue(monthEndBefore);
  await fillIn(page, { '1 EUR in USD': '1,100' });
  await press(page, 'Save');
  await expect(words(page, /could be thousands or decimals/)).toBeVisible();
  await fillIn(page, { '1 EUR in USD': '1.10' });
  await save(page, 'New rate');
  await expect(words(page, '$155,000.00')).toBeVisible();

  await backToHome(page);
  await press(page, 'Add a widget');
  await press(page, 'Add Net worth');
  await press(page, 'Done');
  await expect(page.getByTestId('home-card').getByTestId('headline')).toHaveText('$155,000');
});

test('check 3 and check 4: a contribution is no gain, and the return stands beside the benchmark', async ({
  page,
}) => {
  await startWithAnAccount(page);
  await addHolding(page, 'Fund', 'USD', '100000');
  await press(page, /Fund/);
  await press(page, 'Update value');
  await fillIn(page, { Value: '110,000.00', 'As of': monthEnd });
  await save(page, 'New value');
  await press(page, 'Back');

  await choose(page, 'Transactions');
  await press(page, 'New transaction');
  await choose(page, 'Contribution');
  await fillIn(page, { Amount: '5,000', Date: monthEndBefore });
  await expect(words(page, 'Read as $5,000.00')).toBeVisible();
  await expect(page.getByTestId('counting-note')).toContainText('Counts as history');
  await fillIn(page, { Date: midMonth });
  await expect(page.getByTestId('counting-note')).toBeHidden();
  await save(page, 'New transaction');

  await backToHome(page);
  await press(page, 'Views');
  await page.getByRole('button', { name: 'New view' }).first().tap();
  await choose(page, 'Performance');
  await press(page, 'Add a benchmark');
  await fillIn(page, { Symbol: 'SPX', Date: monthEndBefore, 'Closing level': '5,000.00' });
  await press(page, 'Save and add another');
  await expect(page.getByRole('heading', { name: 'New close' })).toBeVisible();
  await fillIn(page, { Date: monthEnd, 'Closing level': '5155' });
  await save(page, 'New close');
  await choose(page, 'SPX');
  await fillIn(page, { Name: 'Against the index' });
  await save(page, 'New view');

  await words(page, /^Against the index$/).tap();
  await expect(page.getByTestId('period-row').filter({ hasText: '+4.88%' })).toContainText('+3.10%');
});
