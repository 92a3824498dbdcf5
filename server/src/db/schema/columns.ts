import {ASSETS, type Balances, NO_BALANCES} from '@ayar/core/ledger/assets';
import {tableOf} from '@ayar/core/tableOf';
import {sql} from 'drizzle-orm';
import {bigint, customType} from 'drizzle-orm/pg-core';

export const amountsLiteral = (balances: Balances): string => `{${ASSETS.map(asset => balances[asset]).join(',')}}`;

const amountsType = customType<{data: Balances; driverData: string}>({
  dataType: () => 'numeric[]',
  toDriver: amountsLiteral,
  fromDriver(literal) {
    const values = literal.slice(1, -1).split(',');
    return tableOf(ASSETS, (asset, index) => values[index] ?? NO_BALANCES[asset]);
  },
});

/** One exact amount per asset, in the order of `ASSETS`. One update moves them all, however many lines a receipt has. */
export const amounts = (name = '') =>
  amountsType(name)
    .notNull()
    .default(sql.raw(`'${amountsLiteral(NO_BALANCES)}'`));

/** A moment, as ISO 8601. */
export const instant = customType<{data: string; driverData: string}>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: value => new Date(value).toISOString(),
});

/** A value of the shop's `revision` counter, which orders everything that the shop writes. */
export const revision = () => bigint({mode: 'number'}).notNull();
