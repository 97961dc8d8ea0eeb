// Runs after `expo export`, once the files have their hashed names.
const { createHash } = require('node:crypto');
const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join, sep } = require('node:path');

const dist = join(__dirname, '..', 'dist');
const pagePath = join(dist, 'index.html');
const files = readdirSync(dist, { recursive: true })
  .filter((name) => /\.(html|js|css|ttf|svg)$/.test(name))
  .map((name) => `/app/${name.split(sep).join('/')}`)
  .sort();

// The first frame waits for the fonts, so they load beside the script and not after it.
const preloads = files
  .filter((file) => file.endsWith('.ttf'))
  .map((font) => `<link rel="preload" as="font" crossorigin href="${font}">`);
const page = readFileSync(pagePath, 'utf8').replace('</head>', `${preloads.join('\n')}\n</head>`);
writeFileSync(pagePath, page);

const id = createHash('sha256').update(page).update(files.join()).digest('hex').slice(0, 16);
const worker = readFileSync(join(__dirname, 'serviceWorker.js'), 'utf8');
writeFileSync(join(dist, 'service-worker.js'), `const BUILD = ${JSON.stringify({ id, files })};\n${worker}`);
