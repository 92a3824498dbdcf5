import type {StatementEntry} from '@ayar/core/api/records';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type {ComponentProps} from 'react';

import {EntryCard, entryKey} from '@/components/ledger';
import {EmptyState, List} from '@/components/ui';
import {useLanguage} from '@/store/preferences';

import {counterpartOf, runningBalance} from '../domain/entries';
import {useWords} from '../words';

type EntryListProps = Pick<ComponentProps<typeof List<StatementEntry>>, 'query' | 'items' | 'header'> & {
  clientId: string;
  filtered?: boolean;
};

/** A client's receipts and reversals, each with the balances that it left. */
export function EntryList({clientId, filtered, ...list}: EntryListProps) {
  const words = useWords();
  const language = useLanguage();
  const empty = filtered ? 'noneMatch' : 'noReceipts';
  return (
    <List
      {...list}
      keyOf={entryKey}
      empty={<EmptyState icon={ReceiptText} title={words(empty)} hint={words(`${empty}Hint`)} />}
      render={entry => (
        <EntryCard
          entry={entry}
          party={counterpartOf(entry.receipt, clientId, language)}
          amounts={entry.movements.map(movement => ({...movement, balance: runningBalance(movement)}))}
        />
      )}
    />
  );
}
