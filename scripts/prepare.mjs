// npm runs `prepare` after every install in a checkout, but only a package needs building: the one that `npm pack`
// makes, or the one that npm makes from a git URL. _PACOTE_NO_PREPARE_ is npm's only sign of the second.
const isPacking = process.env.npm_command === 'pack' || '_PACOTE_NO_PREPARE_' in process.env;

if (isPacking) {
  // The build's own install must not come back here, nor inherit the -g or --prefix of the one that fetched this.
  for (const name of Object.keys(process.env)) {
    if (/^(_PACOTE_NO_PREPARE_|npm_config_(global|location|(global_|local_)?prefix))$/i.test(name))
      delete process.env[name];
  }
  await import('./build.mjs');
}
