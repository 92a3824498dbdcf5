import {dotted} from '@ayar/core/text/figures';
import FilePen from 'lucide-react-native/icons/file-pen';
import Hourglass from 'lucide-react-native/icons/hourglass';

import {StatusBadge} from '@/components/ledger';
import {AwaitingScreen, Button, Notice, Screen, Section} from '@/components/ui';
import {useDisputes} from '@/features/corrections/data/disputes';
import {receiptPaper} from '@/features/paper/domain/receiptPaper';
import {PaperPanel} from '@/features/paper/presentation/PaperButtons';
import {useWords as usePaperWords} from '@/features/paper/words';
import {useCommonWords} from '@/i18n/common';
import {useDates, useFigures} from '@/i18n/formats';
import type {ScreenProps} from '@/navigation/routes';
import {usePreferences} from '@/store/preferences';

import {useReceipt} from '../data/receipts';
import {useWords} from '../words';
import {ReceiptCard} from './ReceiptCard';
import {BalanceChanges, ReceiptWorking} from './ReceiptParts';

export function ReceiptScreen({navigation, route}: ScreenProps<'Receipt'>) {
  const {id} = route.params;
  const words = useWords();
  const paperWords = usePaperWords();
  const common = useCommonWords();
  const figures = useFigures();
  const dates = useDates();
  const {receipt, query} = useReceipt(id);
  const withBalances = usePreferences(state => state.printBalance);
  const disputed = useDisputes().items.some(dispute => dispute.receiptId === id);
  if (!receipt) return <AwaitingScreen title={common('receipt')} query={query} />;

  const link = (relation: 'replaces' | 'replacedBy', otherId: string | null, number: number | null) =>
    otherId && number ? (
      <Notice
        icon={FilePen}
        message={paperWords(relation, {number})}
        onPress={() => navigation.push('Receipt', {id: otherId})}
      />
    ) : null;

  return (
    <Screen
      title={common('receiptNumbered', {number: receipt.number})}
      subtitle={dotted(dates.dateTime(receipt.createdAt), common('by', {name: figures.name(receipt.createdByName)}))}
      actions={<StatusBadge status={receipt.status} />}>
      {link('replacedBy', receipt.replacedById, receipt.replacedByNumber)}
      {link('replaces', receipt.replacesId, receipt.replacesNumber)}
      {receipt.status === 'void' && <Notice tone="out" message={words('voided')} />}
      {disputed && (
        <Notice
          icon={Hourglass}
          message={words('correctionWaiting')}
          onPress={() => navigation.navigate('Approvals')}
        />
      )}
      <ReceiptCard receipt={receipt} />
      <PaperPanel
        fileName={`receipt-${receipt.number}`}
        compose={(paper, language) => receiptPaper(receipt, {paper, language, withBalances})}
      />
      {receipt.status === 'active' && !disputed && (
        <Button
          variant="ghost"
          icon={FilePen}
          title={words('requestCorrection')}
          onPress={() => navigation.navigate('CorrectionForm', {receiptId: id})}
        />
      )}
      <ReceiptWorking receipt={receipt} />
      {/* This screen is turned to the client for its QR code, and a transfer's balances are partly someone else's. */}
      {receipt.type !== 'transfer' && (
        <Section title={words('balancesAfter')}>
          <BalanceChanges receipt={receipt} changes={receipt.changes} />
        </Section>
      )}
    </Screen>
  );
}
