import type {Paper, Receipt} from '@ayar/core/api/records';
import {withoutInvisibles} from '@ayar/core/text/digits';
import {type Html, markup} from '@ayar/core/text/html';
import type {Language} from '@ayar/core/text/language';
import {create as createQr} from 'qrcode';

import {type PaperDocument, ROLL_WIDTH_PT, SHEETS, shopContact} from './document';

/** A piece of a receipt or a card, and about how many lines of a roll it takes. */
export interface Part {
  html: Html;
  lines: number;
}

type Parts = (Part | false | null | undefined | '')[];

const TYPE_PT: Record<Paper, number> = {'80mm': 9, A5: 9.5, A4: 12.5};
const LINE_HEIGHT = 1.55;
const LETTERS_PER_ROLL_LINE = 42;

const linesOf = (text: string, scale = 1) =>
  scale *
  text
    .split('\n')
    .reduce(
      (count, line) => count + Math.max(1, Math.ceil((withoutInvisibles(line).length * scale) / LETTERS_PER_ROLL_LINE)),
      0,
    );

export const text = (content: string, style = ''): Part => ({
  html: markup`<p class="${style}">${content}</p>`,
  lines: linesOf(content, style.includes('large') ? 1.45 : 1),
});

export const fact = (name: string, value: string): Part => ({
  html: markup`<p class="pair"><span class="whole">${name}</span><b>${value}</b></p>`,
  lines: linesOf(`${name}  ${value}`),
});

export const figure = (name: string, value: string, below?: string): Part => ({
  html: markup`<p class="pair"><span>${name}</span><span class="whole figure"><b>${value}</b>${below && markup`<small>${below}</small>`}</span></p>`,
  lines: below ? 2 : linesOf(`${name}  ${value}`),
});

export function group(style: string, ...parts: Parts): Part {
  const present = parts.flatMap(part => part || []);
  return {
    html: markup`<div class="${style}">${present.map(part => part.html)}</div>`,
    lines: present.reduce((lines, part) => lines + part.lines, style.includes('line') ? 0.4 : 0.75),
  };
}

export function qr(value: string): Part {
  const {size, data} = createQr(value, {errorCorrectionLevel: 'M'}).modules;
  const path = Array.from(data, (dark, index) =>
    dark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  ).join('');
  return {
    html: markup`<svg viewBox="-3 -3 ${size + 6} ${size + 6}" shape-rendering="crispEdges"><path d="${path}"/></svg>`,
    lines: 7.8,
  };
}

export const signatures = (names: string[]): Part => ({
  html: markup`<div class="signatures">${names.map(name => markup`<span>${name}</span>`)}</div>`,
  lines: 3.6,
});

export const letterhead = (shop: Receipt['shop'], language: Language): Part =>
  group('centred', text(shop.name, 'large'), shopContact(shop, language) && text(shopContact(shop, language)));

const STYLE = `
  body{line-height:${LINE_HEIGHT}}
  body>div{padding:.5em 0}
  p{white-space:pre-line}
  svg{display:block;margin:auto;width:12em;height:12em}
  .centred{text-align:center;break-inside:avoid}
  .ruled{border-top:1.2pt solid}
  .line{padding:.25em 0;break-inside:avoid}
  .line+.line{border-top:.6pt dotted}
  .large{font-size:1.45em;font-weight:700}
  .aside{font-size:.85em;text-align:center}
  .bold{font-weight:700}
  .token{font-weight:700;letter-spacing:.08em}
  .pair{display:flex;justify-content:space-between}
  .pair>:last-child{text-align:end;min-width:0;margin-inline-start:.8em}
  .whole{white-space:nowrap;flex:none}
  .signatures{display:flex;justify-content:space-between;margin-top:3em;break-inside:avoid}
  .signatures span{width:45%;border-top:.8pt solid;text-align:center}
  .stamp{border:2.5pt double;text-align:center;margin-bottom:.5em}
  .across{position:fixed;top:0;left:0;width:100%;height:62%;overflow:hidden;display:flex;align-items:center;justify-content:center}
  .across p{transform:rotate(-30deg);font-weight:700;opacity:.17;white-space:nowrap}`;

const ROLL_STYLE = `
  body{padding:3mm 4.1mm}
  small{display:block}
  .across p{font-size:3.6em}`;

const SHEET_STYLE = `
  body{padding:8mm 9% 4mm;line-height:1.45}
  svg{width:30mm;height:30mm}
  .figure{display:flex;flex-direction:row-reverse;align-items:baseline}
  .figure b{min-width:8em}
  .foot{display:flex;align-items:center;justify-content:space-between}
  .foot .signatures{width:54%}
  .foot .centred{width:42%}
  .across p{font-size:6.5em}`;

/** The one template: black on white, on an 80 mm roll as long as it needs, or on a sheet. */
export function slip(
  {paper, language, title}: Pick<PaperDocument, 'paper' | 'language' | 'title'>,
  ...parts: Parts
): PaperDocument {
  const present = parts.flatMap(part => part || []);
  const rollPt = Math.ceil(present.reduce((lines, part) => lines + part.lines, 2) * TYPE_PT['80mm'] * LINE_HEIGHT);
  return {
    paper,
    language,
    title,
    typePt: TYPE_PT[paper],
    onePage: true,
    css: STYLE + (paper === '80mm' ? ROLL_STYLE : SHEET_STYLE),
    body: markup`${present.map(part => part.html)}`,
    // A page wider than it is long would be turned on its side by the printer.
    ...(paper === '80mm' ? {widthPt: ROLL_WIDTH_PT, heightPt: Math.max(rollPt, ROLL_WIDTH_PT + 1)} : SHEETS[paper]),
  };
}
