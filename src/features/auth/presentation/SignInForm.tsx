import {credentials} from '@ayar/core/api/requests';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useEffect, useState} from 'react';

import {Refused} from '@/api/client';
import {EMAIL_FIELD, FormText, PASSWORD_FIELD, useSchemaForm} from '@/components/form';
import {Button, Card, Failure, Notice, Text} from '@/components/ui';
import {holderOfCopy} from '@/features/offline/data/copy';
import {useCommonWords} from '@/i18n/common';
import {useServices} from '@/services';
import {useConnection} from '@/store/connection';
import {usePreferences} from '@/store/preferences';
import {useSession} from '@/store/session';

import {signIn, WrongOfflinePassword} from '../data/signIn';
import {useWords} from '../words';

function SignInNotice({error}: {error: unknown}) {
  const words = useWords();
  const services = useServices();
  const ending = useSession(state => state.ending);
  const reachable = useConnection(state => state.reachable);
  const [hasCopy, setHasCopy] = useState(false);
  useEffect(() => void holderOfCopy(services).then(holder => setHasCopy(holder !== undefined)), [services]);

  if (error instanceof WrongOfflinePassword) {
    return (
      <Notice
        tone="out"
        message={error.triesLeft ? words('wrongOffline', {tries: error.triesLeft}) : words('copyErased')}
      />
    );
  }
  if (error instanceof Refused && error.code === 'bad_credentials') {
    return (
      <Notice tone="out" message={error.message}>
        <Text variant="caption" colour="out">
          {words('checkBoth')}
        </Text>
      </Notice>
    );
  }
  if (error) return <Failure error={error} />;
  if (hasCopy && !reachable) return <Notice icon={WifiOff} message={words('copyHere')} />;
  return ending && ending !== 'signedOut' ? <Notice message={words(ending)} /> : null;
}

export function SignInForm() {
  const words = useWords();
  const common = useCommonWords();
  const services = useServices();
  const [error, setError] = useState<unknown>();
  const {control, handleSubmit, setFocus, formState} = useSchemaForm(credentials, {
    email: usePreferences.getState().email,
    password: '',
  });

  const submit = () =>
    void (formState.isSubmitting || handleSubmit(typed => signIn(services, typed).catch(setError))());

  return (
    <Card className="-mt-10 rounded-3xl p-5">
      <Text variant="heading" role="heading">
        {words('signIn')}
      </Text>
      <SignInNotice error={error} />
      <FormText
        {...EMAIL_FIELD}
        control={control}
        name="email"
        label={common('email')}
        icon={Mail}
        autoComplete="username"
        textContentType="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormText
        {...PASSWORD_FIELD}
        control={control}
        name="password"
        label={common('password')}
        icon={Lock}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Button title={words('signIn')} busy={formState.isSubmitting} onPress={submit} className="mt-1.5" />
    </Card>
  );
}
