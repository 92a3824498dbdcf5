import type {Receipt} from '@ayar/core/api/records';
import type {ReceiptInput} from '@ayar/core/ledger/receipts';
import {v4 as uuid} from 'uuid';

import {callerOn} from '@/api/call';
import {Refused} from '@/api/client';
import type {Services} from '@/services';
import {prefer} from '@/store/preferences';
import {useSession} from '@/store/session';

import type {Draft} from '../domain/draft';
import {blankDraft, useDesk} from './draftStore';

type Means = Pick<Services, 'backend' | 'storage'>;

/** Apart from the offline copy, because it must outlive sign-out. It holds ids and quantities, and no name or balance. */
const slotOf = (uid: string | null) => `unsettled.${uid}`;

// If this fails, the key is only settled once more at the next start, with the same answer.
const forget = ({storage}: Means, uid: string | null) => storage.removeMany([slotOf(uid)]).catch(() => undefined);

useSession.subscribe(({ending}) => {
  if (ending === 'signedOut' || ending === 'revoked') useDesk.setState({uid: null});
});

/** Gives a staff member their own draft: the one that was being saved when the app closed, if there is one. */
export async function openDesk({storage}: Means, uid: string): Promise<void> {
  const unsettled = await storage
    .getItem(slotOf(uid))
    .then(stored => JSON.parse(stored ?? 'null') as Draft | null)
    .catch(() => null);
  if (unsettled?.key) useDesk.setState({uid, draft: unsettled, phase: 'unsettled', verdict: null});
  else if (useDesk.getState().uid !== uid)
    useDesk.setState({uid, draft: blankDraft(), phase: 'editing', verdict: null});
}

/** An answer can arrive after someone else has signed in, and must then leave their draft alone. */
function conclude(draft: Draft, outcome: Partial<ReturnType<typeof useDesk.getState>>): void {
  if (useDesk.getState().draft.key === draft.key) useDesk.setState(outcome);
}

function nextAfter({lines: [first]}: Draft): Draft {
  if (first) prefer({lastAsset: first.from.asset, lastUnit: first.from.unit});
  return blankDraft();
}

/**
 * Sends the draft once. Resolves with its receipt, or with nothing if it is already on its way or no answer came;
 * rejects only when it is certain that nothing was saved.
 */
export async function saveDraft(means: Means, body: ReceiptInput): Promise<Receipt | undefined> {
  const {uid, draft, phase} = useDesk.getState();
  if (phase !== 'editing') return undefined;
  useDesk.setState({phase: 'sending'});
  let sent = false;
  try {
    await means.storage.setItem(slotOf(uid), JSON.stringify(draft));
    sent = true;
    const receipt = await callerOn(means.backend)('issueReceipt', {key: draft.key, body});
    await forget(means, uid);
    conclude(draft, {phase: 'editing', draft: nextAfter(draft)});
    return receipt;
  } catch (error) {
    const refused =
      error instanceof Refused &&
      error.status < 500 &&
      error.code !== 'idempotency_mismatch' &&
      error.code !== 'key_cancelled';
    if (sent && !refused) return void conclude(draft, {phase: 'unsettled'});
    await forget(means, uid);
    conclude(draft, {phase: 'editing'});
    throw error;
  }
}

/** Asks the server what became of the draft's key. If nothing did, that key is dead, and the draft gets a new one. */
export async function settleDraft(means: Means): Promise<void> {
  const {draft} = useDesk.getState();
  const verdict = await callerOn(means.backend)('settleReceipt', {body: {key: draft.key}});
  conclude(draft, {phase: 'editing', verdict, draft: verdict.receipt ? nextAfter(draft) : {...draft, key: uuid()}});
}

/** The key is kept until the cashier has seen the verdict, so that closing the app cannot lose the telling. */
export function dismissVerdict(means: Means): void {
  void forget(means, useDesk.getState().uid);
  useDesk.setState({verdict: null});
}
