import type {Receipt} from '@ayar/core/api/records';
import {proposeLines} from '@ayar/core/ledger/corrections';
import {reversalOf} from '@ayar/core/ledger/effects';
import {addBalances, totalOf} from '@ayar/core/ledger/totals';
import {attempt} from '@ayar/core/refusal';
import {dotted} from '@ayar/core/text/figures';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {useExplain} from '@/api/call';
import {useApiMutation} from '@/api/queries';
import {FormText, useLeaveGuard, useSchemaForm} from '@/components/form';
import {AwaitingScreen, Card, Notice, Screen, Segmented, WriteButton} from '@/components/ui';
import {useClient} from '@/features/clients/data/clients';
import {usePrices} from '@/features/prices/data/prices';
import {useReceipt} from '@/features/receipts/data/receipts';
import {draftOfLine, inputOfLine, readLines} from '@/features/receipts/domain/draftLine';
import {LineEditor} from '@/features/receipts/presentation/LineEditor';
import {LockedPrice} from '@/features/receipts/presentation/LockedPrice';
import {useWords as useReceiptWords} from '@/features/receipts/words';
import {useCommonWords} from '@/i18n/common';
import {useFigures} from '@/i18n/formats';
import type {ScreenProps} from '@/navigation/routes';

import {useDisputes} from '../data/disputes';
import {useWords} from '../words';
import {reasonForm} from './DecisionButtons';
import {IfApproved} from './IfApproved';

const KINDS = ['correct', 'void'] as const;

function CorrectionForm({receipt}: {receipt: Receipt}) {
  const {type, prices, mithqalGrams, clientId} = receipt;
  const words = useWords();
  const receiptWords = useReceiptWords();
  const common = useCommonWords();
  const figures = useFigures();
  const explain = useExplain();
  const navigation = useNavigation();
  const {client} = useClient(clientId);
  const {otherApprovers} = useDisputes();
  const context = {type, prices, mithqalGrams, usdToIqd: usePrices().latest?.usdToIqd ?? null};

  const [kind, setKind] = useState<(typeof KINDS)[number]>('correct');
  const [asIssued] = useState(() => receipt.lines.map(draftOfLine));
  const [drafts, setDrafts] = useState(asIssued);
  const {control, handleSubmit, formState} = useSchemaForm(reasonForm, {reason: ''});
  const guard = useLeaveGuard(formState.isDirty || drafts !== asIssued);
  const write = useApiMutation('requestCorrection', () => guard.finish(words('sent')));

  const proposedLines = kind === 'void' ? [] : readLines(drafts, context)?.map(inputOfLine);
  const proposal = proposedLines && attempt(() => proposeLines(receipt, proposedLines, context.usdToIqd));
  const send = handleSubmit(({reason}) =>
    write.run({body: {receiptId: receipt.id, reason, ...(kind === 'void' ? {void: true} : {proposedLines})}}),
  );
  const heldWithoutIt =
    client &&
    addBalances(
      client.balances,
      totalOf(
        reversalOf(receipt).filter(effect => effect.clientId === clientId),
        'net',
      ),
    );

  return (
    <Screen
      title={receiptWords('requestCorrection')}
      subtitle={dotted(
        common('receiptNumbered', {number: receipt.number}),
        common(type),
        figures.name(receipt.client.name),
      )}
      footer={
        <WriteButton
          title={words('send')}
          write={write}
          blockedBy={proposal ? proposal.refusal && explain(proposal.refusal) : receiptWords('needQuantity')}
          onPress={() => void send()}
        />
      }>
      {otherApprovers === 0 && (
        <Notice tone="out" message={words('nobodyElse')} onPress={() => navigation.navigate('Staff')} />
      )}
      <Segmented
        label={words('kind')}
        options={KINDS}
        value={kind}
        nameOf={option => words(option)}
        onChange={setKind}
      />
      <FormText multiline control={control} name="reason" label={common('reason')} />
      {kind === 'void' ? (
        <Notice message={words('voidHint')} />
      ) : (
        <LineEditor
          lines={drafts}
          context={context}
          balances={type === 'bring' ? undefined : heldWithoutIt}
          onChange={setDrafts}>
          {prices && <LockedPrice ofReceipt prices={prices} lines={drafts} />}
        </LineEditor>
      )}
      {proposal?.value && (
        <Card>
          <IfApproved receipt={receipt} lines={proposal.value} />
        </Card>
      )}
      {guard.sheet}
    </Screen>
  );
}

export function CorrectionFormScreen({route}: ScreenProps<'CorrectionForm'>) {
  const title = useReceiptWords()('requestCorrection');
  const {receipt, query} = useReceipt(route.params.receiptId);
  return receipt ? <CorrectionForm receipt={receipt} /> : <AwaitingScreen title={title} query={query} />;
}
