import {isZero} from '@ayar/core/ledger/decimal';
import {valueOf} from '@ayar/core/ledger/valuation';
import {workingOfValue} from '@ayar/core/ledger/working';
import {shiftDay} from '@ayar/core/text/calendar';
import {dotted} from '@ayar/core/text/figures';

import {useApiPages, useApiQuery} from '@/api/queries';
import {AreaChart} from '@/components/charts/AreaChart';
import {useMithqal, Working} from '@/components/ledger';
import {AwaitingScreen, Hero, HeroFigure, HeroTiles, Screen, Text} from '@/components/ui';
import {useClient} from '@/features/clients/data/clients';
import {usePrices} from '@/features/prices/data/prices';
import {usePricedCaption} from '@/features/prices/presentation/ValueFigure';
import {useCommonWords} from '@/i18n/common';
import {NO_FIGURE, useFigures} from '@/i18n/formats';
import type {ScreenProps} from '@/navigation/routes';

import {useWords} from '../words';
import {EntryList} from './EntryList';
import {ReceiptActions} from './ReceiptActions';

export function HoldingScreen({route}: ScreenProps<'Holding'>) {
  const {id, asset} = route.params;
  const words = useWords();
  const common = useCommonWords();
  const figures = useFigures();
  const inMithqal = useMithqal();
  const {client, query} = useClient(id);
  const {latest, date} = usePrices();
  const pricedCaption = usePricedCaption(words('value'), latest);
  const movements = useApiPages('getStatement', {params: {id}, query: {asset, order: 'newest'}});
  const days = useApiQuery('getHolding', {params: {id, asset}}).data?.days ?? [];
  if (!client) return <AwaitingScreen title={figures.asset(asset)} query={query} />;

  const amount = client.balances[asset];
  const value = latest && valueOf(asset, amount, latest);
  const tiles = (['USD', 'IQD'] as const)
    .filter(currency => currency !== asset)
    .map(currency => ({
      caption: dotted(words('value'), figures.asset(currency)),
      figure: value ? figures.amount(currency, currency === 'USD' ? value.usd : value.iqd) : NO_FIGURE,
    }));

  const points = days[0]
    ? [
        {date: shiftDay(days[0].date, -1), value: '0'},
        ...days.map(day => ({date: day.date, value: day.balance})),
        {date, value: amount},
      ]
    : [];

  const header = (
    <>
      <Hero>
        <HeroFigure
          caption={common('balance')}
          figure={figures.amount(asset, amount)}
          below={inMithqal({asset, amount})}
        />
        <HeroTiles tiles={tiles} />
        <AreaChart kind="balance" label={words('overTime')} points={points} />
      </Hero>
      <ReceiptActions client={client} asset={asset} types={isZero(amount) ? ['bring'] : ['bring', 'take', 'convert']} />
      {latest && !isZero(amount) && <Working title={pricedCaption} sums={[workingOfValue(amount, asset, latest)]} />}
      <Text variant="label" role="heading">
        {words('movements')}
      </Text>
    </>
  );
  return (
    <Screen list title={figures.asset(asset)} subtitle={dotted(figures.name(client.name), client.code)}>
      <EntryList clientId={id} query={movements.query} items={movements.items} header={header} />
    </Screen>
  );
}
