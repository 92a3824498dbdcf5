import {cardCode} from '@ayar/core/codes';
import {View} from 'react-native';

import {AwaitingScreen, Hero, QrCode, Screen, Text} from '@/components/ui';
import {useClient} from '@/features/clients/data/clients';
import {useCommonWords} from '@/i18n/common';
import type {ScreenProps} from '@/navigation/routes';
import {useAccount} from '@/store/session';

import {cardPaper} from '../domain/cardPaper';
import {useWords} from '../words';
import {PaperPanel} from './PaperButtons';

export function ClientCardScreen({route}: ScreenProps<'ClientCard'>) {
  const words = useWords();
  const common = useCommonWords();
  const {shop} = useAccount();
  const {client, query} = useClient(route.params.id);
  if (!client) return <AwaitingScreen title={common('card')} query={query} />;
  return (
    <Screen title={common('card')}>
      <Hero className="gap-4 py-6">
        <View>
          <Text colour="mist" align="center">
            {shop.name}
          </Text>
          <Text variant="title" colour="white" align="center">
            {client.name}
          </Text>
        </View>
        <QrCode value={cardCode(client.id)} label={words('cardQr')} size={176} />
        <View>
          <Text variant="figure" colour="gold" align="center">
            {client.code}
          </Text>
          <Text variant="caption" colour="mist" align="center">
            {words('showAtCounter')}
          </Text>
        </View>
      </Hero>
      <PaperPanel
        fileName={`card-${client.code}`}
        compose={(paper, language) => cardPaper(shop, client, paper, language)}
      />
    </Screen>
  );
}
