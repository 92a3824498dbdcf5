import type * as z from 'zod';

import type {Decimal} from '../ledger/decimal';
import type {Spot} from '../ledger/prices';
import type {Permission} from '../roles';
import type {Day} from '../text/calendar';
import type {Topic} from './events';
import type * as record from './records';
import * as request from './requests';

export interface Route {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  /** Left out where no sign-in is needed. */
  needs?: Permission;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Whether it takes an Idempotency-Key header. */
  key?: 'required' | 'optional';
  status?: 201 | 204;
  reads?: readonly Topic[];
  changes?: readonly Topic[];
}

/** The whole HTTP API. The server, the in-memory backend and the app's client are all typed by this table. */
export const ROUTES = {
  health: {method: 'GET', path: '/health', status: 204},
  signIn: {method: 'POST', path: '/auth/login', body: request.credentials},
  signOut: {method: 'POST', path: '/auth/logout', needs: 'read', status: 204, changes: ['shop']},
  getMe: {method: 'GET', path: '/me', needs: 'read', reads: ['shop']},
  updateMe: {method: 'PATCH', path: '/me', needs: 'read', body: request.ownChanges, changes: ['shop']},
  registerDevice: {method: 'POST', path: '/devices', needs: 'read', body: request.device, status: 201},

  getShop: {method: 'GET', path: '/shop', needs: 'read', reads: ['shop']},
  updateShop: {method: 'PATCH', path: '/shop', needs: 'runShop', body: request.shopChanges, changes: ['shop']},
  listActivity: {method: 'GET', path: '/activity', needs: 'runShop', query: request.paging, reads: ['shop', 'clients']},
  exportAll: {method: 'GET', path: '/export/full', needs: 'runShop'},

  listStaff: {method: 'GET', path: '/staff', needs: 'runShop', query: request.paging, reads: ['shop']},
  addStaff: {method: 'POST', path: '/staff', needs: 'runShop', body: request.newStaff, status: 201, changes: ['shop']},
  updateStaff: {
    method: 'PATCH',
    path: '/staff/:uid',
    needs: 'runShop',
    params: request.byUid,
    body: request.staffChanges,
    changes: ['shop'],
  },
  signOutStaff: {
    method: 'POST',
    path: '/staff/:uid/sign-out',
    needs: 'runShop',
    params: request.byUid,
    status: 204,
    changes: ['shop'],
  },

  listClients: {method: 'GET', path: '/clients', needs: 'read', query: request.paging, reads: ['clients']},
  getClientChanges: {
    method: 'GET',
    path: '/clients/changes',
    needs: 'read',
    query: request.directoryQuery,
    reads: ['clients'],
  },
  addClient: {
    method: 'POST',
    path: '/clients',
    needs: 'keepClients',
    body: request.newClient,
    key: 'optional',
    status: 201,
    changes: ['clients'],
  },
  getClient: {method: 'GET', path: '/clients/:id', needs: 'read', params: request.byId, reads: ['clients']},
  updateClient: {
    method: 'PATCH',
    path: '/clients/:id',
    needs: 'keepClients',
    params: request.byId,
    body: request.clientChanges,
    changes: ['clients'],
  },
  deleteClient: {
    method: 'DELETE',
    path: '/clients/:id',
    needs: 'keepClients',
    params: request.byId,
    status: 204,
    changes: ['clients'],
  },
  getStatement: {
    method: 'GET',
    path: '/clients/:id/statement',
    needs: 'read',
    params: request.byId,
    query: request.statementQuery,
    reads: ['ledger'],
  },
  getHolding: {
    method: 'GET',
    path: '/clients/:id/holdings/:asset',
    needs: 'read',
    params: request.byHolding,
    reads: ['ledger'],
  },

  getTodaysPrices: {method: 'GET', path: '/prices/today', needs: 'read', reads: ['prices']},
  getDailyPrices: {method: 'GET', path: '/prices/daily', needs: 'read', reads: ['prices']},
  getSpot: {method: 'GET', path: '/prices/spot', needs: 'setPrices'},
  listPrices: {method: 'GET', path: '/prices', needs: 'read', query: request.paging, reads: ['prices']},
  setPrices: {
    method: 'POST',
    path: '/prices',
    needs: 'setPrices',
    body: request.newPrices,
    status: 201,
    changes: ['prices'],
  },

  issueReceipt: {
    method: 'POST',
    path: '/receipts',
    needs: 'issueReceipts',
    body: request.newReceipt,
    key: 'required',
    status: 201,
    changes: ['clients', 'ledger'],
  },
  settleReceipt: {method: 'POST', path: '/receipts/settle', needs: 'issueReceipts', body: request.settlement},
  listReceipts: {method: 'GET', path: '/receipts', needs: 'read', query: request.receiptQuery, reads: ['ledger']},
  getReceipt: {method: 'GET', path: '/receipts/:id', needs: 'read', params: request.byId, reads: ['corrections']},

  requestCorrection: {
    method: 'POST',
    path: '/corrections',
    needs: 'read',
    body: request.newCorrection,
    status: 201,
    changes: ['corrections'],
  },
  listCorrections: {
    method: 'GET',
    path: '/corrections',
    needs: 'read',
    query: request.correctionQuery,
    reads: ['corrections'],
  },
  getDisputes: {method: 'GET', path: '/corrections/disputes', needs: 'read', reads: ['corrections', 'shop']},
  getCorrection: {method: 'GET', path: '/corrections/:id', needs: 'read', params: request.byId, reads: ['corrections']},
  decideCorrection: {
    method: 'POST',
    path: '/corrections/:id/decision',
    needs: 'read',
    params: request.byId,
    body: request.decision,
    changes: ['corrections', 'clients', 'ledger'],
  },

  getVault: {method: 'GET', path: '/vault', needs: 'readReports', reads: ['ledger']},
  listMovements: {
    method: 'GET',
    path: '/vault/movements',
    needs: 'readReports',
    query: request.movementQuery,
    reads: ['ledger'],
  },
  addMovement: {
    method: 'POST',
    path: '/vault/movements',
    needs: 'runShop',
    body: request.newMovement,
    key: 'optional',
    status: 201,
    changes: ['ledger'],
  },

  getDailyReport: {
    method: 'GET',
    path: '/reports/daily',
    needs: 'readReports',
    query: request.dailyQuery,
    reads: ['ledger', 'prices'],
  },
  getMonthlyReport: {
    method: 'GET',
    path: '/reports/monthly',
    needs: 'readReports',
    query: request.monthlyQuery,
    reads: ['ledger', 'prices'],
  },
} as const satisfies Record<string, Route>;

export type RouteName = keyof typeof ROUTES;

export const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];

export const routeOf = (name: RouteName): Route => ROUTES[name];

interface Replies {
  signIn: record.Account & {token: string};
  getMe: record.Account;
  updateMe: record.Staff;
  registerDevice: {uid: string; platform: string; registeredAt: string};
  getShop: record.Shop;
  updateShop: record.Shop;
  listActivity: record.Page<record.Activity>;
  exportAll: unknown;
  listStaff: record.Page<record.Staff>;
  addStaff: record.Staff;
  updateStaff: record.Staff;
  listClients: record.Page<record.Client>;
  getClientChanges: record.ClientChanges;
  addClient: record.Client;
  getClient: record.Client;
  updateClient: record.Client;
  getStatement: record.Statement;
  /** The balance at the end of each day on which it moved, oldest first. */
  getHolding: {days: {date: Day; balance: Decimal}[]};
  getTodaysPrices: record.TodaysPrices;
  /** The last set of each of the last 30 days that has one, oldest first. */
  getDailyPrices: {items: record.PriceSet[]};
  getSpot: Spot;
  listPrices: record.Page<record.PriceSet>;
  setPrices: record.PriceSet;
  issueReceipt: record.Receipt;
  settleReceipt: {receipt: record.Receipt | null};
  listReceipts: record.Page<record.Receipt>;
  getReceipt: record.Receipt;
  requestCorrection: record.Correction;
  listCorrections: record.Page<record.Correction>;
  getDisputes: record.Disputes;
  getCorrection: record.Correction;
  decideCorrection: record.Correction;
  getVault: record.Vault;
  listMovements: record.Page<record.VaultMovement>;
  addMovement: record.VaultMovement;
  getDailyReport: record.Report;
  getMonthlyReport: record.Report;
}

export type Reply<Name extends RouteName> = Name extends keyof Replies ? Replies[Name] : void;

type Part = 'params' | 'query' | 'body';
type PartsOf<Name extends RouteName> = Part & keyof (typeof ROUTES)[Name];
type KeyOf<Name extends RouteName> = (typeof ROUTES)[Name] extends {key: 'required'} ? {key: string} : {key?: string};

/** What a caller gives. */
export type Input<Name extends RouteName> = {[P in PartsOf<Name>]: z.input<(typeof ROUTES)[Name][P]>} & KeyOf<Name>;

/** What a handler gets. */
export type Parsed<Name extends RouteName> = {[P in PartsOf<Name>]: z.output<(typeof ROUTES)[Name][P]>} & KeyOf<Name>;

export const PRICE_CHART_DAYS = 30;
export const EXPORT_FORMAT_VERSION = 1;
/** The last characters of a whole export. A file that does not end in them was cut short. */
export const EXPORT_ENDING = '"complete":true}';
