// Runs after the phone bundles are exported, since one import in a library can add megabytes of fonts unseen.
const { equal } = require('node:assert');
const { fileMetadata } = require('../.cache/phones/metadata.json');

for (const [platform, { assets }] of Object.entries(fileMetadata)) {
  const fonts = assets.filter(({ ext }) => ext === 'ttf');
  equal(fonts.length, 3, `The ${platform} bundle has ${fonts.length} fonts, and lib/fonts.ts names 3.`);
}
