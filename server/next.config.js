import { fileURLToPath } from 'node:url';

/** @type {import('next').NextConfig} */
export default {
  // `npm test` checks the types, so a build need not.
  typescript: { ignoreBuildErrors: true },
  // A logged stack should name its functions.
  experimental: { turbopackMinify: false },
  transpilePackages: ['@family-office/core'],
  turbopack: { root: fileURLToPath(new URL('..', import.meta.url)) },
};
