module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    // zod uses `export * as`, which React Native's preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    ['module-resolver', {alias: {'@': './src'}}],
  ],
};
