import path from 'node:path';

import tailwindcss from 'tailwindcss';
import type {InlineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';

import {pdfRoute} from './pdfRoute';

const inProject = (...parts: string[]) => path.join(import.meta.dirname, '..', ...parts);

export const LOOPBACK = '127.0.0.1';

/** Renders the phone's screens in a browser through react-native-web, with the server behind /api. */
export const webConfig = (serverPort?: number): InlineConfig => ({
  configFile: false,
  root: inProject('dev/web'),
  logLevel: 'error',
  plugins: [rnw({jsxImportSource: 'nativewind'}), pdfRoute()],
  resolve: {alias: {'@': inProject('src')}},
  css: {postcss: {plugins: [tailwindcss(inProject('tailwind.config.ts'))]}},
  server: {
    host: LOOPBACK,
    proxy: serverPort
      ? {'/api/': {target: `http://${LOOPBACK}:${serverPort}`, ws: true, rewrite: url => url.slice('/api'.length)}}
      : undefined,
  },
});
