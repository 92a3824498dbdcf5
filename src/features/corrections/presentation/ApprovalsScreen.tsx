import Inbox from 'lucide-react-native/icons/inbox';
import {useState} from 'react';
import {View} from 'react-native';

import {useApiPages} from '@/api/queries';
import {EmptyState, List, Screen, Segmented} from '@/components/ui';
import {DOUBLE_TAP_MS, useAfterPause} from '@/hooks/useAfterPause';
import {useCommonWords} from '@/i18n/common';
import {useCan} from '@/store/session';

import {useDisputes} from '../data/disputes';
import {useWords} from '../words';
import {CorrectionCard} from './CorrectionCard';

const STATUSES = ['pending', 'decided'] as const;

export function ApprovalsScreen() {
  const words = useWords();
  const common = useCommonWords();
  const approver = useCan('decideCorrections');
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('pending');
  const {query, items} = useApiPages('listCorrections', {query: {status}});
  // When a request is decided, the next one's Approve moves up into the same place.
  const steady = useAfterPause(items.map(({id}) => id).join(), DOUBLE_TAP_MS);
  const count = useDisputes().items.length;

  return (
    <Screen
      list
      title={words(approver ? 'approvals' : 'myRequests')}
      subtitle={approver && count > 0 ? words('waitingCount', {count}) : undefined}>
      <List
        query={query}
        items={items}
        keyOf={request => request.id}
        render={request => (
          <View className={steady ? 'pointer-events-auto' : 'pointer-events-none'}>
            <CorrectionCard request={request} />
          </View>
        )}
        header={
          <Segmented
            label={common('status')}
            options={STATUSES}
            value={status}
            nameOf={option => words(option)}
            onChange={setStatus}
          />
        }
        empty={
          <EmptyState
            icon={Inbox}
            title={words(status === 'pending' ? 'nonePending' : 'noneDecided')}
            hint={words('noneHint')}
          />
        }
      />
    </Screen>
  );
}
