import type {PriceSet} from '@ayar/core/api/records';
import {dotted} from '@ayar/core/text/figures';
import Coins from 'lucide-react-native/icons/coins';
import {useState} from 'react';

import {useApiPages} from '@/api/queries';
import {Coin} from '@/components/ledger';
import {Chevron, EmptyState, List, Row, Rows, Screen, Sheet} from '@/components/ui';
import {useDates, useFigures} from '@/i18n/formats';

import {useWords} from '../words';
import {PriceTable} from './PriceTable';

export function PriceHistoryScreen() {
  const words = useWords();
  const figures = useFigures();
  const dates = useDates();
  const {query, items} = useApiPages('listPrices', {query: {}});
  const [open, setOpen] = useState<PriceSet>();
  const origin = (set: PriceSet) =>
    dotted(dates.dateTime(set.at), figures.name(set.setByName), set.source === 'fetched' && words('fromFeed'));

  return (
    <Screen list title={words('history')}>
      <List
        query={query}
        items={items}
        keyOf={set => set.id}
        empty={<EmptyState icon={Coins} title={words('none')} hint={words('whoSets')} />}
        render={set => (
          <Rows>
            <Row
              lead={<Coin asset="G21" />}
              title={figures.typedPrice('G21', set)}
              caption={`${figures.rate(set.usdToIqd)}\n${origin(set)}`}
              trail={<Chevron />}
              onPress={() => setOpen(set)}
            />
          </Rows>
        )}
      />
      {open && (
        <Sheet title={dates.longDay(open.date)} subtitle={origin(open)} onClose={() => setOpen(undefined)}>
          <PriceTable prices={open} />
        </Sheet>
      )}
    </Screen>
  );
}
