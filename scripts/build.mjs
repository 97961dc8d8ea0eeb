// Installs and builds whatever is stale. `npm run build server` or `npm run build web` builds one part.
import { BUILDS } from './lib/builds.mjs';
import { exitWith } from './lib/commands.mjs';
import { installIfStale } from './lib/install.mjs';

const parts = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(BUILDS);
const unknown = parts.find((part) => !Object.hasOwn(BUILDS, part));
if (unknown)
  exitWith(new Error(`There is no part "${unknown}". Choose from: ${Object.keys(BUILDS).join(', ')}.`));

await installIfStale().catch(exitWith);
const failure = (await Promise.allSettled(parts.map((part) => BUILDS[part]()))).find(({ reason }) => reason);
if (failure) exitWith(failure.reason);
