import {readFile} from 'node:fs/promises';

import {build} from 'esbuild';

const {name, dependencies} = JSON.parse(await readFile('package.json', 'utf8'));

await build({
  entryPoints: ['src/main.ts'],
  outdir: process.argv[2] ?? 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  // core is TypeScript source, so it is compiled in.
  external: [name, ...Object.keys(dependencies).filter(dependency => dependency !== '@ayar/core')],
});
