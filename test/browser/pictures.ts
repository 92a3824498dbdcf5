import {LANGUAGES} from '@ayar/core/text/language';

import {test} from './fixtures';
import {tour} from './tour';

const PHONES = [
  {width: 360, height: 740, colorScheme: 'light', extreme: true},
  {width: 430, height: 900, colorScheme: 'light', extreme: false},
  {width: 430, height: 900, colorScheme: 'dark', extreme: true},
];

for (const language of LANGUAGES) {
  for (const {colorScheme, extreme, ...size} of PHONES) {
    const folder = `${language}-${size.width}-${colorScheme}`;
    test(`.cache/pictures/${folder}`, async ({phone, page}) => {
      await page.setViewportSize(size);
      await page.emulateMedia({colorScheme});
      let count = 0;
      await tour(phone, {language, extreme}, async name => {
        await page.waitForTimeout(250);
        await page.screenshot({path: `.cache/pictures/${folder}/${String(++count).padStart(2, '0')}-${name}.png`});
      });
    });
  }
}
