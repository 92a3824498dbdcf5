import type {PriceSet, Receipt} from '@ayar/core/api/records';
import {isNegative, isZero} from '@ayar/core/ledger/decimal';
import {changesOf, correctionEffects, type Effect} from '@ayar/core/ledger/effects';
import type {Line} from '@ayar/core/ledger/lines';
import {totalOf} from '@ayar/core/ledger/totals';
import {valuationOf} from '@ayar/core/ledger/valuation';
import {dotted} from '@ayar/core/text/figures';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {View} from 'react-native';

import {Icon, Spread, Text} from '@/components/ui';
import {useParties} from '@/features/clients/data/clients';
import {usePrices} from '@/features/prices/data/prices';
import {usePricedCaption} from '@/features/prices/presentation/ValueFigure';
import {useDates, useFigures} from '@/i18n/formats';

import {useWords} from '../words';

function Worth({effects, prices}: {effects: Effect[]; prices: PriceSet}) {
  const figures = useFigures();
  const {usd, iqd} = valuationOf(totalOf(effects, 'net'), prices).total;
  return (
    <Spread>
      <Text variant="caption" className="shrink">
        {usePricedCaption(useWords()('worthToClient'), prices)}
      </Text>
      <Text variant="label" align="end" className="grow">
        {dotted(figures.signed('USD', usd), figures.signed('IQD', iqd))}
      </Text>
    </Spread>
  );
}

/** Each balance as it would become. For a convert, also what the change is worth at its own price and at today's. */
export function IfApproved({receipt, lines}: {receipt: Receipt; lines: Line[]}) {
  const words = useWords();
  const figures = useFigures();
  const dates = useDates();
  const {latest} = usePrices();
  const {parties, complete} = useParties(receipt);
  const effects = correctionEffects(receipt, lines).filter(effect => !isZero(effect.net));
  const nameOf = (clientId: string) =>
    receipt.toClient && figures.name((clientId === receipt.clientId ? receipt.client : receipt.toClient).name);

  return (
    <View className="gap-1.5">
      {changesOf(complete ? effects : [], parties).map(({clientId, asset, before, after}) => (
        <Spread key={clientId + asset}>
          <Text variant="caption" className="shrink">
            {dotted(nameOf(clientId), words('ifApproved', {asset: figures.assetShort(asset)}))}
          </Text>
          <View className="shrink grow flex-row flex-wrap items-center justify-end gap-x-1.5">
            <Text variant="caption">{figures.amount(asset, before)}</Text>
            <Icon directional glyph={ArrowRight} colour="muted" size={14} />
            <Text variant="label" colour={isNegative(after) ? 'out' : 'ink'}>
              {figures.amount(asset, after)}
            </Text>
          </View>
        </Spread>
      ))}
      {receipt.prices && <Text variant="label">{words('pricedOn', {time: dates.dateTime(receipt.prices.at)})}</Text>}
      {receipt.prices && <Worth effects={effects} prices={receipt.prices} />}
      {receipt.prices && latest && latest.id !== receipt.prices.id && <Worth effects={effects} prices={latest} />}
    </View>
  );
}
