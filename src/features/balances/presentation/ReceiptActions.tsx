import type {Client} from '@ayar/core/api/records';
import type {Asset} from '@ayar/core/ledger/assets';
import type {ReceiptType} from '@ayar/core/ledger/lines';
import Archive from 'lucide-react-native/icons/archive';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';

import {TYPE_LOOKS} from '@/components/ledger';
import {Icon, Notice, Text, Touch} from '@/components/ui';
import {useStartReceipt} from '@/features/receipts/presentation/useStartReceipt';
import {useCommonWords} from '@/i18n/common';
import {useOnline} from '@/store/connection';
import {useCan} from '@/store/session';
import {TONES} from '@/theme/colours';

import {useWords} from '../words';

/** Opens a receipt with the client, and perhaps the asset, filled in. */
export function ReceiptActions({client, types, asset}: {client: Client; types: readonly ReceiptType[]; asset?: Asset}) {
  const words = useWords();
  const common = useCommonWords();
  const online = useOnline();
  const canIssue = useCan('issueReceipts');
  const {start, sheet} = useStartReceipt();
  if (client.archived) return <Notice icon={Archive} message={words('archivedNotice')} />;
  if (!canIssue) return null;

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-2">
        {types.map(type => {
          const {glyph, tone} = TYPE_LOOKS[type];
          return (
            <Touch
              key={type}
              disabled={!online}
              onPress={() => start(type, client, asset)}
              className={twMerge(
                'flex-1 items-center rounded-2xl pb-1.5 pt-2.5',
                TONES[tone],
                !online && 'opacity-40',
              )}>
              <Icon glyph={glyph} colour={tone} />
              <Text variant="label" colour={tone} align="center" maxFontSizeMultiplier={1.2}>
                {common(type)}
              </Text>
            </Touch>
          );
        })}
      </View>
      {!online && (
        <Text variant="caption" align="center">
          {common('needsConnection')}
        </Text>
      )}
      {sheet}
    </View>
  );
}
