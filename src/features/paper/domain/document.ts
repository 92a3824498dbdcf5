import type {Paper, Receipt} from '@ayar/core/api/records';
import {dotted, figuresIn} from '@ayar/core/text/figures';
import {Html, markup} from '@ayar/core/text/html';
import {directionOf, type Language, languageTag} from '@ayar/core/text/language';

import type {LocalFile, PageSize, PdfMaker} from '@/services/documents';

export interface PaperDocument extends PageSize {
  paper: Paper;
  language: Language;
  title: string;
  css: string;
  body: Html;
}

export const SHEETS = {A5: {widthPt: 420, heightPt: 595}, A4: {widthPt: 595, heightPt: 842}};
export const ROLL_WIDTH_PT = 227;

export function shopContact({phone, address}: Receipt['shop'], language: Language): string {
  const figures = figuresIn(language);
  return dotted(address && figures.name(address), phone && figures.phone(phone));
}

function pageOf({language, title, css, body, widthPt, heightPt}: PaperDocument, fonts: string[]): string {
  const faces = fonts.map(
    (font, bold) =>
      `@font-face{font-family:Vazirmatn;font-weight:${bold ? 700 : 400};src:url(data:font/ttf;base64,${font})}`,
  );
  const style = `${faces.join('')}
    @page{size:${widthPt}pt ${heightPt}pt;margin:0}
    *{box-sizing:border-box;margin:0;padding:0}
    body{font-family:Vazirmatn,sans-serif;color:#000;overflow-wrap:break-word;-webkit-text-size-adjust:none}
    ${css}`;
  return markup`<!doctype html><html lang="${languageTag(language)}" dir="${directionOf(language)}">
    <head><meta charset="utf-8"><title>${title}</title><style>${new Html(style)}</style></head><body>${body}</body></html>`
    .markup;
}

const ROLL_TRIES = 6;

/** A roll's length is an estimate, since the phone cannot measure a page. One that runs over is made again, longer. */
export async function makePdf(maker: PdfMaker, document: PaperDocument, name: string): Promise<LocalFile> {
  const fonts = await Promise.all([maker.font('Vazirmatn-Regular'), maker.font('Vazirmatn-Bold')]);
  for (let tries = 1, {heightPt} = document; ; heightPt = Math.ceil(heightPt * (1 + 0.15 * tries++))) {
    const {file, pages} = await maker.create({
      name,
      widthPt: document.widthPt,
      heightPt,
      html: pageOf({...document, heightPt}, fonts),
    });
    if (document.paper !== '80mm' || pages <= 1 || tries === ROLL_TRIES) return file;
  }
}
