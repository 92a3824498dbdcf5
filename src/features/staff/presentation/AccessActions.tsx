import type {Staff} from '@ayar/core/api/records';
import {newStaff} from '@ayar/core/api/requests';
import {dotted} from '@ayar/core/text/figures';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import {useState} from 'react';

import {useApiMutation} from '@/api/queries';
import {FormText, NEW_PASSWORD_FIELD, useSchemaForm} from '@/components/form';
import {ConfirmSheet, LinkRow, Rows, Section, useCheer} from '@/components/ui';
import {useCommonWords} from '@/i18n/common';
import {useFigures} from '@/i18n/formats';
import {useAccount} from '@/store/session';

import {useWords} from '../words';

const ICONS = {resetPassword: KeyRound, signOutEverywhere: LogOut, disable: UserX, enable: UserCheck};
type Action = keyof typeof ICONS;

const newPassword = newStaff.pick({password: true});

function ActionSheet({action, member, onClose}: {action: Action; member: Staff; onClose(): void}) {
  const words = useWords();
  const common = useCommonWords();
  const figures = useFigures();
  const cheer = useCheer();
  const {control, handleSubmit} = useSchemaForm(newPassword, {password: ''});
  function done() {
    cheer(common('saved'));
    onClose();
  }
  const update = useApiMutation('updateStaff', done);
  const signOut = useApiMutation('signOutStaff', done);

  const params = {uid: member.uid};
  const confirm = {
    resetPassword: () => void handleSubmit(body => update.run({params, body}))(),
    signOutEverywhere: () => signOut.run({params}),
    disable: () => update.run({params, body: {active: false}}),
    enable: () => update.run({params, body: {active: true}}),
  };
  return (
    <ConfirmSheet
      title={dotted(words(action), figures.name(member.name))}
      message={words(`${action}Hint`)}
      confirm={words(action)}
      danger={action === 'disable'}
      write={action === 'signOutEverywhere' ? signOut : update}
      onConfirm={confirm[action]}
      onClose={onClose}>
      {action === 'resetPassword' && (
        <FormText
          {...NEW_PASSWORD_FIELD}
          autoFocus
          control={control}
          name="password"
          label={words('newPassword')}
          hint={words('passwordHint')}
        />
      )}
    </ConfirmSheet>
  );
}

export function AccessActions({member}: {member: Staff}) {
  const words = useWords();
  const [action, setAction] = useState<Action>();
  const oneself = useAccount().staff.uid === member.uid;
  const actions: Action[] = oneself
    ? ['signOutEverywhere']
    : member.active
      ? ['resetPassword', 'signOutEverywhere', 'disable']
      : ['enable'];
  return (
    <Section title={words('access')}>
      <Rows>
        {actions.map(name => (
          <LinkRow
            key={name}
            icon={ICONS[name]}
            title={words(name)}
            titleColour={name === 'disable' ? 'out' : undefined}
            onPress={() => setAction(name)}
          />
        ))}
      </Rows>
      {action && <ActionSheet action={action} member={member} onClose={() => setAction(undefined)} />}
    </Section>
  );
}
