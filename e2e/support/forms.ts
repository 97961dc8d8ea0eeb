import { expect, type Locator, type Page } from '@playwright/test';

// Screens lower in the stack stay in the page, hidden.
const shown = (locator: Locator): Locator => locator.filter({ visible: true });

export const words = (page: Page, text: string | RegExp): Locator => shown(page.getByText(text));

export const field = (page: Page, label: string): Locator => shown(page.getByLabel(label, { exact: true }));

export const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });

export const press = (page: Page, name: string | RegExp): Promise<void> => button(page, name).tap();

export const choose = (page: Page, name: string | RegExp): Promise<void> =>
  page.getByRole('radio', { name, exact: true }).tap();

/** Picks the option that starts with `option` from a field's sheet. */
export async function select(page: Page, label: string, option: string): Promise<void> {
  await press(page, new RegExp(`^${label}:`));
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: new RegExp(`^${option}`) })
    .tap();
}

export async function fillIn(page: Page, values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

/** Saves the form with this title, and waits until it has closed. */
export async function save(page: Page, title: string): Promise<void> {
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeHidden();
}
