// Sets up, then runs every check and suite. One failure does not hide the others.
import { availableParallelism } from 'node:os';
import { ensureBrowser } from './lib/browser.mjs';
import { buildServer, buildWebApp } from './lib/builds.mjs';
import { exitWith, npm, tool } from './lib/commands.mjs';
import { installIfStale } from './lib/install.mjs';

const cores = availableParallelism();
const check =
  (...args) =>
  () =>
    tool(args, { quiet: true });
const WORKSPACES = ['mobile', 'server', 'core', 'sandbox', 'bench'];

const SET_UP = { 'web build': buildWebApp, 'server build': buildServer, browser: ensureBrowser };
const CHECKS = {
  ...Object.fromEntries(WORKSPACES.map((name) => [`types of ${name}`, check('tsc', '--project', name)])),
  lint: check('eslint', '--max-warnings=0', '.'),
  format: check('prettier', '--check', '.'),
};
const SUITES = {
  'core and API': () =>
    tool(['vitest', 'run', '--project=core', '--project=api', '--project=built', `--maxWorkers=${cores}`]),
  'iOS and Android': () => npm(['test', '--workspace', 'mobile', '--', `--maxWorkers=${cores}`]),
  Chromium: () => tool(['playwright', 'test', `--workers=${cores}`]),
};

const failed = [];

async function runSteps(steps, atOnce) {
  const waiting = Object.entries(steps);
  async function work() {
    while (waiting.length > 0) {
      const [name, step] = waiting.shift();
      const started = Date.now();
      try {
        await step();
        console.log(`✓ ${name} (${Math.round((Date.now() - started) / 1000)} s)`);
      } catch (error) {
        failed.push(name);
        console.error(`✗ ${name}: ${error.message}`);
      }
    }
  }
  await Promise.all(Array.from({ length: atOnce }, work));
}

await installIfStale().catch(exitWith);
await runSteps({ ...SET_UP, ...CHECKS }, cores);
// Each suite spreads over the cores by itself.
if (!failed.some((name) => name in SET_UP)) await runSteps(SUITES, 1);
if (failed.length > 0) exitWith(new Error(`Failed: ${failed.join(', ')}.`));
