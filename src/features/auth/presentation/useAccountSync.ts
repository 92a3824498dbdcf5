import {useEffect} from 'react';

import {useCall} from '@/api/call';
import {useApiQuery} from '@/api/queries';
import {useOnline} from '@/store/connection';
import {prefer, usePreferences} from '@/store/preferences';
import {useSession} from '@/store/session';

/** Follows changes to one's own role and the shop's settings, and saves a newly chosen language to the staff record. */
export function useAccountSync(): void {
  const call = useCall();
  const online = useOnline();
  const {data, isFetchedAfterMount, isSuccess} = useApiQuery('getMe', {});
  const account = isFetchedAfterMount && isSuccess ? data : undefined;
  useEffect(() => {
    if (account && useSession.getState().account?.staff.uid === account.staff.uid) useSession.setState({account});
  }, [account]);

  const language = usePreferences(state => state.languageUnsaved && state.language);
  useEffect(() => {
    if (!language || !online) return;
    call('updateMe', {body: {language}}).then(
      () => prefer({languageUnsaved: usePreferences.getState().language !== language}),
      () => undefined,
    );
  }, [call, language, online]);
}
