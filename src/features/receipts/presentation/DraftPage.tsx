import type {Receipt} from '@ayar/core/api/records';
import {useQueryClient} from '@tanstack/react-query';
import Eraser from 'lucide-react-native/icons/eraser';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {type PropsWithChildren, useState} from 'react';

import {EmptyState, IconButton, Screen, Spinner, WriteButton} from '@/components/ui';
import {useCommonWords} from '@/i18n/common';
import {useOnline} from '@/store/connection';

import {useDesk} from '../data/draftStore';
import {noteIssued} from '../data/receipts';
import {hasTyping, lineContextOf, planDraft} from '../domain/draft';
import {useWords} from '../words';
import {PreviewSheet} from './PreviewSheet';
import {ReceiptForm} from './ReceiptForm';
import {useCounter} from './useCounter';

interface DraftPageProps {
  autoFocus?: boolean;
  onClear?(): void;
  onSaved(receiptId: string, message: string): void;
}

/** The one draft receipt, as the New Receipt tab shows it, and the screen that a client's page opens. */
export function DraftPage({autoFocus = false, onClear, onSaved, children}: PropsWithChildren<DraftPageProps>) {
  const words = useWords();
  const common = useCommonWords();
  const queryClient = useQueryClient();
  const online = useOnline();
  const {draft, phase} = useDesk();
  const counter = useCounter(draft);
  const [previewed, setPreviewed] = useState<string>();

  if (phase === 'unsettled') {
    return (
      <Screen title={common('NewReceipt')}>
        <EmptyState icon={Hourglass} title={words('checking')} hint={words('checkingHint')}>
          <Spinner />
        </EmptyState>
      </Screen>
    );
  }

  function saved(receipt: Receipt) {
    noteIssued(queryClient, receipt);
    onSaved(receipt.id, words('issued', {number: receipt.number}));
  }

  const plan = planDraft(draft, counter);
  const unpriced = draft.type === 'convert' && !lineContextOf(draft.type, counter).prices;
  const missing = unpriced
    ? 'pricesFirst'
    : counter.clients.length < (draft.type === 'transfer' ? 2 : 1)
      ? 'needClient'
      : 'needQuantity';
  return (
    <Screen
      title={common('NewReceipt')}
      actions={
        onClear &&
        (hasTyping(draft) || draft.clientId !== undefined) && (
          <IconButton icon={Eraser} label={common('clear')} onPress={onClear} />
        )
      }
      footer={
        <WriteButton
          title={words('preview')}
          refusal={previewed === draft.key ? undefined : plan?.refusal}
          blockedBy={!plan && words(missing)}
          onPress={() => setPreviewed(draft.key)}
        />
      }>
      {online ? (
        <ReceiptForm key={draft.key} draft={draft} counter={counter} autoFocus={autoFocus} />
      ) : (
        <EmptyState icon={WifiOff} title={words('offlineTitle')} hint={words('offlineHint')} />
      )}
      {previewed === draft.key && (
        <PreviewSheet draft={draft} live={counter} onSaved={saved} onClose={() => setPreviewed(undefined)} />
      )}
      {children}
    </Screen>
  );
}
