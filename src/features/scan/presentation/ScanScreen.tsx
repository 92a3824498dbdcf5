import {readCode} from '@ayar/core/codes';
import {dotted} from '@ayar/core/text/figures';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {TextField} from '@/components/form';
import {TypeTile} from '@/components/ledger';
import {Avatar, Button, Chevron, Failure, Notice, Row, Rows, Screen, Sheet} from '@/components/ui';
import {usePickClient} from '@/features/receipts/presentation/usePickClient';
import {useCommonWords} from '@/i18n/common';
import {useFigures} from '@/i18n/formats';
import type {ScreenProps} from '@/navigation/routes';
import {useServices} from '@/services';

import {type Found, useLookUp} from '../data/lookUp';
import {useWords} from '../words';
import {Viewfinder} from './Viewfinder';

export function ScanScreen({navigation, route}: ScreenProps<'Scan'>) {
  const {pickAs} = route.params;
  const words = useWords();
  const common = useCommonWords();
  const figures = useFigures();
  const {haptics} = useServices();
  const pick = usePickClient(pickAs);
  const lookUp = useLookUp();
  const [typed, setTyped] = useState('');

  const search = useMutation({
    async mutationFn(text: string): Promise<Found> {
      const code = readCode(text);
      return code ? lookUp(code, {receipts: !pickAs}) : {};
    },
  });

  function open({client, receipt}: Found) {
    // Both, or neither, stays on this screen to be asked about.
    if (Boolean(client) === Boolean(receipt)) return;
    search.reset();
    haptics.tick();
    if (client) pick(client);
    if (receipt) navigation.replace('Receipt', {id: receipt.id});
  }
  const find = (text: string) => void (search.isPending || !text.trim() || search.mutate(text, {onSuccess: open}));

  const {client, receipt} = search.data ?? {};
  const footer = (
    <>
      <Failure error={search.error} />
      {search.data && !client && !receipt && (
        <Notice
          tone="out"
          message={words(pickAs && readCode(search.variables)?.kind === 'token' ? 'notACard' : 'unknown')}
        />
      )}
      <TextField
        latin
        label={words('typeCode')}
        hint={pickAs ? undefined : words('typeHint')}
        autoCapitalize="characters"
        returnKeyType="go"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => find(typed)}
      />
      <Button title={words('open')} busy={search.isPending} onPress={() => find(typed)} />
    </>
  );

  return (
    <Screen title={words('title')} subtitle={words(pickAs ? 'aimAtCard' : 'aim')} footer={footer}>
      <Viewfinder onCode={find} />
      {client && receipt && (
        <Sheet title={words('which')} onClose={search.reset}>
          <Rows>
            <Row
              lead={<TypeTile type={receipt.type} />}
              title={common('receiptNumbered', {number: receipt.number})}
              caption={dotted(common(receipt.type), figures.name(receipt.client.name))}
              trail={<Chevron />}
              onPress={() => open({receipt})}
            />
            <Row
              lead={<Avatar name={client.name} />}
              title={client.name}
              caption={`${common('client')} ${client.code}`}
              trail={<Chevron />}
              onPress={() => open({client})}
            />
          </Rows>
        </Sheet>
      )}
    </Screen>
  );
}
