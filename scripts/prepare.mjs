// npm runs `prepare` after every install in a checkout, but only a package needs building: the one that `npm pack`
// makes, or the one that npm makes from a git URL. _PACOTE_NO_PREPARE_ is npm's only sign of the second.
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';

const { env } = process;
const isFromGit = '_PACOTE_NO_PREPARE_' in env;

/**
 * npm hands its -g on to the install that it runs in the clone, which puts a link to the clone where the package is
 * about to be unpacked. Whatever was there is lost, so package.json names a bundled dependency: npm unpacks a
 * package that has one before it begins on that package's other dependencies.
 */
function removeLinkToClone() {
  const library = process.platform === 'win32' ? '' : 'lib';
  const destination = join(env.npm_config_global_prefix, library, 'node_modules', env.npm_package_name);
  if (!existsSync(destination) || realpathSync(destination) !== realpathSync('.')) return;
  unlinkSync(destination);
  mkdirSync(destination);
}

if (isFromGit) removeLinkToClone();

if (isFromGit || env.npm_command === 'pack') {
  // The build's own install must neither come back here nor go to the folder that this is being installed in.
  for (const name of ['_PACOTE_NO_PREPARE_', 'npm_config_prefix', 'npm_config_global', 'npm_config_location'])
    delete env[name];
  await import('./build.mjs');
}
