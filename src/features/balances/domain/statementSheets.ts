import {figuresIn} from '@ayar/core/text/figures';
import type {Language} from '@ayar/core/text/language';

import {amountCell, dayCell, type SheetData, timeCell} from '@/features/exports/domain/cells';
import {useCommonWords} from '@/i18n/common';

import {useWords} from '../words';
import {accountsOf, counterpartOf, runningBalance, type WholeStatement} from './entries';

export function statementSheets(statement: WholeStatement, language: Language): SheetData[] {
  const {shop, client, from, to} = statement;
  const [words, common, figures] = [useWords.in(language), useCommonWords.in(language), figuresIn(language)];
  const accounts = accountsOf(statement);
  return [
    {
      name: words('movements'),
      headings: [
        common('asset'),
        common('date'),
        common('receipt'),
        common('type'),
        common('status'),
        words('details'),
        common('note'),
        common('quantity'),
        common('balance'),
      ],
      rows: accounts.flatMap(({asset, rows}) =>
        rows.map(({entry: {kind, at, receipt}, movement}) => [
          figures.asset(asset),
          timeCell(at, shop.timeZone),
          receipt.number,
          common(receipt.type),
          common(kind === 'reversal' ? kind : receipt.status),
          counterpartOf(receipt, client.id, language),
          receipt.note,
          amountCell(asset, movement.amount),
          amountCell(asset, runningBalance(movement)),
        ]),
      ),
    },
    {
      name: words('balances'),
      headings: [
        common('client'),
        common('code'),
        common('from'),
        common('to'),
        common('asset'),
        common('opening'),
        common('closing'),
      ],
      rows: accounts.map(({asset, opening, closing}) => [
        client.name,
        client.code,
        from && dayCell(from),
        dayCell(to),
        figures.asset(asset),
        amountCell(asset, opening),
        amountCell(asset, closing),
      ]),
    },
  ];
}
