/** The app's tests, once as iOS and once as Android. */
module.exports = {
  maxWorkers: 2,
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['**/__tests__/**/*.test.ts?(x)'],
    setupFiles: ['<rootDir>/__tests__/support/setup.ts'],
    transform: {
      '/mobile/src/routes\\.ts$': [
        'babel-jest',
        {
          caller: { name: 'metro', bundler: 'jest', platform },
          plugins: [require.resolve('./__tests__/support/requireContextPlugin.cjs')],
        },
      ],
    },
  })),
};
