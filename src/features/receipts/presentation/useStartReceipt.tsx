import type {Client} from '@ayar/core/api/records';
import {type Asset, assetsHeld} from '@ayar/core/ledger/assets';
import type {ReceiptType} from '@ayar/core/ledger/lines';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {DiscardSheet} from '@/components/ui';
import {usePreferences} from '@/store/preferences';

import {blankDraft, replaceDraft, useDesk} from '../data/draftStore';
import {type Draft, hasTyping} from '../domain/draft';
import {useWords} from '../words';

/** Opens a new receipt for a client, asking first if that would drop another draft. */
export function useStartReceipt() {
  const words = useWords();
  const navigation = useNavigation();
  const [waiting, setWaiting] = useState<Draft>();

  function open(draft: Draft) {
    setWaiting(undefined);
    replaceDraft(draft);
    navigation.navigate('DraftReceipt');
  }

  function start(type: ReceiptType, client: Client, chosen?: Asset) {
    const held = assetsHeld(client.balances);
    const lastWillDo = type === 'bring' || held.includes(usePreferences.getState().lastAsset);
    const draft = blankDraft({type, clientId: client.id, asset: chosen ?? (lastWillDo ? undefined : held[0])});
    const desk = useDesk.getState();
    if (desk.phase === 'editing' && hasTyping(desk.draft)) setWaiting(draft);
    else open(draft);
  }

  return {
    start,
    sheet: waiting && (
      <DiscardSheet
        message={words('otherDraft')}
        onConfirm={() => open(waiting)}
        onClose={() => setWaiting(undefined)}
      />
    ),
  };
}
