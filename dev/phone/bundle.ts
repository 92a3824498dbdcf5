import assert from 'node:assert/strict';
import {readFileSync, statSync} from 'node:fs';
import {join, relative} from 'node:path';

import {LEFT_OUT} from './linking';
import {type Platform, run} from './run';

const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

/** Makes a release bundle as Gradle and Xcode do, which leave minifying to Hermes. Gives its path. */
export function makeBundle(platform: Platform, folder: string): string {
  const bundle = join(folder, `${platform}.bundle`);
  run(
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  );
  return bundle;
}

/** Fails if the bundle holds a stand-in, the server, or a library whose native half is not linked. Counts its modules. */
export function checkSources(bundle: string, platform: Platform): number {
  const map = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')) as {sources: string[]};
  const sources = map.sources.map(source => relative('.', source));
  assert(sources.includes('platform/services.ts'), `The ${platform} bundle lacks the phone's services.`);

  const barred = ['dev', 'test', 'server', ...LEFT_OUT[platform].map(name => `node_modules/${name}`)];
  const strays = sources.filter(source => barred.some(folder => source.startsWith(`${folder}/`)));
  assert(strays.length === 0, `The ${platform} bundle must not hold:\n${strays.join('\n')}`);
  return sources.length;
}

/** Gives the size of the bytecode. */
export function compileForHermes(bundle: string): number {
  run(HERMESC, '-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle);
  return statSync(`${bundle}.hbc`).size;
}
