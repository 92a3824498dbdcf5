import type {Entry, Report} from '@ayar/core/api/records';
import {ASSETS} from '@ayar/core/ledger/assets';
import {isZero} from '@ayar/core/ledger/decimal';
import {RECEIPT_TYPES} from '@ayar/core/ledger/lines';
import {type Day, monthOf} from '@ayar/core/text/calendar';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import UserRound from 'lucide-react-native/icons/user-round';
import {useState} from 'react';
import {View} from 'react-native';

import {useCall} from '@/api/call';
import {readAll, useApiPages} from '@/api/queries';
import {entryKey} from '@/components/ledger';
import {ChipButton, ChoiceSheet, EmptyState, List, Rows, Screen, Segmented} from '@/components/ui';
import {ExcelButton} from '@/features/exports/presentation/ExcelButton';
import {usePrices} from '@/features/prices/data/prices';
import {useCommonWords} from '@/i18n/common';

import {reportSheets} from '../domain/reportSheets';
import {useWords} from '../words';
import {ClientsExport} from './ClientsExport';
import {DayStepper, MonthStepper} from './PeriodStepper';
import {AssetCard, hasMoved, JournalCard, TypeCard} from './ReportCards';
import {ReportHero} from './ReportHero';

const SPANS = ['daily', 'monthly'] as const;
const VIEWS = ['byType', 'byAsset', 'receipts'] as const;

type Member = Report['staff'][number];

function cardsOf(view: (typeof VIEWS)[number], report: Report, entries: Entry[], oneStaffMember: boolean) {
  const {byType, byAsset} = report;
  if (view === 'receipts') return entries.map(entry => <JournalCard key={entryKey(entry)} entry={entry} />);
  if (view === 'byType') {
    const used = RECEIPT_TYPES.filter(
      type => byType[type].count > 0 || Object.values(byType[type].assets).some(hasMoved),
    );
    return used.map(type => <TypeCard key={type} type={type} report={report} />);
  }
  const used = ASSETS.filter(asset => hasMoved(byAsset[asset]) || (!oneStaffMember && !isZero(byAsset[asset].opening)));
  return used.map(asset => <AssetCard key={asset} asset={asset} report={report} oneStaffMember={oneStaffMember} />);
}

function StaffFilter({
  members,
  chosen,
  onChange,
}: {
  members: Member[];
  chosen: Member | undefined;
  onChange(member: Member | undefined): void;
}) {
  const words = useWords();
  const common = useCommonWords();
  const [open, setOpen] = useState(false);
  const memberOf = (uid: string | null) => members.find(member => member.uid === uid);
  return (
    <View className="flex-row justify-end">
      <ChipButton icon={UserRound} title={chosen?.name ?? words('allStaff')} onPress={() => setOpen(true)} />
      {open && (
        <ChoiceSheet
          title={common('staffMember')}
          options={[null, ...members.map(member => member.uid)]}
          value={chosen?.uid ?? null}
          rowOf={uid => ({title: memberOf(uid)?.name ?? words('allStaff')})}
          onPick={uid => onChange(memberOf(uid))}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}

export function ReportsScreen() {
  const words = useWords();
  const common = useCommonWords();
  const call = useCall();
  const today = usePrices().date;
  const [span, setSpan] = useState<(typeof SPANS)[number]>('daily');
  const [view, setView] = useState<(typeof VIEWS)[number]>('byType');
  const [day = today, setDay] = useState<Day>();
  const [month = monthOf(today), setMonth] = useState<string>();
  const [member, setMember] = useState<Member>();

  const route = span === 'daily' ? 'getDailyReport' : 'getMonthlyReport';
  const input = {query: {staffId: member?.uid, ...(span === 'daily' ? {date: day} : {month})}};
  const {query, items, head: report} = useApiPages(route, input);
  const oneStaffMember = member !== undefined;

  function openDay(chosen: Day) {
    setDay(chosen);
    setSpan('daily');
  }

  const header = (
    <>
      <Segmented
        label={words('span')}
        options={SPANS}
        value={span}
        nameOf={option => words(option)}
        onChange={setSpan}
      />
      {span === 'daily' ? (
        <DayStepper day={day} today={today} onChange={setDay} />
      ) : (
        <MonthStepper month={month} latest={monthOf(today)} onChange={setMonth} />
      )}
      {report && <ReportHero report={report} onOpenDay={openDay} />}
      <StaffFilter members={report?.staff ?? []} chosen={member} onChange={setMember} />
      <Segmented
        label={common('view')}
        options={VIEWS}
        value={view}
        nameOf={option => words(option)}
        onChange={setView}
      />
    </>
  );
  const excel = (
    <ExcelButton
      fileName={`report-${span === 'daily' ? day : month}`}
      compose={async (language, onProgress) =>
        reportSheets(await readAll(call, route, input, onProgress), language, {oneStaffMember})
      }
    />
  );

  return (
    <Screen list title={common('Reports')} actions={excel}>
      <List
        query={{...query, hasNextPage: query.hasNextPage && view === 'receipts'}}
        items={report ? cardsOf(view, report, items, oneStaffMember) : []}
        keyOf={card => String(card.key)}
        render={card => card}
        header={header}
        footer={
          <Rows>
            <ClientsExport />
          </Rows>
        }
        empty={<EmptyState icon={ChartColumn} title={words('none')} hint={words('noneHint')} />}
      />
    </Screen>
  );
}
