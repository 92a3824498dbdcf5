import {tableOf} from '../tableOf';
import {type Decimal, divide, type Exact, exact, isZero, round, withoutTrailingZeros} from './decimal';

export const GOLDS = ['G24', 'G22', 'G21', 'G18', 'G14'] as const;
export const METALS = [...GOLDS, 'SILVER'] as const;
/** The database stores a set of balances as an array in this order, so it must not change. */
export const ASSETS = [...METALS, 'USD', 'IQD'] as const;
export const UNITS = ['g', 'mithqal'] as const;

export type Gold = (typeof GOLDS)[number];
export type Metal = (typeof METALS)[number];
export type Asset = (typeof ASSETS)[number];
export type Unit = (typeof UNITS)[number];
export type Balances = Record<Asset, Decimal>;

export const KARAT: Record<Gold, Decimal> = {G24: '24', G22: '22', G21: '21', G18: '18', G14: '14'};
export const WEIGHT_DECIMALS = 3;
export const MITHQAL_DECIMALS = 4;

export const isMetal = (asset: Asset): asset is Metal => asset !== 'USD' && asset !== 'IQD';
export const isGold = (asset: Asset): asset is Gold => asset in KARAT;

export const decimalsOf = (asset: Asset): number => (asset === 'IQD' ? 0 : asset === 'USD' ? 2 : WEIGHT_DECIMALS);

/** Rounds to the asset's decimals, and writes all of them. */
export const amountOf = (asset: Asset, value: Decimal | Exact): Decimal => round(value, decimalsOf(asset));

export const balancesFrom = (valueOf: (asset: Asset) => Decimal | Exact): Balances =>
  tableOf(ASSETS, asset => amountOf(asset, valueOf(asset)));

export const NO_BALANCES: Readonly<Balances> = balancesFrom(() => '0');

/** The assets that are not zero in at least one of the sets. */
export const assetsHeld = (...sets: Balances[]): Asset[] =>
  ASSETS.filter(asset => sets.some(set => !isZero(set[asset])));

export const mithqalToGrams = (weightMithqal: Decimal, mithqalGrams: Decimal): Decimal =>
  round(exact(weightMithqal).times(mithqalGrams), WEIGHT_DECIMALS);

export const gramsToMithqal = (weightGrams: Decimal, mithqalGrams: Decimal): Decimal =>
  withoutTrailingZeros(divide(weightGrams, mithqalGrams, WEIGHT_DECIMALS));

/** How to type `amount` so that exactly that much moves: in mithqal only where mithqal can say it exactly. */
export function exactQuantity(
  asset: Asset,
  amount: Decimal,
  preferred: Unit,
  mithqalGrams: Decimal,
): {quantity: Decimal; unit: Unit} {
  if (isMetal(asset) && preferred === 'mithqal') {
    const quantity = gramsToMithqal(amount, mithqalGrams);
    if (exact(mithqalToGrams(quantity, mithqalGrams)).eq(amount)) return {quantity, unit: 'mithqal'};
  }
  return {quantity: withoutTrailingZeros(amount), unit: 'g'};
}
