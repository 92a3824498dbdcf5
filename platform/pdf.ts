import Queue from 'p-queue';
import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';

import type {PdfMaker} from '@/services/documents';

import {placeFor} from './folder';

// The library makes one PDF at a time. Android gives up after 30 s and is then free again; iOS would wait for ever.
const converter = new Queue({concurrency: 1, timeout: 35_000});

/** WebKit prints a CSS pixel as 0.8 pt and not 0.75, but shrinks a page that is too wide until it fits exactly. */
const atTrueSize = (html: string, widthPt: number) =>
  Platform.OS === 'ios' ? html.replace('</head>', `<style>html{min-width:${widthPt}pt}</style></head>`) : html;

export const pdf: PdfMaker = {
  font: name =>
    Platform.OS === 'android'
      ? RNFS.readFileAssets(`fonts/${name}.ttf`, 'base64')
      : RNFS.readFile(`${RNFS.MainBundlePath}/${name}.ttf`, 'base64'),

  create: ({html, name, widthPt, heightPt}) =>
    converter.add(async () => {
      const width = Math.ceil(widthPt);
      const {filePath, numberOfPages} = await generatePDF({
        html: atTrueSize(html, width),
        width,
        height: Math.ceil(heightPt),
        padding: 0,
        bgColor: '#FFFFFF',
      });
      // The library picks the folder and the name, and the share sheet shows whatever name is on disk.
      const file = await placeFor({name: `${name}.pdf`, mimeType: 'application/pdf'});
      await RNFS.moveFile(filePath, file.path);
      // The count arrives as a string, whatever its type says.
      return {file, pages: Number(numberOfPages)};
    }),
};
