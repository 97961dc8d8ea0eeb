// npm runs `prepare` after every install in a checkout, but only a package needs building: the one that `npm pack`
// makes, or the one that npm makes from a git URL. _PACOTE_NO_PREPARE_ is npm's only sign of the second.
import { exitWith } from './lib/commands.mjs';

const isFromGit = '_PACOTE_NO_PREPARE_' in process.env;

// npm hands its -g on to the install that it runs in the clone, which then overwrites the one being made.
if (isFromGit && process.env.npm_config_global === 'true') {
  exitWith(
    new Error(
      'npm cannot build a git URL under -g. Run "npm pack <url>", then "npm install -g" on that tarball.',
    ),
  );
}

if (isFromGit || process.env.npm_command === 'pack') {
  // The build's own install must neither come back here nor go to the folder that this is being installed in.
  delete process.env._PACOTE_NO_PREPARE_;
  delete process.env.npm_config_prefix;
  await import('./build.mjs');
}
