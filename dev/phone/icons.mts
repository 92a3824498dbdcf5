import {readFile, writeFile} from 'node:fs/promises';

import {chromium} from '@playwright/test';

import {chromiumOptions} from '../chromium';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Ayar/Images.xcassets';
const CANVAS = 108;
const SCALE = ['beam', 'cords', 'pans', 'stand'];
const COIN = ['coin', 'ring', ...SCALE];

/** Some of the mark's paths, cut to the middle `view` of its canvas, and drawn `size` wide. */
interface Cut {
  parts: string[];
  view: number;
  size: number;
}

const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage();
const mark = await readFile('assets/mark.svg', 'utf8');

await page.setContent(mark);
const paths = await page
  .locator('path')
  .evaluateAll(all => all.map(path => Object.fromEntries([...path.attributes].map(({name, value}) => [name, value]))));

async function writePicture(path: string, {parts, view, size}: Cut, {round = false} = {}) {
  const edge = (CANVAS - view) / 2;
  await page.setViewportSize({width: size, height: size});
  await page.setContent(`
    <style>
      body {margin: 0}
      svg {display: block; border-radius: ${round ? '50%' : 0}}
      path:not(${parts.map(id => `#${id}`).join()}) {display: none}
    </style>
    ${mark.replace(/viewBox=".*?"/, `viewBox="${edge} ${edge} ${view} ${view}"`)}`);
  // The App Store refuses an icon that has an alpha channel.
  await page.screenshot({path, omitBackground: round || !parts.includes('velvet')});
}

/** Android tints a one-colour icon by itself. */
async function writeVector(name: string, {parts, view, size}: Cut, oneColour?: string) {
  const edge = (CANVAS - view) / 2;
  const drawn = paths
    .filter(({id = ''}) => parts.includes(id))
    .map(({d, fill, stroke, 'stroke-width': strokeWidth}) => ({
      pathData: d,
      ...(fill && {fillColor: oneColour ?? fill}),
      ...(stroke && {strokeColor: oneColour ?? stroke, strokeWidth, strokeLineCap: 'round', strokeLineJoin: 'round'}),
    }))
    .map(path => Object.entries(path).map(([key, value]) => `\n            android:${key}="${value}"`))
    .map(attributes => `        <path${attributes.join('')} />\n`);
  await writeFile(
    `${ANDROID}/drawable/${name}.xml`,
    `<!-- Made from assets/mark.svg by \`npm run icons\`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${size}dp" android:height="${size}dp" android:viewportWidth="${view}" android:viewportHeight="${view}">
    <group android:translateX="${-edge}" android:translateY="${-edge}">
${drawn.join('')}    </group>
</vector>
`,
  );
}

await writeVector('ic_launcher_foreground', {parts: COIN, view: CANVAS, size: CANVAS});
await writeVector('ic_launcher_monochrome', {parts: ['ring', ...SCALE], view: CANVAS, size: CANVAS}, '#FFFFFF');
await writeVector('ic_notification', {parts: SCALE, view: 40, size: 24}, '#FFFFFF');

// Android 7 has no adaptive icons.
const icon = {parts: ['velvet', ...COIN], view: 72};
for (const [density, size] of Object.entries({mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192}))
  await writePicture(`${ANDROID}/mipmap-${density}/ic_launcher.png`, {...icon, size}, {round: true});

await writePicture(`${IOS}/AppIcon.appiconset/icon.png`, {...icon, size: 1024});
for (const scale of [2, 3])
  await writePicture(`${IOS}/LaunchMark.imageset/mark@${scale}x.png`, {parts: COIN, view: CANVAS, size: 288 * scale});

await browser.close();
