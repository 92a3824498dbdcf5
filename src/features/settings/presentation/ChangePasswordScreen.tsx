import {ownChanges} from '@ayar/core/api/requests';

import {useApiMutation} from '@/api/queries';
import {FormText, NEW_PASSWORD_FIELD, PASSWORD_FIELD, useSchemaForm} from '@/components/form';
import {Card, Notice, Screen, useCheer, WriteButton} from '@/components/ui';
import {keepVerifier} from '@/features/offline/data/verifier';
import {useWords as useStaffWords} from '@/features/staff/words';
import {useCommonWords} from '@/i18n/common';
import type {ScreenProps} from '@/navigation/routes';
import {useServices} from '@/services';

import {useWords} from '../words';

const passwords = ownChanges.pick({currentPassword: true, password: true}).required();

export function ChangePasswordScreen({navigation}: ScreenProps<'ChangePassword'>) {
  const words = useWords();
  const staffWords = useStaffWords();
  const common = useCommonWords();
  const cheer = useCheer();
  const {keychain} = useServices();
  const {control, handleSubmit, getValues} = useSchemaForm(passwords, {currentPassword: '', password: ''});
  const write = useApiMutation('updateMe', ({uid}) => {
    void keepVerifier(keychain, uid, getValues('password'));
    cheer(words('passwordChanged'));
    navigation.goBack();
  });
  const save = handleSubmit(body => write.run({body}));

  return (
    <Screen
      title={words('changePassword')}
      footer={<WriteButton title={common('save')} write={write} onPress={() => void save()} />}>
      <Card>
        <FormText
          {...PASSWORD_FIELD}
          autoFocus
          control={control}
          name="currentPassword"
          label={common('currentPassword')}
        />
        <FormText
          {...NEW_PASSWORD_FIELD}
          control={control}
          name="password"
          label={staffWords('newPassword')}
          hint={staffWords('passwordHint')}
        />
      </Card>
      <Notice message={words('othersSignedOut')} />
    </Screen>
  );
}
