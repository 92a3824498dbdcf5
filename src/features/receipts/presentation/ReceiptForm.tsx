import {RECEIPT_TYPES} from '@ayar/core/ledger/lines';
import type {Counter} from '@ayar/core/ledger/receipts';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import {useState} from 'react';

import {TextField} from '@/components/form';
import {Button, Segmented} from '@/components/ui';
import {usePrices} from '@/features/prices/data/prices';
import {useCommonWords} from '@/i18n/common';

import {editDraft} from '../data/draftStore';
import {type Draft, lineContextOf, withType} from '../domain/draft';
import {useWords} from '../words';
import {LineEditor} from './LineEditor';
import {LockedPrice, PricesFirst} from './LockedPrice';
import {PartyField} from './PartyField';

export function ReceiptForm({draft, counter, autoFocus}: {draft: Draft; counter: Counter; autoFocus: boolean}) {
  const words = useWords();
  const common = useCommonWords();
  const {missingToday} = usePrices();
  const [noting, setNoting] = useState(false);
  const {type, lines, note} = draft;
  const context = lineContextOf(type, counter);
  const hasNote = noting || note !== '';

  return (
    <>
      <Segmented
        label={common('type')}
        options={RECEIPT_TYPES}
        value={type}
        nameOf={option => common(option)}
        onChange={chosen => editDraft(withType(draft, chosen))}
      />
      {type === 'convert' && missingToday && <PricesFirst />}
      <PartyField side="clientId" clientId={draft.clientId} role={type === 'transfer' ? common('from') : undefined} />
      {type === 'transfer' && <PartyField side="toClientId" clientId={draft.toClientId} role={common('to')} />}
      <LineEditor
        lines={lines}
        context={context}
        balances={counter.clients.find(({id}) => id === draft.clientId)?.balances}
        autoFocus={autoFocus}
        action={
          !hasNote && (
            <Button variant="ghost" icon={StickyNote} title={words('addNote')} onPress={() => setNoting(true)} />
          )
        }
        onChange={changed => editDraft({lines: changed})}>
        {type === 'convert' && context.prices && <LockedPrice prices={context.prices} lines={lines} />}
      </LineEditor>
      {hasNote && (
        <TextField
          multiline
          autoFocus={noting}
          label={common('note')}
          hint={words('noteHint')}
          value={note}
          onChangeText={text => editDraft({note: text})}
        />
      )}
    </>
  );
}
