import type {Receipt} from '@ayar/core/api/records';
import type {Line} from '@ayar/core/ledger/lines';
import type {Counter} from '@ayar/core/ledger/receipts';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import {useCall} from '@/api/call';
import {Refused} from '@/api/client';
import {refresh} from '@/api/queries';
import {DOUBLE_TAP_MS} from '@/hooks/useAfterPause';
import {useServices} from '@/services';

import {saveDraft} from '../data/saving';
import {type Draft, planDraft} from '../domain/draft';

/**
 * A preview keeps the prices and the mithqal that it opened with, so a figure never changes under the cashier's
 * thumb. If the server says that they are out of date, it takes the new ones and keeps the old lines for comparison.
 */
export function usePreview(
  draft: Draft,
  live: Counter,
  {onSaved, onClose}: {onSaved(receipt: Receipt): void; onClose(): void},
) {
  const services = useServices();
  const call = useCall();
  const queryClient = useQueryClient();
  const [terms, setTerms] = useState(live);
  const [sentWith, setSentWith] = useState<Counter>();
  const [outdated, setOutdated] = useState<Line[]>();
  const [error, setError] = useState<unknown>();
  useEffect(() => void refresh(queryClient, ['clients', 'corrections']), [queryClient]);

  // While the receipt is on its way, the balances that it has itself just changed must not show as "before".
  const counter = sentWith ?? {...terms, clients: live.clients};
  const plan = planDraft(draft, counter);

  async function recover(refusal: unknown) {
    setError(refusal);
    void refresh(queryClient, ['clients', 'prices', 'shop']);
    const code = refusal instanceof Refused && refusal.code;
    if (code === 'prices_not_set') onClose();
    if (code !== 'price_changed' && code !== 'mithqal_changed') return;
    const doubleTapOver = new Promise<void>(resolve => setTimeout(resolve, DOUBLE_TAP_MS));
    const [{date, latest}, shop] = await Promise.all([call('getTodaysPrices'), call('getShop'), doubleTapOver]);
    setOutdated(plan?.lines);
    setTerms({...terms, shop, today: date, latestPrices: latest});
  }

  async function confirm() {
    if (!plan?.value || sentWith) return;
    setSentWith(counter);
    try {
      const receipt = await saveDraft(services, plan.input);
      if (receipt) onSaved(receipt);
    } catch (refusal) {
      await recover(refusal).catch(setError);
      setSentWith(undefined);
    }
  }

  return {counter, plan, outdated, confirm, write: {busy: sentWith !== undefined, error}};
}
