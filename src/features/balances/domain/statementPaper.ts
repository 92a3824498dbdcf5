import {type Asset, isMetal} from '@ayar/core/ledger/assets';
import {datesIn} from '@ayar/core/text/dates';
import {dotted, figuresIn} from '@ayar/core/text/figures';
import {markup} from '@ayar/core/text/html';
import type {Language} from '@ayar/core/text/language';

import {type PaperDocument, SHEETS, shopContact} from '@/features/paper/domain/document';
import {useCommonWords} from '@/i18n/common';

import {useWords} from '../words';
import {accountsOf, counterpartOf, runningBalance, type WholeStatement} from './entries';

/** Pages are cut here, since iOS does not repeat a table's headings. This many leave room for the longest names. */
const ROWS_PER_PAGE = 27;

const STYLE = `
  body{line-height:1.5}
  section{padding:12mm 12mm 0}
  section+section{break-before:page}
  header{display:flex;justify-content:space-between;padding-bottom:8pt}
  header div{width:48%}
  header div+div{text-align:end}
  h1,h2{font-size:13pt}
  table{width:100%;border-collapse:collapse;table-layout:fixed}
  th,td{height:22pt;padding:0 3pt;text-align:start;white-space:nowrap;border-bottom:.4pt solid #999}
  th{border-top:1.2pt solid #000;border-bottom:1.2pt solid #000}
  .details{font-size:8pt;line-height:10.5pt;max-height:21pt;white-space:normal;overflow:hidden}
  .number{text-align:end}
  .opening,.closing{font-weight:700}
  .closing td{border-bottom:1.2pt solid #000}
  footer{text-align:center;padding-top:8pt}`;

export function statementPaper(statement: WholeStatement, language: Language): PaperDocument {
  const {shop, client, from, to} = statement;
  const [words, common, figures, dates] = [
    useWords.in(language),
    useCommonWords.in(language),
    figuresIn(language),
    datesIn(language, shop.timeZone),
  ];

  const edge = (kind: 'opening' | 'closing', asset: Asset, amount: string) => markup`<tr class="${kind}">
    <td colspan="4">${dotted(figures.asset(asset), common(kind))}</td>
    <td class="number">${isMetal(asset) && figures.mithqal(amount, shop.mithqalGrams)}</td><td class="number">${figures.amount(asset, amount)}</td></tr>`;

  const rows = accountsOf(statement).flatMap(({asset, opening, closing, rows: moved}) => [
    edge('opening', asset, opening),
    ...moved.map(({entry: {kind, at, receipt}, movement}) => {
      const balance = runningBalance(movement);
      return markup`<tr><td>${figures.assetShort(asset)}</td><td>${dates.dateTime(at)}</td><td>${receipt.number}</td>
        <td><p class="details">${dotted(kind === 'reversal' && common('reversal'), common(receipt.type), counterpartOf(receipt, client.id, language))}</p></td>
        <td class="number">${figures.signed(asset, movement.amount)}</td><td class="number">${balance && figures.amount(asset, balance)}</td></tr>`;
    }),
    edge('closing', asset, closing),
  ]);
  if (rows.length === 0) rows.push(markup`<tr><td colspan="6">${words('noneMatch')}</td></tr>`);

  const head = markup`<header>
      <div><h1>${words('statement')}</h1><p><b>${dotted(figures.name(client.name), client.code)}</b></p>
        <p>${dotted(`${common('from')}: ${from ? dates.day(from) : words('theStart')}`, `${common('to')}: ${dates.day(to)}`)}</p></div>
      <div><h2>${figures.name(shop.name)}</h2><p>${shopContact(shop, language)}</p></div></header>`;
  const headings = markup`<thead><tr><th style="width:8%">${common('asset')}</th><th style="width:16%">${common('date')}</th><th style="width:8%">${common('receipt')}</th>
    <th>${words('details')}</th><th class="number" style="width:18%">${common('quantity')}</th><th class="number" style="width:18%">${common('balance')}</th></tr></thead>`;

  const pages = Math.ceil(rows.length / ROWS_PER_PAGE);
  const body = Array.from(
    {length: pages},
    (
      _,
      page,
    ) => markup`<section>${head}<table>${headings}<tbody>${rows.slice(page * ROWS_PER_PAGE, (page + 1) * ROWS_PER_PAGE)}</tbody></table>
      <footer>${words('page', {page: page + 1, pages})}</footer></section>`,
  );
  return {
    paper: 'A4',
    ...SHEETS.A4,
    language,
    title: words('statement'),
    typePt: 9,
    onePage: false,
    css: STYLE,
    body: markup`${body}`,
  };
}
