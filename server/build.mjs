import {readFile} from 'node:fs/promises';

import {build} from 'esbuild';

const {dependencies} = JSON.parse(await readFile('package.json', 'utf8'));

await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  // core is TypeScript source, so it is compiled in.
  external: Object.keys(dependencies).filter(name => name !== '@ayar/core'),
});
