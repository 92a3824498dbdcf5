import {parseInput} from '@ayar/core/api/admit';
import {newPrices} from '@ayar/core/api/requests';
import {doubtsAbout} from '@ayar/core/ledger/prices';
import {planPrices} from '@ayar/core/ledger/priceSets';
import {attempt} from '@ayar/core/refusal';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';

import {useCall} from '@/api/call';
import {useApiMutation} from '@/api/queries';
import {useAccount} from '@/store/session';

import {usePrices} from '../data/prices';
import {firstFaultOf, NO_EDITS, priceRequestOf, readPriceForm, withSpot} from '../domain/priceForm';

export function usePriceEditor(onSaved: () => void) {
  const call = useCall();
  const queryClient = useQueryClient();
  const {mithqalGrams} = useAccount().shop;
  const {latest, missingToday} = usePrices();
  const [edits, setEdits] = useState(NO_EDITS);
  const [stage, setStage] = useState<'typing' | 'refused' | 'asking'>('typing');

  const form = readPriceForm(edits, latest, {lastIsToday: !missingToday, mithqalGrams});
  const body = priceRequestOf(form);
  const plan = body && attempt(() => planPrices(parseInput(newPrices, body), mithqalGrams));
  const doubts = plan?.value ? doubtsAbout(plan.value, latest) : [];

  const spot = useMutation({mutationFn: () => call('getSpot')});
  const write = useApiMutation('setPrices', saved => {
    queryClient.setQueryData(['getTodaysPrices', {}], {date: saved.date, today: saved, latest: saved});
    spot.reset();
    setEdits(NO_EDITS);
    setStage('typing');
    onSaved();
  });
  const send = () => body && write.run({body});

  return {
    form,
    edits,
    setEdits,
    insist: stage !== 'typing',
    doubts: stage === 'asking' ? doubts : [],
    dismissDoubts: () => setStage('refused'),
    spot,
    fetchSpot: () => spot.mutate(undefined, {onSuccess: quote => setEdits(now => withSpot(now, quote, edits))}),
    write: {busy: write.busy, error: (stage === 'refused' && (plan?.refusal ?? firstFaultOf(form))) || write.error},
    save: () => (!plan?.value ? setStage('refused') : doubts.length > 0 ? setStage('asking') : send()),
    saveAnyway: send,
  };
}
