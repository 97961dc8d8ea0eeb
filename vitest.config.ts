import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const resolve = { alias: { '@': fileURLToPath(new URL('server', import.meta.url)) } };
const outsideData = '**/*.outside.test.ts';
const built = '**/*.built.test.ts';
const ciOnly = '**/*.ci.test.ts';
const exclude = ['**/node_modules/**', '**/.next/**', outsideData, built, ciOnly];
const slow = { testTimeout: 180_000, hookTimeout: 180_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['{core,sandbox,scripts}/**/*.test.ts'], exclude } },
      {
        resolve,
        test: {
          name: 'api',
          include: ['server/**/*.test.ts'],
          exclude,
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
      { resolve, test: { name: 'outside', include: [`server/${outsideData}`], ...slow } },
      // These two run the built server as a process. The second also needs PostgreSQL and the npm registry.
      { resolve, test: { name: 'built', include: [`server/${built}`], ...slow } },
      { resolve, test: { name: 'ci', include: [`server/${ciOnly}`], ...slow } },
    ],
  },
});
