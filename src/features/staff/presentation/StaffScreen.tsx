import Plus from 'lucide-react-native/icons/plus';

import {Avatar, Badge, Button, Chevron, List, Row, Rows, Screen} from '@/components/ui';
import {useCommonWords} from '@/i18n/common';
import {useFigures} from '@/i18n/formats';
import type {ScreenProps} from '@/navigation/routes';
import {useAccount} from '@/store/session';

import {useTeam} from '../data/team';
import {useWords} from '../words';

export function StaffScreen({navigation}: ScreenProps<'Staff'>) {
  const words = useWords();
  const common = useCommonWords();
  const figures = useFigures();
  const {staff} = useAccount();
  const {query, items} = useTeam();
  return (
    <Screen
      list
      title={words('title')}
      actions={<Button pill icon={Plus} title={common('add')} onPress={() => navigation.navigate('NewStaff')} />}>
      <List
        query={query}
        items={items}
        keyOf={({uid}) => uid}
        render={({uid, name, role, email, active}) => (
          <Rows>
            <Row
              lead={<Avatar name={name} />}
              title={name}
              caption={`${common(role)}\n${figures.ltr(email)}`}
              trail={
                <>
                  {uid === staff.uid && <Badge label={words('you')} />}
                  {!active && <Badge tone="out" label={words('disabled')} />}
                  <Chevron />
                </>
              }
              onPress={() => navigation.navigate('StaffMember', {uid})}
            />
          </Rows>
        )}
      />
    </Screen>
  );
}
