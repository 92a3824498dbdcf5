import type {Receipt} from '@ayar/core/api/records';
import {disputesSpentBy} from '@ayar/core/ledger/corrections';
import {changesOf} from '@ayar/core/ledger/effects';
import type {Counter} from '@ayar/core/ledger/receipts';
import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';

import {LinesCompared} from '@/components/ledger';
import {Card, Notice, Sheet, SwitchRow, WriteButton} from '@/components/ui';
import {useDisputes} from '@/features/corrections/data/disputes';
import {useCommonWords} from '@/i18n/common';
import {useFigures} from '@/i18n/formats';

import type {Draft} from '../domain/draft';
import {useWords} from '../words';
import {BalanceChanges, ReceiptWorking} from './ReceiptParts';
import {usePreview} from './usePreview';

interface PreviewSheetProps {
  draft: Draft;
  live: Counter;
  onSaved(receipt: Receipt): void;
  onClose(): void;
}

export function PreviewSheet({draft, live, ...handlers}: PreviewSheetProps) {
  const words = useWords();
  const common = useCommonWords();
  const figures = useFigures();
  const {counter, plan, outdated, confirm, write} = usePreview(draft, live, handlers);
  const [insisted, setInsisted] = useState(false);

  const booking = plan?.value;
  const changes = booking ? changesOf(booking.effects, counter.clients) : [];
  const spent = disputesSpentBy(changes, useDisputes().items);
  const [name = '', other = ''] = counter.clients.map(client => figures.name(client.name));

  return (
    <Sheet
      title={
        draft.type === 'transfer'
          ? words('transferTitle', {name, other})
          : words('previewTitle', {type: common(draft.type), name})
      }
      subtitle={words('previewHint')}
      onClose={write.busy ? () => undefined : handlers.onClose}
      footer={
        <WriteButton
          icon={Check}
          title={words('confirm')}
          write={write}
          refusal={plan?.refusal}
          blockedBy={plan ? spent.length > 0 && !insisted && words('answerFirst') : words('needQuantity')}
          onPress={() => void confirm()}
        />
      }>
      {spent.length > 0 && (
        <Notice
          message={words('spendsDisputed', {
            numbers: spent.map(dispute => dispute.receiptNumber).join(common('listSeparator')),
          })}>
          <SwitchRow title={words('spendAnyway')} on={insisted} onChange={setInsisted} className="min-h-11 py-0" />
        </Notice>
      )}
      {outdated && plan && (
        <Card>
          <LinesCompared
            before={{title: words('was'), lines: outdated}}
            after={{title: words('now'), lines: plan.lines}}
          />
        </Card>
      )}
      {booking && <BalanceChanges receipt={booking.issues} changes={changes} />}
      {booking && <ReceiptWorking receipt={booking.issues} />}
    </Sheet>
  );
}
