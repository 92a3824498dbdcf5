import type {Client, PriceSet, Receipt, Shop, Staff} from '../api/records';
import {Refusal} from '../refusal';
import type {Day} from '../text/calendar';
import type {Decimal} from './decimal';
import {checkAffordable, type Effect, effectsOf} from './effects';
import {type LineInput, type LineTerms, type ReceiptType, resolveLine} from './lines';

export interface ReceiptInput {
  type: ReceiptType;
  clientId: string;
  toClientId?: string;
  priceSetId?: string;
  /** The mithqal that the preview showed. When given, the receipt is saved at that weight or not at all. */
  mithqalGrams?: Decimal;
  note?: string | null;
  lines: LineInput[];
}

export type Party = Pick<Client, 'id' | 'name' | 'code' | 'archived' | 'balances'>;

/** The state of the books that a write is judged against. */
export interface Counter {
  shop: Shop;
  staff: Staff;
  today: Day;
  latestPrices: PriceSet | null;
  /** The clients that the write names, as far as they exist. */
  clients: readonly Party[];
}

/** A receipt before the books have given it an identity, a number and a time. */
export type ReceiptDraft = Omit<
  Receipt,
  | 'id'
  | 'number'
  | 'status'
  | 'createdAt'
  | 'verifyToken'
  | 'verifyUrl'
  | 'changes'
  | 'replacedById'
  | 'replacedByNumber'
>;

/** One atomic write to the books: a receipt, a reversal (a void), or both (a correction). */
export interface Booking {
  type: ReceiptType;
  reverses?: Receipt;
  issues?: ReceiptDraft;
  effects: Effect[];
}

export const termsOf = ({shop, latestPrices}: Pick<Counter, 'shop' | 'latestPrices'>): LineTerms => ({
  mithqalGrams: shop.mithqalGrams,
  usdToIqd: latestPrices?.usdToIqd ?? null,
});

export const issuerOf = ({shop: {name, phone, address, timeZone}, staff}: Counter) => ({
  shop: {name, phone, address, timeZone},
  createdBy: staff.uid,
  createdByName: staff.name,
});

function partyOf(clientId: string, {clients}: Counter): Party {
  const client = clients.find(({id}) => id === clientId);
  if (!client) throw new Refusal('not_found');
  return client;
}

function lockedPrices(priceSetId: string | undefined, {latestPrices, today}: Counter): PriceSet {
  if (latestPrices?.date !== today) throw new Refusal('prices_not_set');
  if (!priceSetId) throw new Refusal('price_set_missing');
  if (priceSetId !== latestPrices.id) throw new Refusal('price_changed');
  return latestPrices;
}

/** Applies every rule of a new receipt. The app's preview and the server's write are both this call. */
export function planReceipt(input: ReceiptInput, counter: Counter): Booking & {issues: ReceiptDraft} {
  const {type, clientId, toClientId = null} = input;
  if (type === 'transfer' && !toClientId) throw new Refusal('recipient_missing');
  if (type !== 'transfer' && toClientId) throw new Refusal('recipient_without_transfer');
  const client = partyOf(clientId, counter);
  const toClient = toClientId ? partyOf(toClientId, counter) : null;
  if (toClientId === clientId) throw new Refusal('same_client');
  const archived = [client, toClient].find(party => party?.archived);
  if (archived) throw new Refusal('client_archived', f => ({name: f.name(archived.name)}));

  const prices = type === 'convert' ? lockedPrices(input.priceSetId, counter) : null;
  const terms = termsOf(counter);
  if (input.mithqalGrams && input.mithqalGrams !== terms.mithqalGrams) throw new Refusal('mithqal_changed');
  const issues: ReceiptDraft = {
    type,
    clientId,
    client: {name: client.name, code: client.code},
    toClientId,
    toClient: toClient && {name: toClient.name, code: toClient.code},
    lines: input.lines.map(line => resolveLine(line, prices, terms)),
    note: input.note ?? null,
    mithqalGrams: terms.mithqalGrams,
    priceSetId: prices?.id ?? null,
    prices,
    replacesId: null,
    replacesNumber: null,
    ...issuerOf(counter),
  };
  const effects = effectsOf(issues);
  checkAffordable(effects, counter.clients);
  return {type, issues, effects};
}
