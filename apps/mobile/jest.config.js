// A zone with clock changes, so that arithmetic in hours instead of calendar days fails a test.
process.env.TZ = 'Europe/Berlin';

// Every test runs as an iPhone. The tests in these folders run as an Android phone too, so add a
// folder when its code behaves differently there.
const ALSO_ON_ANDROID = [
  'test/acceptance',
  'src/infrastructure/device', // The native libraries take different arguments.
  'src/shared/components', // Only iOS reports that a modal has been dismissed.
  'src/features/profile/reminders', // The time picker is a dialog instead of a wheel.
];

function phone(platform, folders) {
  // Compiles for Hermes, as Metro does. The preset's target, ES5, is slower to build and to run.
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform };

  return {
    preset: `jest-expo/${platform}`,
    testMatch: folders.map((folder) => `<rootDir>/${folder}/**/*.test.{ts,tsx}`),
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller }] },
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    clearMocks: true,
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [phone('ios', ['src', 'test']), phone('android', ALSO_ON_ANDROID)],
};
