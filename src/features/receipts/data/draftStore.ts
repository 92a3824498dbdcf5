import type {Receipt} from '@ayar/core/api/records';
import type {Asset} from '@ayar/core/ledger/assets';
import {v4 as uuid} from 'uuid';
import {create} from 'zustand';

import {usePreferences} from '@/store/preferences';

import type {Draft} from '../domain/draft';
import {newLine} from '../domain/draftLine';

interface Desk {
  /** Whose draft this is. It waits for them if their session expires. */
  uid: string | null;
  draft: Draft;
  /** `unsettled`: it was sent and no answer came. Until the server says what became of it, it cannot change. */
  phase: 'editing' | 'sending' | 'unsettled';
  /** What settling found, until the cashier has seen it. */
  verdict: {receipt: Receipt | null} | null;
}

export function blankDraft({asset, ...given}: Partial<Draft> & {asset?: Asset} = {}): Draft {
  const {lastAsset, lastUnit} = usePreferences.getState();
  return {
    key: uuid(),
    type: 'bring',
    note: '',
    lines: [newLine({asset: asset ?? lastAsset, unit: lastUnit})],
    ...given,
  };
}

export const useDesk = create<Desk>(() => ({uid: null, draft: blankDraft(), phase: 'editing', verdict: null}));

export function replaceDraft(draft: Draft): void {
  if (useDesk.getState().phase === 'editing') useDesk.setState({draft});
}

export const editDraft = (changes: Partial<Draft>): void => replaceDraft({...useDesk.getState().draft, ...changes});
