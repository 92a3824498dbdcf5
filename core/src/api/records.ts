import type {Asset, Balances} from '../ledger/assets';
import type {Decimal} from '../ledger/decimal';
import type {Change} from '../ledger/effects';
import type {Line, ReceiptType} from '../ledger/lines';
import type {Prices} from '../ledger/prices';
import type {Role} from '../roles';
import type {Day, Period} from '../text/calendar';
import type {Language} from '../text/language';

export const PAPERS = ['80mm', 'A5', 'A4'] as const;
export const RECEIPT_STATUSES = ['active', 'corrected', 'void'] as const;
export const CORRECTION_STATUSES = ['pending', 'approved', 'rejected'] as const;
export const PRICE_SOURCES = ['fetched', 'manual'] as const;
export const ENTRY_KINDS = ['receipt', 'reversal'] as const;
export const STOCK_DIRECTIONS = ['in', 'out'] as const;

export type Paper = (typeof PAPERS)[number];

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface Shop {
  id: string;
  name: string;
  phone: string | null;
  address: string | null;
  timeZone: string;
  mithqalGrams: Decimal;
  defaultPaper: Paper;
  nextReceiptNo: number;
}

export interface Staff {
  uid: string;
  shopId: string;
  name: string;
  email: string;
  role: Role;
  active: boolean;
  language: Language;
}

export interface Account {
  staff: Staff;
  shop: Shop;
}

export interface Client {
  id: string;
  code: string;
  name: string;
  phone: string | null;
  note: string | null;
  archived: boolean;
  createdAt: string;
  /** Null until the client's first receipt. */
  lastReceiptAt: string | null;
  balances: Balances;
}

/** What changed in the directory after a cursor. */
export interface ClientChanges {
  items: Client[];
  deletedIds: string[];
  /** The changes start from nothing: drop whatever was kept. */
  fresh: boolean;
  cursor: string;
  more: boolean;
}

export interface PriceSet extends Prices {
  id: string;
  at: string;
  date: Day;
  source: (typeof PRICE_SOURCES)[number];
  setBy: string;
  setByName: string;
}

export interface TodaysPrices {
  date: Day;
  today: PriceSet | null;
  latest: PriceSet | null;
}

/** Everything but `status` and the link to a replacement is as it was at issue. */
export interface Receipt {
  id: string;
  number: number;
  type: ReceiptType;
  status: (typeof RECEIPT_STATUSES)[number];
  shop: Pick<Shop, 'name' | 'phone' | 'address' | 'timeZone'>;
  clientId: string;
  client: Pick<Client, 'name' | 'code'>;
  toClientId: string | null;
  toClient: Pick<Client, 'name' | 'code'> | null;
  lines: Line[];
  changes: Change[];
  note: string | null;
  mithqalGrams: Decimal;
  priceSetId: string | null;
  prices: PriceSet | null;
  createdBy: string;
  createdByName: string;
  createdAt: string;
  verifyToken: string;
  verifyUrl: string;
  replacesId: string | null;
  replacesNumber: number | null;
  replacedById: string | null;
  replacedByNumber: number | null;
}

/** A row of the journal: a receipt on the day of its issue, or its reversal on the day of approval. */
export interface Entry {
  kind: (typeof ENTRY_KINDS)[number];
  at: string;
  staffName: string;
  receipt: Receipt;
}

export interface StatementEntry extends Entry {
  movements: {asset: Asset; amount: Decimal; balance: Decimal}[];
}

export interface Statement extends Page<StatementEntry> {
  opening: Balances;
  closing: Balances;
}

export interface Correction {
  id: string;
  receiptId: string;
  receipt: Receipt;
  void: boolean;
  proposedLines: Line[];
  reason: string;
  status: (typeof CORRECTION_STATUSES)[number];
  requestedBy: string;
  requestedByName: string;
  createdAt: string;
  /** The author, if the request was withdrawn. */
  decidedBy: string | null;
  decidedByName: string | null;
  decidedAt: string | null;
  decisionNote: string | null;
  replacementId: string | null;
}

/** A pending request as every role sees it: how balances would shift, but not who asked or why. */
export interface Dispute {
  receiptId: string;
  receiptNumber: number;
  shifts: {clientId: string; asset: Asset; amount: Decimal}[];
}

export interface Disputes {
  items: Dispute[];
  /** How many of them the caller could decide. */
  toDecide: number;
  /** How many people could decide a request of the caller's. */
  otherApprovers: number;
}

export interface Vault {
  assets: Record<Asset, {stock: Decimal; liabilities: Decimal; net: Decimal}>;
}

export interface VaultMovement extends Line {
  id: string;
  direction: (typeof STOCK_DIRECTIONS)[number];
  note: string;
  createdBy: string;
  createdByName: string;
  createdAt: string;
}

export interface InOut {
  in: Decimal;
  out: Decimal;
}

export interface ReportTotals extends Period {
  byType: Record<ReceiptType, {count: number; assets: Record<Asset, InOut>}>;
  /** `opening` and `closing` are the whole shop's, also under a filter by staff member. */
  byAsset: Record<Asset, InOut & {opening: Decimal; closing: Decimal}>;
  byDay: {date: Day; count: number}[];
}

export interface Report extends ReportTotals, Page<Entry> {
  /** The last prices set on or before the period's end. */
  prices: PriceSet | null;
  /** Everyone with an entry in the period. */
  staff: Pick<Staff, 'uid' | 'name'>[];
}

export const ACTIONS = [
  'client.created',
  'client.changed',
  'client.deleted',
  'staff.created',
  'staff.changed',
  'staff.passwordChanged',
  'staff.signedOut',
  'shop.changed',
  'shop.exported',
] as const;

export type FieldValue = string | boolean | null;

export interface Activity {
  id: string;
  at: string;
  /** Null when the provider did it. */
  by: string | null;
  byName: string | null;
  action: (typeof ACTIONS)[number];
  subjectId: string;
  subjectName: string;
  changes: {field: string; from: FieldValue; to: FieldValue}[];
}
