import type {Receipt} from '@ayar/core/api/records';
import {spacedToken} from '@ayar/core/codes';
import {type Asset, isMetal} from '@ayar/core/ledger/assets';
import {negate} from '@ayar/core/ledger/decimal';
import {type Line, lineAmount} from '@ayar/core/ledger/lines';
import {valueOf} from '@ayar/core/ledger/valuation';
import {dotted} from '@ayar/core/text/figures';
import {StackActions, useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {AmountRow, TypeTile} from '@/components/ledger';
import {Avatar, Chevron, QrCode, Row, Rows, Text} from '@/components/ui';
import {useWords as usePaperWords} from '@/features/paper/words';
import {useCommonWords} from '@/i18n/common';
import {useFigures} from '@/i18n/formats';

import {useWords} from '../words';

function LineRows({line, receipt: {type, prices, mithqalGrams}}: {line: Line; receipt: Receipt}) {
  const figures = useFigures();
  const amount = lineAmount(line);
  const priced = (asset: Asset, value: string) =>
    prices && {
      caption: isMetal(asset) ? figures.typedPrice(asset, prices) : figures.rate(prices.usdToIqd),
      valueCaption: asset === 'IQD' ? figures.amount('USD', valueOf(asset, value, prices).usd) : undefined,
    };
  const passing =
    type === 'transfer' && ({value: figures.amount(line.asset, amount), valueColour: 'transfer'} as const);
  return (
    <>
      <AmountRow
        asset={line.asset}
        amount={type === 'bring' ? amount : negate(amount)}
        mithqalGrams={mithqalGrams}
        {...priced(line.asset, amount)}
        {...passing}
      />
      {line.toAsset && line.toQty ? (
        <AmountRow
          asset={line.toAsset}
          amount={line.toQty}
          mithqalGrams={mithqalGrams}
          {...priced(line.toAsset, line.toQty)}
        />
      ) : null}
    </>
  );
}

export function ReceiptCard({receipt}: {receipt: Receipt}) {
  const words = useWords();
  const paperWords = usePaperWords();
  const common = useCommonWords();
  const figures = useFigures();
  const navigation = useNavigation();
  const {type, client, clientId, toClient, toClientId} = receipt;
  const leadsTo = (id: string | null) => ({
    trail: <Chevron />,
    onPress: () => navigation.dispatch(StackActions.push('Client', {id})),
  });

  return (
    <Rows>
      <Row
        lead={<TypeTile type={type} />}
        title={common(type)}
        {...(!toClient && {caption: dotted(figures.name(client.name), client.code), ...leadsTo(clientId)})}
      />
      {toClient && (
        <Row
          lead={<Avatar name={client.name} />}
          title={client.name}
          caption={dotted(common('from'), client.code)}
          {...leadsTo(clientId)}
        />
      )}
      {toClient && (
        <Row
          lead={<Avatar name={toClient.name} />}
          title={toClient.name}
          caption={dotted(common('to'), toClient.code)}
          {...leadsTo(toClientId)}
        />
      )}
      {receipt.lines.map((line, index) => (
        <LineRows key={index} line={line} receipt={receipt} />
      ))}
      {receipt.note ? <Row title={common('note')} caption={figures.name(receipt.note)} /> : null}
      <View className="pb-4 pt-2">
        <QrCode value={receipt.verifyUrl} label={words('qr')} />
        <Text selectable variant="strong" align="center" className="tracking-[1px]">
          {figures.ltr(spacedToken(receipt.verifyToken))}
        </Text>
        <Text variant="caption" align="center">
          {paperWords('scanToCheck')}
        </Text>
      </View>
    </Rows>
  );
}
