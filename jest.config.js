const { availableParallelism } = require('node:os');

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{src,dev,test,plugins}/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/src/native/'],
  transformIgnorePatterns: ['/node_modules/(?!(expo/virtual|@noble|node-pg-migrate)/)'],
};

const phoneProjects = ['ios', 'android'].map((platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/native/**/*.test.ts'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['<rootDir>/test/setup.js'],
  // renderRouter enables fake timers, and JSZip schedules its work with setImmediate.
  fakeTimers: { doNotFake: ['setImmediate', 'nextTick'] },
  transform: {
    // lucide-react-native resolves to .mjs files, which the preset does not transform.
    '\\.mjs$': 'babel-jest',
    'registerApp\\.tsx$': ['babel-jest', { plugins: ['./test/requireContextPlugin.js'] }],
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(lucide-react-native|@notifee|@shopify/flash-list|'),
  ),
}));

module.exports = {
  // With an empty cache, a worker's first screen test also transforms the whole app.
  testTimeout: 180_000,
  // Jest warns when a worker takes over 500 ms to exit, as one with a large heap does.
  workerIdleMemoryLimit: '400MB',
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [nodeProject, ...phoneProjects],
};
