import type {Period} from '@ayar/core/text/calendar';
import {dotted} from '@ayar/core/text/figures';
import {useState} from 'react';

import {useCall} from '@/api/call';
import {readAll, useApiPages} from '@/api/queries';
import {ChangeRow} from '@/components/ledger';
import {AwaitingScreen, Row, Rows, Screen, Text} from '@/components/ui';
import {useClient} from '@/features/clients/data/clients';
import {ExcelButton} from '@/features/exports/presentation/ExcelButton';
import {PaperButtons} from '@/features/paper/presentation/PaperButtons';
import {usePrices} from '@/features/prices/data/prices';
import {useFigures} from '@/i18n/formats';
import type {ScreenProps} from '@/navigation/routes';
import {useAccount} from '@/store/session';

import {accountsOf} from '../domain/entries';
import {statementPaper} from '../domain/statementPaper';
import {statementSheets} from '../domain/statementSheets';
import {useWords} from '../words';
import {EntryList} from './EntryList';
import {PeriodFields} from './PeriodFields';

export function StatementScreen({route}: ScreenProps<'Statement'>) {
  const {id} = route.params;
  const words = useWords();
  const figures = useFigures();
  const call = useCall();
  const {shop} = useAccount();
  const today = usePrices().date;
  const {client, query: clientQuery} = useClient(id);
  const [period, setPeriod] = useState<Partial<Period>>({});
  const input = {params: {id}, query: period};
  const {query, items, head} = useApiPages('getStatement', input);
  if (!client) return <AwaitingScreen title={words('statement')} query={clientQuery} />;

  const to = period.to ?? today;
  const fileName = `statement-${client.code}-${to}`;
  const whole = async (onProgress: (count: number) => void = () => undefined) => ({
    shop,
    client,
    from: period.from,
    to,
    ...(await readAll(call, 'getStatement', input, onProgress)),
  });
  const accounts = head && accountsOf({...head, items});

  const header = (
    <>
      <PeriodFields period={period} onChange={setPeriod} />
      {accounts && (
        <Rows>
          {accounts.length === 0 && <Row title={words('nothingHeld')} />}
          {accounts.map(({asset, opening, closing}) => (
            <ChangeRow period key={asset} asset={asset} before={opening} after={closing} />
          ))}
        </Rows>
      )}
      <PaperButtons fileName={fileName} compose={async language => statementPaper(await whole(), language)} />
      <Text variant="label" role="heading">
        {words('movements')}
      </Text>
    </>
  );
  const excel = (
    <ExcelButton
      compact
      fileName={fileName}
      compose={async (language, onProgress) => statementSheets(await whole(onProgress), language)}
    />
  );
  return (
    <Screen list title={words('statement')} subtitle={dotted(figures.name(client.name), client.code)} actions={excel}>
      <EntryList
        clientId={id}
        query={query}
        items={items}
        header={header}
        filtered={Boolean(period.from ?? period.to)}
      />
    </Screen>
  );
}
