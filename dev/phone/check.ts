import {mkdirSync, rmSync} from 'node:fs';
import {resolve} from 'node:path';

import {checkSources, compileForHermes, makeBundle} from './bundle';
import {checkAutolinking, checkCodegen} from './linking';
import {PLATFORMS} from './run';
import {checkStyles, classesInUse} from './styles';

const scratch = resolve('.cache/phone');
rmSync(scratch, {recursive: true, force: true});
mkdirSync(scratch, {recursive: true});

const libraries = checkAutolinking();
console.log(`Autolinking finds all ${libraries.length} native libraries.`);
console.log(`Codegen succeeds for the ${checkCodegen(libraries, scratch)} that use it.`);

const classes = classesInUse();

// One at a time: NativeWind blanks its compiled styles whenever Metro starts.
for (const platform of PLATFORMS) {
  console.log(`Bundling for ${platform}, which takes minutes the first time.`);
  const bundle = makeBundle(platform, scratch);
  console.log(`  ${checkSources(bundle, platform)} modules, none from dev/, test/ or server/.`);
  checkStyles(bundle, classes);
  console.log(`  All ${classes.length} classes have native styles.`);
  console.log(`  Hermes compiles it to ${(compileForHermes(bundle) / 1e6).toFixed(1)} MB.`);
}
