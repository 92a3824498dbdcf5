import type {Entry, InOut, Report} from '@ayar/core/api/records';
import {type Asset, ASSETS} from '@ayar/core/ledger/assets';
import {isZero, negate} from '@ayar/core/ledger/decimal';
import {effectsOf, reversalOf} from '@ayar/core/ledger/effects';
import type {ReceiptType} from '@ayar/core/ledger/lines';
import {dotted} from '@ayar/core/text/figures';
import {View} from 'react-native';

import {AmountColumn, AmountRow, ChangeRow, Coin, EntryCard, TypeTile} from '@/components/ledger';
import {Row, Rows} from '@/components/ui';
import {useCommonWords} from '@/i18n/common';
import {useFigures} from '@/i18n/formats';

import {useWords} from '../words';

export const hasMoved = (sides: InOut): boolean => !isZero(sides.in) || !isZero(sides.out);

export function TypeCard({type, report}: {type: ReceiptType; report: Report}) {
  const words = useWords();
  const common = useCommonWords();
  const figures = useFigures();
  const {count, assets} = report.byType[type];
  const rowsOf = (asset: Asset) => {
    const {in: cameIn, out} = assets[asset];
    if (type === 'transfer')
      return isZero(out) ? (
        []
      ) : (
        <AmountRow key={asset} asset={asset} amount={out} value={figures.amount(asset, out)} valueColour="transfer" />
      );
    return [cameIn, negate(out)].map(
      (amount, side) => !isZero(amount) && <AmountRow key={asset + side} asset={asset} amount={amount} />,
    );
  };
  return (
    <Rows role="group" aria-label={common(type)}>
      <Row
        lead={<TypeTile type={type} />}
        title={common(type)}
        caption={words('count', {count, shown: figures.count(count)})}
      />
      {ASSETS.flatMap(rowsOf)}
    </Rows>
  );
}

/** Opening and closing are the whole shop's, so they are left out beside one staff member's figures. */
export function AssetCard({asset, report, oneStaffMember}: {asset: Asset; report: Report; oneStaffMember: boolean}) {
  const common = useCommonWords();
  const figures = useFigures();
  const totals = report.byAsset[asset];
  return (
    <Rows>
      {oneStaffMember ? (
        <Row lead={<Coin asset={asset} />} title={figures.asset(asset)} />
      ) : (
        <ChangeRow period asset={asset} before={totals.opening} after={totals.closing} />
      )}
      <View className="flex-row py-2">
        <AmountColumn label={common('in')} asset={asset} amount={totals.in} />
        <AmountColumn label={common('out')} asset={asset} amount={totals.out} align="end" />
      </View>
    </Rows>
  );
}

export function JournalCard({entry}: {entry: Entry}) {
  const common = useCommonWords();
  const figures = useFigures();
  const {client, toClient, toClientId} = entry.receipt;
  const effects = (entry.kind === 'reversal' ? reversalOf : effectsOf)(entry.receipt).filter(
    effect => !toClientId || effect.clientId === toClientId,
  );
  const party = toClient
    ? dotted(`${common('from')} ${figures.name(client.name)}`, `${common('to')} ${figures.name(toClient.name)}`)
    : dotted(figures.name(client.name), client.code);
  return (
    <EntryCard
      entry={entry}
      party={party}
      amounts={effects.map(({asset, net}) => ({asset, amount: net, passing: toClient !== null}))}
    />
  );
}
