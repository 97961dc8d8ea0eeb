import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from './support/fixtures';
import { addNetWorth, NET_WORTH } from './support/netWorth';
import { startStandIn } from './support/standIn';

// The operator's command needs a data folder, so this file has a server of its own.
let dataDir: string;
let stop: () => Promise<void>;
const { STAND_IN_URL, STAND_IN_CONSOLE } = process.env;

test.beforeAll(async () => {
  dataDir = mkdtempSync(join(tmpdir(), 'licence-'));
  stop = await startStandIn({ dataDir });
});

test.afterAll(async () => {
  await stop();
  Object.assign(process.env, { STAND_IN_URL, STAND_IN_CONSOLE });
  rmSync(dataDir, { recursive: true });
});

const licence = (...args: string[]) =>
  promisify(execFile)(process.execPath, ['server/dist/cli.js', 'licence', ...args], {
    env: { DATA_DIR: dataDir },
  });

test('a refused licence says why and clears the device, and nothing is lost when it returns', async ({
  page,
  user,
  api,
  portfolio,
  openApp,
}) => {
  await addNetWorth(api, portfolio.id);
  await openApp(portfolio);
  await expect(page.getByTestId('headline')).toHaveText(NET_WORTH);

  await licence(user.email, '--until', '2020-06-30');
  await page.reload();
  await expect(page.getByText('Your licence ended on 30 June 2020')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/1234567|Smith/);

  await licence(user.email, '--activate');
  await page.getByRole('button', { name: 'Check again' }).tap();
  await page.getByText('Smith Family').tap();
  await expect(page.getByTestId('headline')).toHaveText(NET_WORTH);
});
