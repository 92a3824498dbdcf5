import {execFileSync} from 'node:child_process';

import {registerCSS, setupAllComponents} from 'react-native-css-interop/test';

// Metro compiles this file for the phone. Here the same compilers are run by hand, so that classes are real styles.
jest.mock('../../global.css', () => ({}));

const css = execFileSync('node_modules/.bin/tailwindcss', ['--input=global.css'], {
  encoding: 'utf8',
  stdio: 'pipe',
  env: {...process.env, NATIVEWIND_OS: 'android'},
});

setupAllComponents();
beforeEach(() => registerCSS(css, {inlineRem: 16}));
