import type {PriceSet} from '@ayar/core/api/records';
import type {Value} from '@ayar/core/ledger/valuation';

import {HeroFigure} from '@/components/ui';
import {NO_FIGURE, useDates, useFigures} from '@/i18n/formats';

import {usePrices} from '../data/prices';
import {useWords} from '../words';

/** Says which prices a value was worked out at: today's, an older day's, or none. */
export function usePricedCaption(what: string, prices: PriceSet | null): string {
  const words = useWords();
  const dates = useDates();
  const {today} = usePrices();
  if (!prices) return words('unpriced', {what});
  return prices.id === today?.id ? words('atToday', {what}) : words('atDate', {what, date: dates.day(prices.date)});
}

/** A value in dollars and in dinars, for a hero card. Without prices it is a dash, never a zero. */
export function useValueFigures(): (value: Value | null | undefined) => {figure: string; below?: string} {
  const figures = useFigures();
  return value =>
    value ? {figure: figures.amount('USD', value.usd), below: figures.amount('IQD', value.iqd)} : {figure: NO_FIGURE};
}

export function ValueFigure({what, value, prices}: {what: string; value: Value | undefined; prices: PriceSet | null}) {
  return <HeroFigure caption={usePricedCaption(what, prices)} {...useValueFigures()(value)} />;
}
