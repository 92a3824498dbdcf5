import {type Asset, ASSETS} from '@ayar/core/ledger/assets';
import {RECEIPT_TYPES, type ReceiptType} from '@ayar/core/ledger/lines';
import type {Period} from '@ayar/core/text/calendar';
import {dotted} from '@ayar/core/text/figures';
import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ListFilter from 'lucide-react-native/icons/list-filter';
import {type ReactNode, useState} from 'react';
import {View} from 'react-native';

import {useApiPages} from '@/api/queries';
import {Button, ChipButton, Chips, Section, Sheet} from '@/components/ui';
import {useCommonWords} from '@/i18n/common';
import {useDates, useFigures} from '@/i18n/formats';

import {useWords} from '../words';
import {EntryList} from './EntryList';
import {PeriodFields} from './PeriodFields';

type Filter = Partial<Period & {type: ReceiptType; asset: Asset}>;

function FilterSheet({filter, onChange, onClose}: {filter: Filter; onChange(filter: Filter): void; onClose(): void}) {
  const words = useWords();
  const common = useCommonWords();
  const figures = useFigures();
  const footer = (
    <View className="flex-row gap-2.5">
      <Button variant="secondary" title={common('clear')} className="flex-1" onPress={() => onChange({})} />
      <Button title={words('showResults')} className="flex-1" onPress={onClose} />
    </View>
  );
  return (
    <Sheet title={words('filter')} onClose={onClose} footer={footer}>
      <Section title={common('type')}>
        <Chips
          label={common('type')}
          options={[null, ...RECEIPT_TYPES]}
          value={filter.type ?? null}
          nameOf={type => common(type ?? 'all')}
          onChange={type => onChange({...filter, type: type ?? undefined})}
        />
      </Section>
      <Section title={common('asset')}>
        <Chips
          label={common('asset')}
          options={[null, ...ASSETS]}
          value={filter.asset ?? null}
          nameOf={asset => (asset ? figures.assetShort(asset) : common('all'))}
          onChange={asset => onChange({...filter, asset: asset ?? undefined})}
        />
      </Section>
      <Section title={words('dates')}>
        <PeriodFields period={filter} onChange={period => onChange({...filter, ...period})} />
      </Section>
    </Sheet>
  );
}

export function History({clientId, top}: {clientId: string; top: ReactNode}) {
  const words = useWords();
  const common = useCommonWords();
  const figures = useFigures();
  const dates = useDates();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<Filter>({});
  const [filtering, setFiltering] = useState(false);
  const {query, items} = useApiPages('getStatement', {params: {id: clientId}, query: {...filter, order: 'newest'}});
  const {type, asset, from, to} = filter;
  const summary = dotted(
    type && common(type),
    asset && figures.assetShort(asset),
    from && `${common('from')} ${dates.day(from)}`,
    to && `${common('to')} ${dates.day(to)}`,
  );

  const header = (
    <>
      {top}
      <View className="flex-row justify-between gap-3 py-1">
        <ChipButton icon={ListFilter} title={summary || words('filter')} onPress={() => setFiltering(true)} />
        <View>
          <ChipButton
            icon={FileText}
            title={words('statement')}
            onPress={() => navigation.navigate('Statement', {id: clientId})}
          />
        </View>
      </View>
    </>
  );
  return (
    <>
      <EntryList clientId={clientId} query={query} items={items} header={header} filtered={summary !== ''} />
      {filtering && <FilterSheet filter={filter} onChange={setFilter} onClose={() => setFiltering(false)} />}
    </>
  );
}
