import { fileURLToPath } from 'node:url';

process.env.NEXT_TELEMETRY_DISABLED = '1';

/** @type {import('next').NextConfig} */
export default {
  poweredByHeader: false,
  compress: false,
  // `npm test` checks the types, so a build need not.
  typescript: { ignoreBuildErrors: true },
  transpilePackages: ['@family-office/core'],
  turbopack: { root: fileURLToPath(new URL('..', import.meta.url)) },
};
