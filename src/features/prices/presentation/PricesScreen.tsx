import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Coins from 'lucide-react-native/icons/coins';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import {useLeaveGuard} from '@/components/form';
import {
  Awaiting,
  Button,
  EmptyState,
  Failure,
  LinkRow,
  Notice,
  Rows,
  Screen,
  useCheer,
  WriteButton,
} from '@/components/ui';
import {useDates, useFigures} from '@/i18n/formats';
import type {ScreenProps} from '@/navigation/routes';
import {useOnline} from '@/store/connection';
import {useCan} from '@/store/session';

import {usePrices} from '../data/prices';
import {useWords} from '../words';
import {DoubtsSheet} from './DoubtsSheet';
import {PriceFields} from './PriceFields';
import {PriceHero} from './PriceHero';
import {PriceTable} from './PriceTable';
import {usePriceEditor} from './usePriceEditor';

export function PricesScreen({navigation, route}: ScreenProps<'Prices'>) {
  const words = useWords();
  const figures = useFigures();
  const dates = useDates();
  const cheer = useCheer();
  const online = useOnline();
  const {query, today, latest, missingToday} = usePrices();
  const editing = useCan('setPrices') && query.data !== undefined;

  const editor = usePriceEditor((): void =>
    (route.params.returnWhenSaved ? guard.finish : cheer)(words('pricesSaved')),
  );
  const {typed, rate, spot} = editor.edits;
  const guard = useLeaveGuard(typed.length > 0 || rate !== undefined || spot !== undefined);

  const setAt =
    latest &&
    words('setAt', {time: (today ? dates.time : dates.dateTime)(latest.at), name: figures.name(latest.setByName)});
  return (
    <Screen
      title={words('title')}
      subtitle={missingToday ? words('notSetToday') : (setAt ?? undefined)}
      actions={
        editing && (
          <Button
            pill
            variant="secondary"
            icon={RefreshCw}
            title={words('fetch')}
            busy={editor.spot.isPending}
            disabled={!online}
            onPress={editor.fetchSpot}
          />
        )
      }
      footer={editing && <WriteButton title={words('savePrices')} write={editor.write} onPress={editor.save} />}>
      {query.data === undefined && <Awaiting query={query} />}
      <Failure error={editor.spot.error} />
      {spot && (
        <Notice
          tone="in"
          message={words('fetched', {
            time: dates.time(spot.at),
            gold: figures.amount('USD', spot.goldUsdPerOunce),
            silver: figures.amount('USD', spot.silverUsdPerOunce),
          })}
        />
      )}
      {latest && <PriceHero latest={latest} isToday={today !== null} />}
      {editing && missingToday && !spot && <Notice message={words('typeOne')} />}
      {editing && (
        <PriceFields form={editor.form} edits={editor.edits} onEdit={editor.setEdits} insist={editor.insist} />
      )}
      {!editing &&
        (latest ? (
          <PriceTable prices={latest} />
        ) : (
          query.data && <EmptyState icon={Coins} title={words('none')} hint={words('whoSets')} />
        ))}
      {latest && (
        <Rows>
          <LinkRow icon={CalendarClock} title={words('history')} onPress={() => navigation.navigate('PriceHistory')} />
        </Rows>
      )}
      {editor.doubts.length > 0 && (
        <DoubtsSheet
          doubts={editor.doubts}
          quote={editor.form.quote}
          write={editor.write}
          onConfirm={editor.saveAnyway}
          onClose={editor.dismissDoubts}
        />
      )}
      {guard.sheet}
    </Screen>
  );
}
