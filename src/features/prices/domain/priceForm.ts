import type {PriceSet} from '@ayar/core/api/records';
import {GOLDS, isGold, type Metal, METALS} from '@ayar/core/ledger/assets';
import type {Decimal} from '@ayar/core/ledger/decimal';
import {
  priceByKarat,
  priceIn,
  pricesFromSpot,
  type Quote,
  QUOTE_DECIMALS,
  quoteOf,
  rateFromHundred,
  ratePerHundred,
  requote,
  type Spot,
} from '@ayar/core/ledger/prices';
import {attempt, type Outcome, Refusal} from '@ayar/core/refusal';
import {tableOf} from '@ayar/core/tableOf';
import {groupDigits, priceDigits} from '@ayar/core/text/figures';
import {parseNumber} from '@ayar/core/text/parseNumber';
import {fieldTerm} from '@ayar/core/text/terms';

/** Only what a person did. Every other figure on the form is derived from this, so none of it can be overwritten. */
export interface PriceEdits {
  quote?: Quote;
  rate?: string;
  /** In the order in which they were first typed: the first gold among them leads the other purities. */
  typed: {metal: Metal; text: string; quote: Quote}[];
  followKarat: boolean;
  spot?: Spot;
}

export const NO_EDITS: PriceEdits = {typed: [], followKarat: true};

export function typePrice(edits: PriceEdits, entry: PriceEdits['typed'][number]): PriceEdits {
  const known = edits.typed.some(({metal}) => metal === entry.metal);
  return {
    ...edits,
    typed: known ? edits.typed.map(other => (other.metal === entry.metal ? entry : other)) : [...edits.typed, entry],
  };
}

/** A fetched quote replaces what was typed before Fetch was pressed, and nothing that was typed since. */
export const withSpot = (edits: PriceEdits, spot: Spot, atPress: PriceEdits): PriceEdits => ({
  ...edits,
  spot,
  typed: edits.typed.filter(entry => !atPress.typed.includes(entry)),
});

export type PriceField = Outcome<Decimal> & {text: string; byHand: boolean};

const fieldOf = (text: string, decimals: number, byHand: boolean): PriceField => ({
  text,
  byHand,
  ...attempt(() => parseNumber(text, decimals)),
});

/** The form as it shows. With no prices today the golds start empty; silver and the rate start from the last set. */
export function readPriceForm(
  edits: PriceEdits,
  last: PriceSet | null,
  {lastIsToday, mithqalGrams}: {lastIsToday: boolean; mithqalGrams: Decimal},
) {
  const quote = edits.quote ?? edits.typed[0]?.quote ?? (last ? quoteOf(last) : 'perGram');
  const rate = fieldOf(
    edits.rate ?? (last ? groupDigits(ratePerHundred(last.usdToIqd)) : ''),
    0,
    edits.rate !== undefined,
  );
  const rates = rate.value === undefined ? undefined : {usdToIqd: rateFromHundred(rate.value), mithqalGrams};

  const inQuote = (price: Decimal | undefined, from: Quote) =>
    from === quote ? price : price && rates && requote(price, from, quote, rates);
  const written = (price: Decimal | undefined) =>
    fieldOf(price ? groupDigits(priceDigits(quote, price)) : '', QUOTE_DECIMALS[quote], false);

  function typedField(metal: Metal): PriceField | undefined {
    const entry = edits.typed.find(other => other.metal === metal);
    const field = entry && fieldOf(entry.text, QUOTE_DECIMALS[entry.quote], true);
    return entry && entry.quote !== quote ? written(inQuote(field?.value, entry.quote)) : field;
  }

  const lead = edits.typed.map(({metal}) => metal).find(isGold);
  function derived(metal: Metal): Decimal | undefined {
    if (edits.followKarat && lead && isGold(metal)) {
      const price = typedField(lead)?.value;
      return price && priceByKarat(quote, price, lead, metal);
    }
    // Dollars per gram need no rate, so any will do until one is typed.
    if (edits.spot)
      return rates || quote === 'perGram'
        ? pricesFromSpot(edits.spot, quote, rates ?? {usdToIqd: '1', mithqalGrams})[metal]
        : undefined;
    if (!last || (isGold(metal) && !lastIsToday)) return undefined;
    return inQuote(priceIn(quoteOf(last), metal, last, mithqalGrams), quoteOf(last));
  }

  const metals = tableOf(METALS, metal => typedField(metal) ?? written(derived(metal)));
  const fetched = edits.spot !== undefined && !GOLDS.some(gold => typedField(gold));
  return {quote, rate, rates, metals, source: fetched ? ('fetched' as const) : ('manual' as const)};
}

export type PriceForm = ReturnType<typeof readPriceForm>;

/** Names a field that stops the form from being saved, since it may be out of sight. */
export function firstFaultOf({rate, metals}: PriceForm): Refusal | undefined {
  const metal = rate.refusal ? undefined : METALS.find(name => metals[name].refusal);
  const {refusal} = metal ? metals[metal] : rate;
  return (
    refusal &&
    new Refusal('invalid_field', ({asset, language}) => ({
      field: metal ? asset(metal) : fieldTerm('usdToIqd', language),
      cause: refusal.messageIn(language),
    }))
  );
}

/** The request that saves the form, once every field holds a number. */
export function priceRequestOf({quote, rates, metals, source}: PriceForm) {
  if (!rates || METALS.some(metal => metals[metal].refusal)) return undefined;
  return {[quote]: tableOf(METALS, metal => metals[metal].value ?? ''), usdToIqd: rates.usdToIqd, source};
}
