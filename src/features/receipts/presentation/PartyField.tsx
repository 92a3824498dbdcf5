import {dotted} from '@ayar/core/text/figures';
import {useNavigation} from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import UserSearch from 'lucide-react-native/icons/user-search';

import {Avatar, Card, IconButton, IconTile, Row} from '@/components/ui';
import {useClient} from '@/features/clients/data/clients';
import {codeAndPhone} from '@/features/clients/presentation/ClientRow';
import {useCommonWords} from '@/i18n/common';
import {useFigures} from '@/i18n/formats';
import type {Side} from '@/navigation/routes';

import {useWords} from '../words';

export function PartyField({side, clientId, role}: {side: Side; clientId: string | undefined; role?: string}) {
  const words = useWords();
  const common = useCommonWords();
  const figures = useFigures();
  const navigation = useNavigation();
  const {client} = useClient(clientId);
  return (
    <Card className="flex-row items-center gap-0 py-0 pe-1.5">
      <Row
        lead={
          client ? <Avatar name={client.name} /> : <IconTile glyph={UserSearch} className="h-11 w-11 rounded-full" />
        }
        title={client?.name ?? words(side === 'clientId' ? 'chooseClient' : 'chooseRecipient')}
        titleColour={client ? 'ink' : 'primary'}
        caption={dotted(role, client && codeAndPhone(client, figures))}
        className="flex-1"
        onPress={() => navigation.navigate('PickClient', {side})}
      />
      <IconButton
        bare
        icon={ScanLine}
        label={dotted(common('scanCard'), role)}
        onPress={() => navigation.navigate('Scan', {pickAs: side})}
      />
    </Card>
  );
}
