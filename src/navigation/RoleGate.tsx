import {type Permission, rolesThatMay} from '@ayar/core/roles';
import Lock from 'lucide-react-native/icons/lock';
import type {PropsWithChildren} from 'react';

import {EmptyState, Screen} from '@/components/ui';
import {useCommonWords} from '@/i18n/common';
import {useAccount, useCan} from '@/store/session';

export function RoleGate({title, needs, children}: PropsWithChildren<{title: string; needs: Permission}>) {
  const common = useCommonWords();
  const {role} = useAccount().staff;
  if (useCan(needs)) return children;
  const roles = rolesThatMay(needs)
    .map(allowed => common(allowed))
    .join(common('listSeparator'));
  return (
    <Screen title={title}>
      <EmptyState
        icon={Lock}
        title={common('notForRole')}
        hint={common('notForRoleHint', {role: common(role), roles})}
      />
    </Screen>
  );
}
