import {type Asset, decimalsOf, isMetal} from '@ayar/core/ledger/assets';
import type {Decimal} from '@ayar/core/ledger/decimal';
import {type Day, wallClock} from '@ayar/core/text/calendar';
import type {Figures} from '@ayar/core/text/figures';

/** A string is always stored as text, whatever it looks like. */
export type Cell = string | number | {value: number; format: string} | null | undefined;

export interface SheetData {
  name: string;
  headings: string[];
  rows: Cell[][];
}

const FORMATS = ['#,##0', '', '#,##0.00', '#,##0.000'];
const EXCEL_DAY_OF_1970 = 25_569;

/** Excel has only floats, which hold 15 digits exactly: more than any balance has. */
export const amountCell = (asset: Asset, amount: Decimal | undefined): Cell =>
  amount && {value: Number(amount), format: FORMATS[decimalsOf(asset)] ?? ''};

const serialOf = (clock: string) => Date.parse(`${clock}Z`) / 86_400_000 + EXCEL_DAY_OF_1970;

export const timeCell = (instant: string, timeZone: string): Cell => ({
  value: serialOf(wallClock(instant, timeZone)),
  format: 'dd/mm/yyyy hh:mm',
});

export const dayCell = (day: Day): Cell => ({value: serialOf(`${day}T00:00:00`), format: 'dd/mm/yyyy'});

export const assetHeading = (asset: Asset, figures: Figures): string =>
  isMetal(asset) ? `${figures.asset(asset)} (${figures.unit('g')})` : figures.asset(asset);
