import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const resolve = { alias: { '@': fileURLToPath(new URL('server', import.meta.url)) } };
const outsideData = '**/*.outside.test.ts';
const exclude = ['**/node_modules/**', '**/.next/**', outsideData];

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['{core,sandbox,scripts}/**/*.test.ts'], exclude } },
      {
        resolve,
        test: { name: 'api', include: ['server/**/*.test.ts'], exclude, testTimeout: 60_000, hookTimeout: 120_000 },
      },
      {
        resolve,
        test: { name: 'outside', include: [`server/${outsideData}`], testTimeout: 180_000, hookTimeout: 180_000 },
      },
    ],
  },
});
