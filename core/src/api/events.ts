import * as z from 'zod';

import {approversBesides} from '../roles';
import type {Correction, Staff} from './records';

/** What a write can change. Phones refetch whatever reads a changed topic. */
export const TOPICS = ['clients', 'ledger', 'prices', 'corrections', 'shop'] as const;
export type Topic = (typeof TOPICS)[number];

/** Something that one staff member should hear about. `seq` only ever rises within a shop. */
export interface Notice {
  seq: number;
  kind: 'requested' | 'approved' | 'rejected';
  correctionId: string;
  receiptNumber: number;
  byName: string;
}

/** A request alerts the other approvers, a decision alerts its author, and a withdrawal alerts nobody. */
export function noticesAbout(
  request: Correction,
  team: readonly Staff[],
  seq: number,
): {staffId: string; notice: Notice}[] {
  const {id, status, requestedBy, decidedBy} = request;
  const notice: Notice = {
    seq,
    kind: status === 'pending' ? 'requested' : status,
    correctionId: id,
    receiptNumber: request.receipt.number,
    byName: request.decidedByName ?? request.requestedByName,
  };
  const hearers =
    status === 'pending'
      ? approversBesides(requestedBy, team).map(({uid}) => uid)
      : decidedBy === requestedBy
        ? []
        : [requestedBy];
  return hearers.map(staffId => ({staffId, notice}));
}

export type PushMessage = {type: 'changed'; topics: readonly Topic[]} | {type: 'notice'; notice: Notice};

export const EVENTS_PATH = '/events';

/** The WebSocket close code after which a phone must not reconnect with the same token. */
export const SESSION_ENDED = 4401;

/** A phone that hears nothing for two of these takes its connection for dead. */
export const HEARTBEAT_MS = 25_000;

export type ServerFrame = PushMessage | {type: 'ready'} | {type: 'heartbeat'};

export const phoneFrame = z.discriminatedUnion('type', [
  z.object({type: z.literal('hello'), token: z.string().max(200), deviceToken: z.string().regex(/^[!-~]{1,500}$/)}),
  z.object({type: z.literal('seen'), seq: z.int().min(0)}),
]);

export type PhoneFrame = z.infer<typeof phoneFrame>;
