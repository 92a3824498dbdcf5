import {getTableColumns, sql} from 'drizzle-orm';

import {activity, clients, priceSets, shops, staff} from './schema';

// The columns that make each of the API's records. Whatever is not named here never leaves the server.

export const shopRecord = {
  id: shops.id,
  name: shops.name,
  phone: shops.phone,
  address: shops.address,
  timeZone: shops.timeZone,
  mithqalGrams: shops.mithqalGrams,
  defaultPaper: shops.defaultPaper,
  nextReceiptNo: shops.nextReceiptNo,
};

export const staffRecord = {
  uid: staff.uid,
  shopId: staff.shopId,
  name: staff.name,
  email: staff.email,
  role: staff.role,
  active: staff.active,
  language: staff.language,
};

export const clientRecord = {
  id: clients.id,
  code: sql`${clients.code}`.mapWith(String),
  name: clients.name,
  phone: clients.phone,
  note: clients.note,
  archived: clients.archived,
  createdAt: clients.createdAt,
  lastReceiptAt: clients.lastReceiptAt,
  balances: clients.balances,
};

export function withoutBookkeeping<Columns extends {shopId: unknown; seq?: unknown}>({
  shopId: _shopId,
  seq: _seq,
  ...record
}: Columns) {
  return record;
}

export const priceSetRecord = withoutBookkeeping(getTableColumns(priceSets));

export const activityRecord = withoutBookkeeping(getTableColumns(activity));
