import type {Client} from '@ayar/core/api/records';
import {assetsHeld} from '@ayar/core/ledger/assets';
import {dotted} from '@ayar/core/text/figures';
import {useNavigation} from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';

import {useApiMutation} from '@/api/queries';
import {Coin} from '@/components/ledger';
import {IconButton, LinkRow, Row, Rows, Section, Sheet, Text, useCheer, WriteButton} from '@/components/ui';
import {useCommonWords} from '@/i18n/common';
import {useFigures} from '@/i18n/formats';

import {useWords} from '../words';

const ICONS = {archive: Archive, restore: ArchiveRestore, delete: Trash};

function MenuSheet({client, onClose}: {client: Client; onClose(): void}) {
  const words = useWords();
  const common = useCommonWords();
  const figures = useFigures();
  const navigation = useNavigation();
  const cheer = useCheer();
  const [chosen, setChosen] = useState<keyof typeof ICONS>();
  const params = {id: client.id};
  const held = assetsHeld(client.balances);

  const update = useApiMutation('updateClient', () => {
    cheer(common('saved'));
    onClose();
  });
  const remove = useApiMutation('deleteClient', () => {
    cheer(words('deleted'));
    onClose();
    navigation.goBack();
  });

  function edit() {
    onClose();
    navigation.navigate('ClientForm', params);
  }

  if (!chosen) {
    const offered = client.archived ? 'restore' : client.lastReceiptAt ? 'archive' : 'delete';
    return (
      <Sheet title={client.name} onClose={onClose}>
        <Rows>
          <LinkRow icon={Pencil} title={words('editClient')} onPress={edit} />
          <LinkRow
            icon={ICONS[offered]}
            title={words(offered)}
            titleColour={offered === 'delete' ? 'out' : undefined}
            onPress={() => setChosen(offered)}
          />
        </Rows>
      </Sheet>
    );
  }

  const confirm =
    chosen === 'delete' ? (
      <WriteButton variant="danger" title={words(chosen)} write={remove} onPress={() => remove.run({params})} />
    ) : (
      <WriteButton
        title={words(chosen)}
        write={update}
        onPress={() => update.run({params, body: {archived: chosen === 'archive'}})}
      />
    );
  return (
    <Sheet title={dotted(words(chosen), figures.name(client.name))} onClose={onClose} footer={confirm}>
      <Text>{words(`${chosen}Hint`)}</Text>
      {chosen === 'archive' && held.length > 0 && (
        <Section title={words('stillHolds')}>
          <Rows>
            {held.map(asset => (
              <Row
                key={asset}
                lead={<Coin asset={asset} />}
                title={figures.asset(asset)}
                value={figures.amount(asset, client.balances[asset])}
              />
            ))}
          </Rows>
        </Section>
      )}
    </Sheet>
  );
}

export function ClientMenu({client}: {client: Client}) {
  const words = useWords();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={EllipsisVertical} label={words('menu')} onPress={() => setOpen(true)} />
      {open && <MenuSheet client={client} onClose={() => setOpen(false)} />}
    </>
  );
}
