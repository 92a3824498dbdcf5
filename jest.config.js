const {availableParallelism} = require('node:os');

const forNode = {
  babelrc: false,
  configFile: false,
  presets: [['@babel/preset-env', {targets: {node: 'current'}}], '@babel/preset-typescript'],
  plugins: [['module-resolver', {alias: {'@': './src'}}]],
};

const shippedAsSource = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'nativewind',
  'lucide-react-native',
  'uuid',
  'p-queue',
  'p-timeout',
  'partysocket',
];

module.exports = {
  testTimeout: 90_000,
  // More would come near PostgreSQL's default of 100 connections.
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      globalSetup: './test/support/jestSetup.js',
      globalTeardown: './test/support/jestTeardown.js',
      testMatch: ['<rootDir>/{core,server,src,test}/**/*.test.ts'],
      transform: {'\\.[jt]s$': ['babel-jest', forNode]},
    },
    {
      displayName: 'phone',
      preset: '@react-native/jest-preset',
      // The preset assumes iOS, which has no back button. Tests of the other platform change Platform.OS.
      haste: {defaultPlatform: 'android', platforms: ['android', 'native']},
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/platform/**/*.test.{ts,tsx}'],
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup', './test/phone/setup.js'],
      transform: {'\\.mjs$': 'babel-jest'},
      transformIgnorePatterns: [`node_modules/(?!(${shippedAsSource.join('|')}))`],
    },
  ],
};
