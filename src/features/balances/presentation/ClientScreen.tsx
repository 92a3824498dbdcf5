import {RECEIPT_TYPES} from '@ayar/core/ledger/lines';
import {valuationOf} from '@ayar/core/ledger/valuation';
import FileText from 'lucide-react-native/icons/file-text';
import QrCode from 'lucide-react-native/icons/qr-code';
import {useState} from 'react';

import {AwaitingScreen, IconButton, LinkRow, Row, Rows, Screen, Segmented} from '@/components/ui';
import {useClient} from '@/features/clients/data/clients';
import {ClientMenu} from '@/features/clients/presentation/ClientMenu';
import {codeAndPhone} from '@/features/clients/presentation/ClientRow';
import {DisputeNotices} from '@/features/corrections/presentation/DisputeNotices';
import {usePrices} from '@/features/prices/data/prices';
import {useCommonWords} from '@/i18n/common';
import {useFigures} from '@/i18n/formats';
import type {ScreenProps} from '@/navigation/routes';
import {useCan} from '@/store/session';

import {useWords} from '../words';
import {BalanceHero} from './BalanceHero';
import {BalanceRows} from './BalanceRows';
import {History} from './History';
import {ReceiptActions} from './ReceiptActions';

const VIEWS = ['balances', 'history'] as const;

export function ClientScreen({navigation, route}: ScreenProps<'Client'>) {
  const {id} = route.params;
  const words = useWords();
  const common = useCommonWords();
  const figures = useFigures();
  const canEdit = useCan('keepClients');
  const {client, query} = useClient(id);
  const {latest} = usePrices();
  const [view, setView] = useState<(typeof VIEWS)[number]>('balances');
  if (!client) return <AwaitingScreen title={common('client')} query={query} />;

  const valuation = latest && valuationOf(client.balances, latest);
  const actions = (
    <>
      <IconButton icon={QrCode} label={common('card')} onPress={() => navigation.navigate('ClientCard', {id})} />
      {canEdit && <ClientMenu client={client} />}
    </>
  );
  const top = (
    <>
      <BalanceHero balances={client.balances} valuation={valuation} prices={latest} />
      <DisputeNotices clientId={id} />
      <ReceiptActions client={client} types={RECEIPT_TYPES} />
      <Segmented
        label={common('view')}
        options={VIEWS}
        value={view}
        nameOf={option => words(option)}
        onChange={setView}
      />
    </>
  );

  return (
    <Screen list={view === 'history'} title={client.name} subtitle={codeAndPhone(client, figures)} actions={actions}>
      {view === 'history' ? (
        <History clientId={id} top={top} />
      ) : (
        <>
          {top}
          <BalanceRows client={client} valuation={valuation} />
          <Rows>
            <LinkRow
              icon={FileText}
              title={words('statement')}
              caption={words('statementHint')}
              onPress={() => navigation.navigate('Statement', {id})}
            />
            {client.note ? <Row title={common('note')} caption={figures.name(client.note)} /> : null}
          </Rows>
        </>
      )}
    </Screen>
  );
}
