import type {Entry, Report} from '@ayar/core/api/records';
import {type Asset, ASSETS, isMetal} from '@ayar/core/ledger/assets';
import {isZero, negate} from '@ayar/core/ledger/decimal';
import {effectsOf, reversalOf} from '@ayar/core/ledger/effects';
import {lineAmount, RECEIPT_TYPES} from '@ayar/core/ledger/lines';
import {totalOf} from '@ayar/core/ledger/totals';
import {withoutInvisibles} from '@ayar/core/text/digits';
import {dotted, figuresIn} from '@ayar/core/text/figures';
import type {Language} from '@ayar/core/text/language';
import {STATUS_TERMS, TYPE_TERMS} from '@ayar/core/text/terms';

import {amountCell, assetHeading, type SheetData, timeCell} from '@/features/exports/domain/cells';
import {useCommonWords} from '@/i18n/common';

import {useWords} from '../words';

const SIDES = ['in', 'out'] as const;

/** The first sheet has a row for each receipt or reversal and nothing else, so that its columns add up to the totals. */
export function reportSheets(report: Report, language: Language, {oneStaffMember = false} = {}): SheetData[] {
  const [words, common, figures] = [useWords.in(language), useCommonWords.in(language), figuresIn(language)];
  const reversal = common('reversal');
  const leading = [
    common('receipt'),
    common('date'),
    common('type'),
    common('status'),
    common('client'),
    common('code'),
  ];
  const lead = ({kind, at, receipt}: Entry) => [
    receipt.number,
    timeCell(at, receipt.shop.timeZone),
    TYPE_TERMS[receipt.type][language],
    kind === 'reversal' ? reversal : STATUS_TERMS[receipt.status][language],
    receipt.client.name,
    receipt.client.code,
  ];

  const rows = report.items.map(entry => ({
    entry,
    lead: lead(entry),
    effects: (entry.kind === 'reversal' ? reversalOf : effectsOf)(entry.receipt),
  }));
  const used = ASSETS.filter(asset => rows.some(row => row.effects.some(effect => effect.asset === asset)));
  const unlessZero = (asset: Asset, amount: string) => (isZero(amount) ? null : amountCell(asset, amount));

  const receipts: SheetData = {
    name: words('receipts'),
    headings: [
      ...leading,
      words('toClient'),
      words('toCode'),
      common('staffMember'),
      common('note'),
      ...used.flatMap(asset => SIDES.map(side => dotted(assetHeading(asset, figures), common(side)))),
    ],
    rows: rows.map(({entry: {staffName, receipt}, lead: first, effects}) => {
      const totals = SIDES.map(side => totalOf(effects, side));
      return [
        ...first,
        receipt.toClient?.name,
        receipt.toClient?.code,
        staffName,
        receipt.note,
        ...used.flatMap(asset => totals.map(total => unlessZero(asset, total[asset]))),
      ];
    }),
  };

  const lines: SheetData = {
    name: common('lines'),
    headings: [
      ...leading,
      common('asset'),
      common('quantity'),
      words('asTyped'),
      common('unit'),
      words('toAsset'),
      common('result'),
      common('prices'),
    ],
    rows: rows.flatMap(({entry: {kind, receipt}, lead: first}) => {
      const {prices} = receipt;
      const signed = (amount: string) => (kind === 'reversal' ? negate(amount) : amount);
      return receipt.lines.map(line => {
        const {asset, toAsset, toQty} = line;
        const convert = toAsset && toQty && prices;
        return [
          ...first,
          assetHeading(asset, figures),
          amountCell(asset, signed(lineAmount(line))),
          amountCell(asset, signed(line.qtyShown)),
          line.unitShown && figures.unit(line.unitShown),
          convert && assetHeading(toAsset, figures),
          convert && amountCell(toAsset, signed(toQty)),
          convert &&
            withoutInvisibles(
              dotted(
                ...[asset, toAsset].filter(isMetal).map(metal => figures.typedPrice(metal, prices)),
                figures.rate(prices.usdToIqd),
              ),
            ),
        ];
      });
    }),
  };

  const totals: SheetData = {
    name: words('totals'),
    headings: [
      common('type'),
      words('receipts'),
      common('asset'),
      common('opening'),
      common('in'),
      common('out'),
      common('closing'),
    ],
    rows: [
      ...ASSETS.map(asset => {
        const {opening, closing, ...moved} = report.byAsset[asset];
        const shopWide = (amount: string) => (oneStaffMember ? null : amountCell(asset, amount));
        return [
          common('all'),
          null,
          assetHeading(asset, figures),
          shopWide(opening),
          ...SIDES.map(side => amountCell(asset, moved[side])),
          shopWide(closing),
        ];
      }),
      ...RECEIPT_TYPES.flatMap(type => {
        const {count, assets} = report.byType[type];
        const moved = used.filter(asset => SIDES.some(side => !isZero(assets[asset][side])));
        return [
          [common(type), count],
          ...moved.map(asset => [
            common(type),
            null,
            assetHeading(asset, figures),
            null,
            ...SIDES.map(side => amountCell(asset, assets[asset][side])),
          ]),
        ];
      }),
    ],
  };
  return [receipts, lines, totals];
}
