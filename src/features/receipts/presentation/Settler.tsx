import {dotted} from '@ayar/core/text/figures';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {TypeTile} from '@/components/ledger';
import {Button, Row, Rows, Sheet, Text} from '@/components/ui';
import {useCommonWords} from '@/i18n/common';
import {useDates, useFigures} from '@/i18n/formats';
import {useServices} from '@/services';
import {useOnline} from '@/store/connection';
import {useCan} from '@/store/session';

import {useDesk} from '../data/draftStore';
import {noteIssued} from '../data/receipts';
import {dismissVerdict, settleDraft} from '../data/saving';
import {useWords} from '../words';

const RETRY_MS = 5_000;

/** Settles a receipt whose answer was lost, on whatever screen the cashier is, and says what became of it. */
export function Settler() {
  const words = useWords();
  const common = useCommonWords();
  const figures = useFigures();
  const dates = useDates();
  const services = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const online = useOnline();
  const canSettle = useCan('issueReceipts');
  const due = useDesk(desk => desk.phase === 'unsettled') && online && canSettle;
  const verdict = useDesk(desk => desk.verdict);
  const receipt = verdict?.receipt;

  useEffect(() => {
    if (!due) return undefined;
    const ask = () => void settleDraft(services).catch(() => undefined);
    const timer = setInterval(ask, RETRY_MS);
    ask();
    return () => clearInterval(timer);
  }, [due, services]);

  useEffect(() => {
    if (receipt) noteIssued(queryClient, receipt);
  }, [receipt, queryClient]);

  if (!verdict) return null;

  const close = () => dismissVerdict(services);
  function proceed() {
    close();
    const onDraft = navigation.getState()?.routes.at(-1)?.name === 'DraftReceipt';
    if (receipt) navigation.dispatch(StackActions[onDraft ? 'replace' : 'push']('Receipt', {id: receipt.id}));
    else if (!onDraft) navigation.dispatch(StackActions.popTo('Home', {screen: 'NewReceipt'}));
  }

  return (
    <Sheet
      title={receipt ? words('wasSaved', {number: receipt.number}) : words('notSaved')}
      onClose={close}
      footer={<Button title={words(receipt ? 'openReceipt' : 'openDraft')} onPress={proceed} />}>
      {receipt && (
        <Rows>
          <Row
            lead={<TypeTile type={receipt.type} />}
            title={dotted(common(receipt.type), figures.name(receipt.client.name))}
            caption={dates.dateTime(receipt.createdAt)}
          />
        </Rows>
      )}
      <Text>{words(receipt ? 'wasSavedHint' : 'notSavedHint')}</Text>
    </Sheet>
  );
}
