import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

import {type Platform, PLATFORMS, run} from './run';

/** The native libraries that a platform must not link. */
export const LEFT_OUT: Record<Platform, string[]> = {android: [], ios: ['react-native-vision-camera-barcode-scanner']};

interface Manifest {
  dependencies: Record<string, string>;
  codegenConfig?: {name: string};
}

const manifestOf = (folder: string) => JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8')) as Manifest;

const hasNativeCode = (name: string) =>
  readdirSync(join('node_modules', name)).some(entry => entry === 'android' || entry.endsWith('.podspec'));

/** Fails unless each dependency with native code is linked on exactly the platforms that need it. Gives their names. */
export function checkAutolinking(): string[] {
  const libraries = Object.keys(manifestOf('.').dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  const {dependencies} = JSON.parse(run('react-native', 'config')) as {
    dependencies: Record<string, {platforms: Record<Platform, object | null>}>;
  };
  for (const name of libraries) {
    for (const platform of PLATFORMS) {
      const linked = Boolean(dependencies[name]?.platforms[platform]);
      const wanted = !LEFT_OUT[platform].includes(name);
      assert(linked === wanted, `${name} must ${wanted ? 'be' : 'not be'} linked on ${platform}.`);
    }
  }
  return libraries;
}

/** Fails unless codegen writes each library's interface for both platforms. Counts those libraries. */
export function checkCodegen(libraries: string[], folder: string): number {
  run('react-native', 'codegen', '--platform=all', `--outputPath=${folder}`);
  const specs = libraries.flatMap(name => manifestOf(join('node_modules', name)).codegenConfig?.name ?? []);
  const missing = specs
    .flatMap(spec => [
      `android/app/build/generated/source/codegen/jni/${spec}.h`,
      `build/generated/ios/ReactCodegen/${spec}/${spec}.h`,
    ])
    .filter(header => !existsSync(join(folder, header)));
  assert(missing.length === 0, `Codegen did not write:\n${missing.join('\n')}`);
  return specs.length;
}
