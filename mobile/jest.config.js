const SHIPPED_AS_SOURCE = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'victory-native',
];

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    rootDir: __dirname,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.cache'],
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/testing/fakeModules.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/testing/lifecycle.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`,
      '/react-native-(reanimated|worklets)/plugin/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // The source, as Metro takes it: the worklets plugin does not recognise the compiled gestures.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      // As in the bundles, so that a part left out of it fails a test.
      '^react-native-paper$': '<rootDir>/narrowed/paper',
      '^(victory-[a-z-]+)/es$': '$1/lib',
      // Node's builds: these need no transform, and axios then speaks real HTTP to the stand-in.
      '^axios$': require.resolve('axios'),
      '^immer$': require.resolve('immer'),
      '^react-redux$': require.resolve('react-redux'),
    },
  };
}

module.exports = {
  globalSetup: '<rootDir>/testing/startServer.ts',
  globalTeardown: '<rootDir>/testing/stopServer.ts',
  // A file's first test also loads the app, which on a cold cache means compiling it.
  testTimeout: 400_000,
  // Each file leaves a copy of the app in its worker. One of several gigabytes is too slow to exit, and Jest reports a leak.
  workerIdleMemoryLimit: '1GB',
  projects: ['ios', 'android'].map(project),
};
