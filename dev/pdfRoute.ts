import {json} from 'node:stream/consumers';

import {chromium} from '@playwright/test';
import {PDFDocument} from 'pdf-lib';
import type {Connect, Plugin} from 'vite';

import {chromiumOptions} from './chromium';

async function renderPdf(html: string) {
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage({javaScriptEnabled: false, offline: true});
    await page.setContent(html);
    const pdf = await page.pdf({preferCSSPageSize: true});
    return {base64: pdf.toString('base64'), pages: (await PDFDocument.load(pdf)).getPageCount()};
  } finally {
    await browser.close();
  }
}

const answer: Connect.NextHandleFunction = (request, response, next) => {
  if (request.headers['content-type'] !== 'application/json') return next();
  json(request)
    .then(body => renderPdf((body as {html: string}).html))
    .then(made => response.end(JSON.stringify(made)), next);
};

const mount = ({middlewares}: {middlewares: Connect.Server}) => void middlewares.use('/stand-in/pdf', answer);

/** Makes a real PDF of the app's HTML, which a page cannot do by itself. */
export const pdfRoute = (): Plugin => ({name: 'pdf-route', configureServer: mount, configurePreviewServer: mount});
