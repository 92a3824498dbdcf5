import {amountOf, type Asset, gramsToMithqal, isGold, isMetal, KARAT, type Metal, type Unit} from '../ledger/assets';
import {absolute, type Decimal, decimalsIn, isNegative, isZero, round} from '../ledger/decimal';
import {priceIn, type Prices, type Quote, quoteOf, ratePerHundred} from '../ledger/prices';
import type {Figure, Step} from '../ledger/working';
import {tableOf} from '../tableOf';
import {foldDigits} from './digits';
import {directionOf, fill, type Language, LANGUAGES} from './language';
import {ASSET_TERMS, UNIT_TERMS} from './terms';

const [LTR_ISOLATE, OWN_DIRECTION_ISOLATE, END_ISOLATE] = ['\u2066', '\u2068', '\u2069'];
const DIRECTION_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;
const RTL_LETTER = /[\u0590-\u08FF\u200F\uFB1D-\uFEFC]/;

export function groupDigits(value: Decimal): string {
  const [whole = '', fraction] = value.split('.');
  return whole.replace(/\B(?=(\d{3})+$)/g, ',') + (fraction === undefined ? '' : `.${fraction}`);
}

const signOf = (value: Decimal, signed: boolean) => (isNegative(value) ? '−' : signed && !isZero(value) ? '+' : '');

/** A price shows its cents, and any decimals that it has beyond them. */
export const priceDigits = (quote: Quote, price: Decimal): Decimal =>
  quote === 'perGram' ? round(price, Math.max(2, decimalsIn(price))) : price;

function createFigures(language: Language) {
  const rtl = directionOf(language) === 'rtl';
  /** Keeps digits, signs and separators in their order inside Arabic and Sorani text. */
  const ltr = (text: string | number) => (rtl ? LTR_ISOLATE + String(text) + END_ISOLATE : String(text));
  const number = (value: Decimal, signed = false, symbol = '') =>
    ltr(signOf(value, signed) + symbol + groupDigits(absolute(value)));
  const unit = (name: Unit | 'IQD') => UNIT_TERMS[name][language];

  function measured(value: Decimal, measure: Figure['measure'], signed = false): string {
    if (measure === 'USD') return number(value, signed, '$');
    return measure === 'rate' ? number(value) : `${number(value, signed)} ${unit(measure)}`;
  }
  const amount = (asset: Asset, value: Decimal, signed = false) =>
    measured(amountOf(asset, value), isMetal(asset) ? 'g' : asset, signed);
  const price = (quote: Quote, value: Decimal) =>
    measured(priceDigits(quote, value), quote === 'perGram' ? 'USD' : 'IQD');
  const pricePer = (quote: Quote, value: Decimal) => `${price(quote, value)} ${UNIT_TERMS[quote][language]}`;
  const named = (term: 'gold' | 'karat') => (asset: Asset) =>
    isGold(asset) ? fill(ASSET_TERMS[term][language], {karat: KARAT[asset]}) : ASSET_TERMS[asset][language];
  const figure = ({value, measure, endless}: Figure) =>
    measured(endless ? `${value}…` : measure === 'USD' ? priceDigits('perGram', value) : value, measure);

  return {
    language,
    ltr,
    number,
    unit,
    /** `10.000 g`, `$800.00`, `250,000 IQD` */
    amount,
    price,
    /** `862,750 IQD per mithqal` */
    pricePer,
    asset: named('gold'),
    assetShort: named('karat'),
    count: (value: number) => number(String(value)),
    signed: (asset: Asset, value: Decimal) => amount(asset, value, true),
    weight: (value: Decimal, name: Unit) => measured(value, name),
    mithqal: (grams: Decimal, mithqalGrams: Decimal) => measured(gramsToMithqal(grams, mithqalGrams), 'mithqal'),
    percent: (value: Decimal) => ltr(`${signOf(value, true)}${groupDigits(absolute(value))}%`),
    /** A metal's price in the form that it was typed in. */
    typedPrice: (metal: Metal, prices: Prices) => pricePer(quoteOf(prices), priceIn(quoteOf(prices), metal, prices)),
    rate: (usdToIqd: Decimal) => `${measured('100', 'USD')} = ${measured(ratePerHundred(usdToIqd), 'IQD')}`,
    step: (step: Step) =>
      `${figure(step.from)} ${step.operator} ${figure(step.by)} ${step.rounded ? '≈' : '='} ${figure(step.result)}`,
    phone: (phone: string) => ltr(foldDigits(phone).replace(/^(07\d\d)(\d{3})(\d{4})$/, '$1 $2 $3')),
    /** Someone's own words inside a sentence: their direction cannot reorder the figures around them. */
    name(text: string) {
      const plain = text.replace(DIRECTION_CONTROLS, '');
      return rtl || RTL_LETTER.test(plain) ? OWN_DIRECTION_ISOLATE + plain + END_ISOLATE : plain;
    },
  };
}

/** Writes amounts, prices and names for one language, always in Latin digits. */
export type Figures = ReturnType<typeof createFigures>;

const FIGURES = tableOf(LANGUAGES, createFigures);

export const figuresIn = (language: Language): Figures => FIGURES[language];

/** Joins the parts that are present with a middle dot. */
export const dotted = (...parts: (string | null | undefined | false)[]): string => parts.filter(Boolean).join(' · ');
