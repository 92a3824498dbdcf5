import * as z from 'zod';

import {ASSETS, METALS, MITHQAL_DECIMALS, UNITS, WEIGHT_DECIMALS} from '../ledger/assets';
import {DECISIONS} from '../ledger/corrections';
import {RECEIPT_TYPES} from '../ledger/lines';
import {type Quote, QUOTE_DECIMALS} from '../ledger/prices';
import {LIMITS} from '../limits';
import {Refusal} from '../refusal';
import {ROLES} from '../roles';
import {tableOf} from '../tableOf';
import {LANGUAGES} from '../text/language';
import * as field from './fields';
import {CORRECTION_STATUSES, PAPERS, PRICE_SOURCES, STOCK_DIRECTIONS} from './records';

const name = field.text(LIMITS.nameLength);
const phone = field.optionalText(LIMITS.phoneLength);
const note = field.optionalText(LIMITS.noteLength);
const mithqalGrams = field.decimal(MITHQAL_DECIMALS, LIMITS.mithqalGrams).optional();
const asset = z.enum(ASSETS);

export const credentials = z.object({email: field.typedEmail, password: field.typedPassword});

export const ownChanges = z.object({
  language: z.enum(LANGUAGES).optional(),
  password: field.password.optional(),
  currentPassword: field.typedPassword.optional(),
});

export const shopChanges = z.object({
  name: name.optional(),
  phone,
  address: note,
  mithqalGrams,
  defaultPaper: z.enum(PAPERS).optional(),
});

export const newStaff = z.object({
  name,
  email: field.email,
  password: field.password,
  role: z.enum(ROLES),
  language: z.enum(LANGUAGES).optional(),
});

export const staffChanges = z
  .object({name, role: z.enum(ROLES), active: z.boolean(), password: field.password})
  .partial();

export const newClient = z.object({name, phone, note});

export const clientChanges = newClient.extend({archived: z.boolean()}).partial();

const metalPrices = (quote: Quote) =>
  field.optional(z.object(tableOf(METALS, () => field.decimal(QUOTE_DECIMALS[quote]))));

export const newPrices = z.object({
  perGram: metalPrices('perGram'),
  iqdPerMithqal: metalPrices('iqdPerMithqal'),
  usdToIqd: field.decimal(2, {min: '0.01', max: LIMITS.usdToIqd}),
  source: z.enum(PRICE_SOURCES).default('manual'),
});

const measured = z.object({asset, quantity: field.decimal(WEIGHT_DECIMALS), unit: z.enum(UNITS).default('g')});

const lines = z.array(measured.extend({toAsset: field.optional(asset)})).transform(
  field.rule(all => {
    if (all.length < 1 || all.length > LIMITS.linesPerReceipt) throw new Refusal('line_count');
    return all;
  }),
);

export const newReceipt = z.object({
  type: z.enum(RECEIPT_TYPES),
  clientId: field.id,
  toClientId: field.optional(field.id),
  priceSetId: field.optional(field.id),
  mithqalGrams,
  note,
  lines,
});

export const settlement = z.object({key: field.id});

export const newCorrection = z
  .object({
    receiptId: field.id,
    reason: field.text(LIMITS.noteLength),
    proposedLines: field.optional(lines),
    void: z.boolean().optional(),
  })
  .transform(
    field.rule(({receiptId, reason, proposedLines = [], void: voids = false}) => {
      if (voids === proposedLines.length > 0) throw new Refusal('lines_or_void');
      return {receiptId, reason, proposedLines};
    }),
  );

export const decision = z.object({decision: z.enum(DECISIONS), note});

export const newMovement = measured.extend({direction: z.enum(STOCK_DIRECTIONS), note: field.text(LIMITS.noteLength)});

export const device = z.object({deviceToken: field.text(LIMITS.noteLength), platform: field.text(LIMITS.phoneLength)});

export const byId = z.object({id: field.id});
export const byUid = z.object({uid: field.id});

export const byHolding = byId.extend({asset});

const limit = field.count(LIMITS.page.max).default(LIMITS.page.usual);

/** Every list is ordered by a number, and its cursor is the last one seen. */
export const paging = z.object({cursor: field.count(Number.MAX_SAFE_INTEGER).optional(), limit});

export type Paging = z.output<typeof paging>;

export const directoryQuery = z.object({since: z.string().max(100).optional(), limit});

const journalFilter = paging.extend({
  from: field.day.optional(),
  to: field.day.optional(),
  type: z.enum(RECEIPT_TYPES).optional(),
  asset: asset.optional(),
});

function inOrder<Query extends {from?: string; to?: string}>(query: Query): Query {
  if (query.from && query.to && query.from > query.to) throw new Refusal('bad_period');
  return query;
}

export const statementQuery = journalFilter
  .extend({order: z.enum(['oldest', 'newest']).default('oldest')})
  .transform(field.rule(inOrder));

export const receiptQuery = journalFilter
  .extend({
    clientId: field.id.optional(),
    number: field.count(2 ** 31 - 1).optional(),
    token: field.text(64).optional(),
  })
  .transform(field.rule(inOrder));

export const correctionQuery = paging.extend({status: z.enum([...CORRECTION_STATUSES, 'decided']).optional()});

export const movementQuery = paging.extend({asset: asset.optional()});

const reportQuery = paging.extend({staffId: field.id.optional()});
export const dailyQuery = reportQuery.extend({date: field.day.optional()});
export const monthlyQuery = reportQuery.extend({month: field.month.optional()});
