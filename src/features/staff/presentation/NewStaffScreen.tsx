import {newStaff} from '@ayar/core/api/requests';

import {useApiMutation} from '@/api/queries';
import {EMAIL_FIELD, FormText, NEW_PASSWORD_FIELD, useLeaveGuard, useSchemaForm} from '@/components/form';
import {Card, Screen, WriteButton} from '@/components/ui';
import {useCommonWords} from '@/i18n/common';

import {useWords} from '../words';
import {RoleChoice} from './RoleChoice';

export function NewStaffScreen() {
  const words = useWords();
  const common = useCommonWords();
  const {control, handleSubmit, watch, setValue, formState} = useSchemaForm(newStaff, {
    name: '',
    email: '',
    password: '',
    role: 'cashier',
  });
  const guard = useLeaveGuard(formState.isDirty);
  const write = useApiMutation('addStaff', () => guard.finish(common('saved')));
  const save = handleSubmit(body => write.run({body}));

  return (
    <Screen
      title={words('addStaff')}
      footer={<WriteButton title={common('save')} write={write} onPress={() => void save()} />}>
      <Card>
        <FormText autoFocus autoCapitalize="words" control={control} name="name" label={common('name')} />
        <FormText {...EMAIL_FIELD} autoComplete="off" control={control} name="email" label={common('email')} />
        <FormText
          {...NEW_PASSWORD_FIELD}
          control={control}
          name="password"
          label={common('password')}
          hint={words('passwordHint')}
        />
      </Card>
      <RoleChoice value={watch('role')} onChange={role => setValue('role', role)} />
      {guard.sheet}
    </Screen>
  );
}
