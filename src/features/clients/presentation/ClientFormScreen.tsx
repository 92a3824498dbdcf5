import {newClient} from '@ayar/core/api/requests';
import {dotted} from '@ayar/core/text/figures';
import {StackActions, useNavigation} from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useMemo} from 'react';

import {useApiMutation} from '@/api/queries';
import {FormText, PHONE_FIELD, useLeaveGuard, useSchemaForm} from '@/components/form';
import {Card, Notice, Screen, WriteButton} from '@/components/ui';
import {usePickClient} from '@/features/receipts/presentation/usePickClient';
import {useCommonWords} from '@/i18n/common';
import {useFigures} from '@/i18n/formats';
import type {ScreenProps} from '@/navigation/routes';

import {useClient, useListings} from '../data/clients';
import {lookalikes} from '../domain/search';
import {useWords} from '../words';
import {codeAndPhone} from './ClientRow';

const LOOKALIKES_SHOWN = 3;

function Lookalikes({id, name, phone}: {id?: string; name: string; phone: string}) {
  const words = useWords();
  const common = useCommonWords();
  const figures = useFigures();
  const navigation = useNavigation();
  const {listings} = useListings();
  const others = useMemo(
    () => lookalikes(listings, {id, name, phone}).slice(0, LOOKALIKES_SHOWN),
    [listings, id, name, phone],
  );
  return others.map(({client, same}) => (
    <Notice
      key={client.id}
      icon={TriangleAlert}
      message={words(same, {
        client: dotted(figures.name(client.name), codeAndPhone(client, figures), client.archived && common('archived')),
      })}
      onPress={() => navigation.dispatch(StackActions.push('Client', {id: client.id}))}
    />
  ));
}

export function ClientFormScreen({route}: ScreenProps<'ClientForm'>) {
  const {id, name = '', pickAs} = route.params;
  const words = useWords();
  const common = useCommonWords();
  const pick = usePickClient(pickAs);
  const {client} = useClient(id);
  const {control, handleSubmit, watch, formState} = useSchemaForm(newClient, {
    name: client?.name ?? name,
    phone: client?.phone ?? '',
    note: client?.note ?? '',
  });
  const guard = useLeaveGuard(formState.isDirty);

  const add = useApiMutation('addClient', added => guard.finish(words('added', {code: added.code}), () => pick(added)));
  const update = useApiMutation('updateClient', () => guard.finish(common('saved')));
  const save = handleSubmit(body => (id ? update.run({params: {id}, body}) : add.run({body})));

  return (
    <Screen
      title={words(id ? 'editClient' : 'addClient')}
      subtitle={client ? `${common('code')} ${client.code}` : words('codeLater')}
      footer={<WriteButton title={common('save')} write={id ? update : add} onPress={() => void save()} />}>
      <Card>
        <FormText
          control={control}
          name="name"
          label={common('name')}
          autoFocus={!id && !name}
          autoCapitalize="words"
        />
        <FormText {...PHONE_FIELD} control={control} name="phone" label={common('phone')} />
        <Lookalikes id={id} name={watch('name')} phone={watch('phone') ?? ''} />
        <FormText optional multiline control={control} name="note" label={common('note')} />
      </Card>
      {guard.sheet}
    </Screen>
  );
}
