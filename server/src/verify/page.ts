import type {Receipt} from '@ayar/core/api/records';
import {type Asset, isMetal} from '@ayar/core/ledger/assets';
import {lineAmount} from '@ayar/core/ledger/lines';
import {COIN_MARKS} from '@ayar/core/palette';
import type {Refusal} from '@ayar/core/refusal';
import {datesIn} from '@ayar/core/text/dates';
import {figuresIn} from '@ayar/core/text/figures';
import {type Content, Html, markup} from '@ayar/core/text/html';
import {directionOf, fill, type Language, LANGUAGE_NAMES, LANGUAGES, languageTag} from '@ayar/core/text/language';
import {APP_NAME, FIELD_TERMS, STATUS_TERMS, TYPE_TERMS} from '@ayar/core/text/terms';

import {STYLE} from './style';
import {WORDS} from './words';

const MARKS = {genuine: 'M4 13l5 5L20 7', warning: 'M12 4v10M12 19v.5'};

function page(language: Language, mark: keyof typeof MARKS, title: string, hint: string, body?: Html): string {
  const otherLanguages = LANGUAGES.filter(other => other !== language).map(
    other =>
      markup`<a href="?lang=${languageTag(other)}" lang="${languageTag(other)}" rel="nofollow">${LANGUAGE_NAMES[other]}</a>`,
  );
  return markup`<!doctype html>
<html lang="${languageTag(language)}" dir="${directionOf(language)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow">
<link rel="icon" href="data:,">
<title>${title} · ${APP_NAME[language]}</title>
<style>${new Html(STYLE)}</style>
</head>
<body>
<header class="${mark}"><svg viewBox="0 0 24 24" aria-hidden="true"><path d="${MARKS[mark]}"/></svg><h1>${title}</h1><p>${hint}</p></header>
<main>${body}</main>
<nav>${otherLanguages}</nav>
<footer>${body ? WORDS.footer[language] : APP_NAME[language]}</footer>
</body>
</html>`.markup;
}

/** Anyone holding the paper can open this, so it shows no client, note or balance. */
export function receiptPage(receipt: Receipt, language: Language): string {
  const {shop, status} = receipt;
  const figures = figuresIn(language);
  const fact = (name: string, value: Content) => markup`<div><dt>${name}</dt><dd>${value}</dd></div>`;
  const row = (asset: Asset, amount: string, side?: 'from' | 'to') => markup`<li class="${side === 'to' && 'target'}">
    <span class="coin ${asset}" aria-hidden="true">${COIN_MARKS[asset]}</span>
    <span class="what">${side && markup`<small>${WORDS[side][language]}</small>`}<b>${figures.asset(asset)}</b></span>
    <span class="amount"><b>${figures.amount(asset, amount)}</b>
      ${isMetal(asset) && markup`<small>${figures.mithqal(amount, receipt.mithqalGrams)}</small>`}</span></li>`;

  const body = markup`<section><h2><bdi>${shop.name}</bdi></h2>
    <dl>
      ${fact(WORDS.number[language], receipt.number)}
      ${fact(FIELD_TERMS.date[language], datesIn(language, shop.timeZone).dateTime(receipt.createdAt))}
      ${fact(WORDS.type[language], TYPE_TERMS[receipt.type][language])}
      ${fact(WORDS.status[language], markup`<span class="status ${status}">${STATUS_TERMS[status][language]}</span>`)}
    </dl>
    <ul>${receipt.lines.map(line =>
      line.toAsset && line.toQty
        ? [row(line.asset, lineAmount(line), 'from'), row(line.toAsset, line.toQty, 'to')]
        : row(line.asset, lineAmount(line)),
    )}</ul></section>`;
  const hint = fill(WORDS[`${status}Hint`][language], {number: receipt.replacedByNumber ?? ''});
  return page(language, status === 'active' ? 'genuine' : 'warning', WORDS[status][language], hint, body);
}

export const refusalPage = (refusal: Refusal, language: Language): string =>
  refusal.code === 'not_found'
    ? page(language, 'warning', WORDS.notFound[language], WORDS.notFoundHint[language])
    : page(language, 'warning', WORDS.unchecked[language], refusal.messageIn(language));
