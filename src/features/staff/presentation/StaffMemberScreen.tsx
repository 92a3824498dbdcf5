import type {Staff} from '@ayar/core/api/records';
import {newStaff} from '@ayar/core/api/requests';

import {useApiMutation} from '@/api/queries';
import {FormText, useLeaveGuard, useSchemaForm} from '@/components/form';
import {AwaitingScreen, Badge, Screen, WriteButton} from '@/components/ui';
import {useCommonWords} from '@/i18n/common';
import {useFigures} from '@/i18n/formats';
import type {ScreenProps} from '@/navigation/routes';

import {useTeam} from '../data/team';
import {useWords} from '../words';
import {AccessActions} from './AccessActions';
import {RoleChoice} from './RoleChoice';

const details = newStaff.pick({name: true, role: true});

function MemberForm({member}: {member: Staff}) {
  const words = useWords();
  const common = useCommonWords();
  const figures = useFigures();
  const {control, handleSubmit, watch, setValue, formState} = useSchemaForm(details, {
    name: member.name,
    role: member.role,
  });
  const guard = useLeaveGuard(formState.isDirty);
  const write = useApiMutation('updateStaff', () => guard.finish(common('saved')));
  const save = handleSubmit(body => write.run({params: {uid: member.uid}, body}));

  return (
    <Screen
      title={member.name}
      subtitle={figures.ltr(member.email)}
      actions={!member.active && <Badge tone="out" label={words('disabled')} />}
      footer={<WriteButton title={common('save')} write={write} onPress={() => void save()} />}>
      <FormText autoCapitalize="words" control={control} name="name" label={common('name')} />
      <RoleChoice value={watch('role')} onChange={role => setValue('role', role, {shouldDirty: true})} />
      <AccessActions member={member} />
      {guard.sheet}
    </Screen>
  );
}

export function StaffMemberScreen({route}: ScreenProps<'StaffMember'>) {
  const title = useCommonWords()('staffMember');
  const {query, items} = useTeam();
  const member = items.find(({uid}) => uid === route.params.uid);
  return member ? <MemberForm member={member} /> : <AwaitingScreen title={title} query={query} />;
}
