import type {Client, PriceSet, Shop} from '@ayar/core/api/records';
import {ASSETS, gramsToMithqal, KARAT} from '@ayar/core/ledger/assets';
import {goldGramsAs, valuationOf} from '@ayar/core/ledger/valuation';
import {datesIn} from '@ayar/core/text/dates';
import {withoutInvisibles} from '@ayar/core/text/digits';
import {figuresIn} from '@ayar/core/text/figures';
import type {Language} from '@ayar/core/text/language';

import {amountCell, assetHeading, type SheetData} from '@/features/exports/domain/cells';
import {useCommonWords} from '@/i18n/common';

import {useWords} from '../words';

export function clientSheets(
  clients: Client[],
  {shop, prices}: {shop: Shop; prices: PriceSet | null},
  language: Language,
): SheetData[] {
  const [words, common, figures] = [useWords.in(language), useCommonWords.in(language), figuresIn(language)];
  const goldHeadings = (['g', 'mithqal'] as const).map(
    unit => `${common('goldAs', {karat: KARAT.G24})} (${figures.unit(unit)})`,
  );
  const valueHeadings = prices
    ? (['USD', 'IQD'] as const).map(currency =>
        withoutInvisibles(
          words('valueIn', {
            currency: figures.asset(currency),
            date: datesIn(language, shop.timeZone).day(prices.date),
          }),
        ),
      )
    : [];

  const rows = [...clients]
    .sort((a, b) => Number(a.code) - Number(b.code))
    .map(({code, name, phone, note, archived, balances}) => {
      const gold = goldGramsAs('G24', balances);
      const value = prices && valuationOf(balances, prices).total;
      return [
        ...[code, name, phone, note, archived ? common('archived') : null],
        ...ASSETS.map(asset => amountCell(asset, balances[asset])),
        ...[gold, gramsToMithqal(gold, shop.mithqalGrams)].map(weight => amountCell('G24', weight)),
        ...(value ? [amountCell('USD', value.usd), amountCell('IQD', value.iqd)] : []),
      ];
    });
  const details = [common('code'), common('name'), common('phone'), common('note'), common('status')];
  return [
    {
      name: common('Clients'),
      headings: [...details, ...ASSETS.map(asset => assetHeading(asset, figures)), ...goldHeadings, ...valueHeadings],
      rows,
    },
  ];
}
