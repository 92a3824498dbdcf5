import type {Paper, Receipt} from '@ayar/core/api/records';
import {dotted, figuresIn} from '@ayar/core/text/figures';
import {Html, markup} from '@ayar/core/text/html';
import {directionOf, type Language, languageTag} from '@ayar/core/text/language';

import type {LocalFile, PageSize, PdfMaker} from '@/services/documents';

export interface PaperDocument extends PageSize {
  paper: Paper;
  language: Language;
  title: string;
  typePt: number;
  onePage: boolean;
  css: string;
  body: Html;
}

export const SHEETS = {A5: {widthPt: 420, heightPt: 595}, A4: {widthPt: 595, heightPt: 842}};
export const ROLL_WIDTH_PT = 227;

export function shopContact({phone, address}: Receipt['shop'], language: Language): string {
  const figures = figuresIn(language);
  return dotted(address && figures.name(address), phone && figures.phone(phone));
}

function pageOf({language, title, typePt, css, body, widthPt, heightPt}: PaperDocument, fonts: string[]): string {
  const faces = fonts.map(
    (font, bold) =>
      `@font-face{font-family:Vazirmatn;font-weight:${bold ? 700 : 400};src:url(data:font/ttf;base64,${font})}`,
  );
  const style = `${faces.join('')}
    @page{size:${widthPt}pt ${heightPt}pt;margin:0}
    *{box-sizing:border-box;margin:0;padding:0}
    body{font:${typePt}pt Vazirmatn,sans-serif;color:#000;overflow-wrap:break-word;-webkit-text-size-adjust:none}
    ${css}`;
  return markup`<!doctype html><html lang="${languageTag(language)}" dir="${directionOf(language)}">
    <head><meta charset="utf-8"><title>${title}</title><style>${new Html(style)}</style></head><body>${body}</body></html>`
    .markup;
}

const TRIES = 6;
const SMALLEST_TYPE_PT = 7;

/** The same document with more room: a longer roll, or smaller type on a sheet. */
function roomier(document: PaperDocument, tries: number): PaperDocument | undefined {
  const {paper, heightPt, typePt} = document;
  if (paper === '80mm') return {...document, heightPt: Math.ceil(heightPt * (1 + 0.15 * tries))};
  return typePt > SMALLEST_TYPE_PT ? {...document, typePt: Math.max(typePt * 0.86, SMALLEST_TYPE_PT)} : undefined;
}

/** The phone cannot measure a page, so a slip that runs over onto a second one is made again with more room. */
export async function makePdf(maker: PdfMaker, document: PaperDocument, name: string, tries = 1): Promise<LocalFile> {
  const fonts = await Promise.all([maker.font('Vazirmatn-Regular'), maker.font('Vazirmatn-Bold')]);
  const {widthPt, heightPt} = document;
  const {file, pages} = await maker.create({name, widthPt, heightPt, html: pageOf(document, fonts)});
  const next = document.onePage && pages > 1 && tries < TRIES && roomier(document, tries);
  return next ? makePdf(maker, next, name, tries + 1) : file;
}
