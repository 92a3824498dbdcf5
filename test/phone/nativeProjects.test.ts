import {spawnSync} from 'node:child_process';
import {mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {DARK, LIGHT} from '@ayar/core/palette';
import {LANGUAGES, languageTag} from '@ayar/core/text/language';
import {APP_NAME} from '@ayar/core/text/terms';

const android = path => readFileSync(`android/app/src/main/res/${path}`, 'utf8');
const ios = path => readFileSync(`ios/${path}`, 'utf8');

test.each(LANGUAGES)("both systems have the app's name in %s, and iOS the reason for the camera", language => {
  const folder = {en: 'values', ar: 'values-ar', ku: 'values-b+ckb'}[language];
  expect(android(`${folder}/strings.xml`)).toContain(`"app_name">${APP_NAME[language]}<`);

  const strings = ios(`Ayar/${languageTag(language)}.lproj/InfoPlist.strings`);
  expect(strings).toContain(`"CFBundleDisplayName" = "${APP_NAME[language]}";`);
  expect(strings).toMatch(new RegExp(`"NSCameraUsageDescription" = ".*${APP_NAME[language]}.*";`));
});

test.each(readdirSync('assets/fonts'))('Xcode copies and registers %s', font => {
  expect(ios('Ayar.xcodeproj/project.pbxproj')).toContain(`${font} in Resources */,`);
  expect(ios('Ayar/Info.plist')).toContain(`<string>${font}</string>`);
});

test.each([
  ['velvet', 'Velvet'],
  ['primary', 'AccentColor'],
])("the native copies of %s match the palette's", (name, colourSet) => {
  expect(android('values/colors.xml')).toContain(`"ayar_${name}">${LIGHT[name]}<`);
  expect(android('values-night/colors.xml')).toContain(`"ayar_${name}">${DARK[name]}<`);

  const {colors} = JSON.parse(ios(`Ayar/Images.xcassets/${colourSet}.colorset/Contents.json`));
  const hexOf = ({red, green, blue}) => `#${red}${green}${blue}`.replaceAll('0x', '');
  expect(colors.map(({color}) => hexOf(color.components))).toEqual([LIGHT[name], DARK[name]]);
});

test.each([
  ['Debug', 'API_URL=http://localhost:3000', ''],
  ['Release', 'API_URL="https://ayar.example"', ''],
  ['Release', '# API_URL=https://ayar.example\nAPI_URL=http://ayar.example', 'must start with https://'],
  ['Debug', 'API_URL=', 'API_URL is not set'],
  ['Release', undefined, 'is missing'],
])("Xcode's check of a %s build with %j says %j", (CONFIGURATION, settings, refusal) => {
  const folder = mkdtempSync(join(tmpdir(), 'ayar-settings-'));
  const ENVFILE = join(folder, 'settings');
  if (settings) writeFileSync(ENVFILE, settings);
  const {status, stderr} = spawnSync('sh', ['ios/check-settings.sh'], {
    encoding: 'utf8',
    env: {...process.env, SRCROOT: 'ios', CONFIGURATION, ENVFILE},
  });
  rmSync(folder, {recursive: true});
  expect({status, stderr}).toEqual({status: refusal ? 1 : 0, stderr: expect.stringContaining(refusal)});
});
