import {deedOf} from '@ayar/core/api/activity';
import {noticesAbout} from '@ayar/core/api/events';
import type {Client, Correction, Entry, Receipt} from '@ayar/core/api/records';
import {FIRST_CLIENT_CODE, TOKEN_LENGTH, tokenFrom, verifyLink} from '@ayar/core/codes';
import {NO_BALANCES} from '@ayar/core/ledger/assets';
import {checkDecision, planApproval, proposeLines} from '@ayar/core/ledger/corrections';
import {changesOf, effectsOf, reversalOf} from '@ayar/core/ledger/effects';
import {measureLine} from '@ayar/core/ledger/lines';
import {planPrices} from '@ayar/core/ledger/priceSets';
import {type Booking, planReceipt, termsOf} from '@ayar/core/ledger/receipts';
import {attempt, found, Refusal} from '@ayar/core/refusal';
import {v4 as uuid} from 'uuid';

import {type Books, byId, type Handlers, log, oncePerKey, type Visit} from './books';

const touch = (books: Books, clientId: string) => books.revisions.set(clientId, ++books.revision);

function post({books, now, today, staff}: Visit, {reverses, issues, effects}: Booking): Receipt | undefined {
  const changes = changesOf(effects, books.clients);
  for (const {clientId, asset, after} of changes) {
    const client = byId(books.clients, clientId);
    Object.assign(client, {lastReceiptAt: now, balances: {...client.balances, [asset]: after}});
    touch(books, clientId);
  }
  const verifyToken = tokenFrom(crypto.getRandomValues(new Uint8Array(TOKEN_LENGTH)));
  const identity = {
    id: uuid(),
    verifyToken,
    verifyUrl: verifyLink('https://ayar.example', verifyToken),
    createdAt: now,
  };
  const receipt: Receipt | undefined = issues && {
    ...issues,
    ...identity,
    number: books.shop.nextReceiptNo++,
    status: 'active',
    changes,
    replacedById: null,
    replacedByNumber: null,
  };
  const enter = (kind: Entry['kind'], entered: Receipt) =>
    books.journal.push({
      entry: {kind, at: now, staffName: staff.name, receipt: entered},
      day: today,
      staffId: staff.uid,
      effects: kind === 'receipt' ? effectsOf(entered) : reversalOf(entered),
    });

  if (reverses) {
    Object.assign(
      reverses,
      receipt ? {status: 'corrected', replacedById: receipt.id, replacedByNumber: receipt.number} : {status: 'void'},
    );
    enter('reversal', reverses);
  }
  if (receipt) {
    books.receipts.push(receipt);
    enter('receipt', receipt);
  }
  return receipt;
}

function announce({books, notify}: Visit, request: Correction): Correction {
  for (const {staffId, notice} of noticesAbout(request, books.team, ++books.revision)) notify(staffId, notice);
  return request;
}

export const writes = {
  updateShop({body}, visit) {
    const before = {...visit.shop};
    const after = Object.assign(visit.shop, body);
    log(visit, deedOf('shop.changed', after, {before, after}));
    return after;
  },

  addClient: (input, visit) =>
    oncePerKey(visit.books, 'addClient', input, visit.books.clients, () => {
      const {books, now} = visit;
      const code = String(FIRST_CLIENT_CODE + books.revisions.size);
      const client: Client = {
        id: uuid(),
        code,
        phone: null,
        note: null,
        ...input.body,
        archived: false,
        createdAt: now,
        lastReceiptAt: null,
        balances: NO_BALANCES,
      };
      books.clients.push(client);
      touch(books, client.id);
      log(visit, deedOf('client.created', client, {after: client}));
      return client;
    }),
  updateClient({params, body}, visit) {
    const client = byId(visit.books.clients, params.id);
    const before = {...client};
    Object.assign(client, body);
    touch(visit.books, client.id);
    log(visit, deedOf('client.changed', client, {before, after: client}));
    return client;
  },
  deleteClient({params}, visit) {
    const {books} = visit;
    const before = byId(books.clients, params.id);
    if (before.lastReceiptAt) throw new Refusal('client_has_receipts');
    books.clients = books.clients.filter(client => client !== before);
    touch(books, before.id);
    log(visit, deedOf('client.deleted', before, {before}));
  },

  setPrices({body}, {books, shop, staff, now, today}) {
    const set = {
      ...planPrices(body, shop.mithqalGrams),
      id: uuid(),
      at: now,
      date: today,
      source: body.source,
      setBy: staff.uid,
      setByName: staff.name,
    };
    books.priceSets.push(set);
    return set;
  },

  issueReceipt: (input, visit) =>
    oncePerKey(visit.books, 'issueReceipt', input, visit.books.receipts, () => {
      const plan = attempt(() => planReceipt(input.body, visit));
      if (plan.refusal?.code === 'price_changed') byId(visit.books.priceSets, input.body.priceSetId ?? null);
      if (plan.refusal) throw plan.refusal;
      return found(post(visit, plan.value));
    }),
  settleReceipt({body: {key}}, {books}) {
    const use = books.keys.get(key) ?? {fingerprint: null, recordId: null};
    books.keys.set(key, use);
    return {receipt: books.receipts.find(receipt => receipt.id === use.recordId) ?? null};
  },

  requestCorrection({body}, visit) {
    const {books, staff, now} = visit;
    const receipt = byId(books.receipts, body.receiptId);
    const proposedLines = proposeLines(receipt, body.proposedLines, termsOf(visit).usdToIqd);
    if (books.corrections.some(other => other.receipt === receipt && other.status === 'pending'))
      throw new Refusal('already_pending');
    const undecided = {decidedBy: null, decidedByName: null, decidedAt: null, decisionNote: null, replacementId: null};
    const asked = {requestedBy: staff.uid, requestedByName: staff.name, createdAt: now};
    const request: Correction = {
      id: uuid(),
      ...body,
      receipt,
      proposedLines,
      void: proposedLines.length === 0,
      status: 'pending',
      ...asked,
      ...undecided,
    };
    books.corrections.push(request);
    return announce(visit, request);
  },
  decideCorrection({params, body}, visit) {
    const {books, staff, now} = visit;
    const request = byId(books.corrections, params.id);
    checkDecision(request, body, staff);
    const outcome =
      body.decision === 'approve'
        ? {replacementId: post(visit, planApproval(request, visit))?.id ?? null, status: 'approved'}
        : {status: 'rejected'};
    Object.assign(request, outcome, {
      decidedBy: staff.uid,
      decidedByName: staff.name,
      decidedAt: now,
      decisionNote: body.note ?? null,
    });
    return announce(visit, request);
  },

  addMovement: (input, visit) =>
    oncePerKey(visit.books, 'addMovement', input, visit.books.vaultMovements, () => {
      const {direction, note} = input.body;
      const {books, staff, now} = visit;
      const movement = {
        id: uuid(),
        direction,
        note,
        ...measureLine(input.body, termsOf(visit)),
        createdBy: staff.uid,
        createdByName: staff.name,
        createdAt: now,
      };
      books.vaultMovements.push(movement);
      return movement;
    }),
} satisfies Partial<Handlers>;
