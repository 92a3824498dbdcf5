import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {refresh} from '@/api/queries';
import {closeSheets} from '@/components/ui';
import {usePermission} from '@/hooks/usePermission';
import {useServices} from '@/services';
import {prefer, usePreferences} from '@/store/preferences';
import {useCan, useSession} from '@/store/session';

import {alertOf, raiseAlert} from '../data/alert';
import {useWords} from '../words';

/** Keeps the screens following other phones, and alerts this person to requests and decisions. */
export function useLiveUpdates(): void {
  const words = useWords();
  const services = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const token = useSession(state => state.token);

  useEffect(() => {
    if (!token) return undefined;
    const channel = services.pushChannelFor(token);
    const stopListening = channel.onMessage(message => {
      if (message.type === 'changed') void refresh(queryClient, message.topics);
      else void raiseAlert(services, alertOf(message.notice));
    });
    void channel.register(usePreferences.getState().deviceToken);
    return () => {
      stopListening();
      void channel.unregister();
    };
  }, [services, queryClient, token]);

  useEffect(
    () =>
      services.notifier.onOpen(id => {
        closeSheets();
        navigation.navigate('Correction', {id});
      }),
    [services, navigation],
  );

  const {state: permission, ask} = usePermission('notifications');
  useEffect(() => {
    if (permission !== 'askable' || usePreferences.getState().askedForNotifications) return;
    prefer({askedForNotifications: true});
    ask();
  }, [permission, ask]);

  const approver = useCan('decideCorrections');
  const listening =
    usePreferences(state => state.stayConnected) && approver && token !== null && permission === 'granted';
  useEffect(() => {
    const {background} = services.notifier;
    if (!background || !listening) return undefined;
    void background.start({title: words('watching'), body: words('watchingBody'), channelName: words('stayConnected')});
    return () => void background.stop();
  }, [services, listening, words]);
}
