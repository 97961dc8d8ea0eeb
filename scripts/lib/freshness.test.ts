import { mkdirSync, mkdtempSync, renameSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it, vi } from 'vitest';
import { fingerprint, makeIfStale } from './freshness.mjs';

const root = mkdtempSync(join(tmpdir(), 'freshness-'));
const inApp = (name: string) => join(root, 'app', name);
afterAll(() => rmSync(root, { recursive: true }));

it('builds again only when a source or a setting changed, or the last build failed', async () => {
  mkdirSync(inApp('dist'), { recursive: true });
  const make = vi.fn();
  const builds = async (settings: string[] = []) => {
    make.mockClear();
    await makeIfStale(inApp('dist'), fingerprint(root, ['app'], settings), make);
    return make.mock.calls.length === 1;
  };

  writeFileSync(inApp('main.ts'), 'one');
  expect([await builds(), await builds()]).toEqual([true, false]);

  utimesSync(inApp('main.ts'), 1, 1);
  writeFileSync(inApp('main.test.ts'), 'a test');
  expect(await builds()).toBe(false);

  writeFileSync(inApp('main.ts'), 'two');
  expect(await builds()).toBe(true);
  renameSync(inApp('main.ts'), inApp('index.ts'));
  expect(await builds()).toBe(true);

  make.mockRejectedValueOnce(new Error('broken'));
  await expect(builds(['another address'])).rejects.toThrow('broken');
  expect(await builds()).toBe(true);
});
