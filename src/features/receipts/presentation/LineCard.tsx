import {type Balances, gramsToMithqal, isMetal} from '@ayar/core/ledger/assets';
import {type Decimal, isNegative, isZero} from '@ayar/core/ledger/decimal';
import {lineAmount} from '@ayar/core/ledger/lines';
import {valueOf} from '@ayar/core/ledger/valuation';
import {groupDigits} from '@ayar/core/text/figures';
import {afterEditing} from '@ayar/core/text/parseNumber';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import {View} from 'react-native';

import {useExplain} from '@/api/call';
import {ChipButton, IconButton, Text} from '@/components/ui';
import {TYPING_PAUSE_MS, useAfterPause} from '@/hooks/useAfterPause';
import {useCommonWords} from '@/i18n/common';
import {useFigures} from '@/i18n/formats';

import {
  type DraftLine,
  type LineContext,
  type LineEnd,
  readLine,
  swapped,
  withAll,
  withAsset,
} from '../domain/draftLine';
import {useWords} from '../words';
import {LineSide} from './LineSide';

interface LineCardProps {
  draft: DraftLine;
  context: LineContext;
  /** What the client holds before this line. */
  balances?: Balances;
  autoFocus?: boolean;
  onChange(line: DraftLine): void;
}

const inMithqal = ({asset, unit}: LineEnd) => isMetal(asset) && unit === 'mithqal';

function Holds({draft, context: {type, mithqalGrams}, held, onChange}: LineCardProps & {held: Decimal}) {
  const words = useWords();
  const common = useCommonWords();
  const figures = useFigures();
  const amount = inMithqal(draft.from) ? figures.mithqal(held, mithqalGrams) : figures.amount(draft.from.asset, held);
  return (
    <View className="shrink flex-row items-center gap-2">
      <Text variant="caption" align="end" className="shrink">
        {words('holds', {amount})}
      </Text>
      {type !== 'bring' && !isZero(held) && !isNegative(held) && (
        <ChipButton title={common('all')} onPress={() => onChange(withAll(draft, held, mithqalGrams))} />
      )}
    </View>
  );
}

/** One line of a receipt. A convert has two sides: the one that is typed in leads, and the other follows. */
export function LineCard(props: LineCardProps) {
  const {draft, context, balances, autoFocus, onChange} = props;
  const {from, to} = draft;
  const {prices, mithqalGrams} = context;
  const words = useWords();
  const common = useCommonWords();
  const figures = useFigures();
  const explain = useExplain();
  const {value: line, refusal} = readLine(draft, context);
  const fault = refusal && draft.text.trim() && refusal.code !== 'prices_not_set' ? explain(refusal) : undefined;
  const error = useAfterPause(fault, TYPING_PAUSE_MS);

  function sideOf(side: 'from' | 'to', quantity: Decimal | undefined) {
    const typed = draft.typedOn === side;
    const end = draft[side];
    // A comma in a weight could be read two ways, so only cash is grouped.
    const text = typed ? draft.text : isMetal(end.asset) ? (quantity ?? '') : groupDigits(quantity ?? '');
    return {
      end,
      text,
      suggested: !typed,
      balances,
      error: typed ? error : undefined,
      onAsset: (asset: LineEnd['asset']) => onChange(withAsset(draft, side, asset)),
      onUnit: (unit: LineEnd['unit']) => onChange({...draft, [side]: {...end, unit}}),
      onType: (edited: string) =>
        onChange({...draft, typedOn: side, text: typed ? edited : afterEditing(text, edited)}),
    };
  }
  const alsoInMithqal = (end: LineEnd, grams: Decimal) =>
    isMetal(end.asset) && !inMithqal(end) && figures.mithqal(grams, mithqalGrams);

  const source = (
    <LineSide
      {...sideOf('from', line && (inMithqal(from) ? line.qtyShown : lineAmount(line)))}
      title={common(context.type === 'convert' ? 'from' : 'quantity')}
      label={common('quantity')}
      aside={balances && <Holds {...props} held={balances[from.asset]} />}
      echoes={line ? [figures.amount(from.asset, lineAmount(line)), alsoInMithqal(from, lineAmount(line))] : []}
      autoFocus={autoFocus}
    />
  );
  if (context.type !== 'convert') return source;

  const result = line?.toQty;
  const echoes =
    result && prices
      ? [
          draft.typedOn === 'to'
            ? words('gives', {amount: figures.amount(to.asset, result)})
            : inMithqal(to) && figures.amount(to.asset, result),
          alsoInMithqal(draft.typedOn === 'to' ? {...to, unit: 'g'} : to, result),
          to.asset === 'USD'
            ? figures.amount('IQD', valueOf('USD', result, prices).iqd)
            : figures.amount('USD', valueOf(to.asset, result, prices).usd),
        ]
      : [];
  return (
    <View>
      {source}
      <IconButton
        icon={ArrowDownUp}
        colour="primary"
        label={words('swap')}
        className="z-10 -my-[16px] self-center"
        onPress={() => onChange(swapped(draft))}
      />
      <LineSide
        {...sideOf('to', result && inMithqal(to) ? gramsToMithqal(result, mithqalGrams) : result)}
        title={common('to')}
        label={common('result')}
        echoes={echoes}
      />
    </View>
  );
}
