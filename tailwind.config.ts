import nativewind from 'nativewind/preset';
import type {Config} from 'tailwindcss';

import {LIGHT} from './core/src/palette';

export default {
  content: ['./App.tsx', './{src,platform}/**/*.{ts,tsx}', '!./**/*.test.*'],
  presets: [nativewind],
  // Android finds a font by its file's name and ignores weights, so each weight is a family of its own.
  corePlugins: {fontWeight: false},
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(LIGHT).map(name => [name, `var(--${name})`])),
    },
    extend: {
      fontFamily: {
        normal: 'Vazirmatn-Regular',
        medium: 'Vazirmatn-Medium',
        semibold: 'Vazirmatn-SemiBold',
        bold: 'Vazirmatn-Bold',
      },
    },
  },
} satisfies Config;
