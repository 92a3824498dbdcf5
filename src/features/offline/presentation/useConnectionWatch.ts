import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';

import {useCall} from '@/api/call';
import {useServices} from '@/services';
import {useConnection, useOnline} from '@/store/connection';
import {endSession, useSession} from '@/store/session';

import {hasExpired, wipeCopy} from '../data/copy';

const PROBE_MS = 3_000;

function closeExpiredCopy() {
  const {account} = useSession.getState();
  const {lastContactAt} = useConnection.getState();
  if (account && lastContactAt && hasExpired({account, lastContactAt}, Date.now())) endSession('copyExpired');
}

/** Notices the server going and coming back, and wipes the offline copy when its time is up. */
export function useConnectionWatch(): void {
  const services = useServices();
  const call = useCall();
  const online = useOnline();
  const reachable = useConnection(state => state.reachable);
  const readingCopy = useSession(state => state.account !== null && state.token === null);

  useEffect(() => onlineManager.setOnline(online), [online]);

  useEffect(() => {
    const probe = () => void call('health').catch(() => undefined);
    const stopListening = services.network.onChange(connected =>
      connected ? probe() : useConnection.setState({reachable: false}),
    );
    const timer = setInterval(() => {
      if (useConnection.getState().reachable) return;
      closeExpiredCopy();
      probe();
    }, PROBE_MS);
    const foreground = AppState.addEventListener('change', state => {
      closeExpiredCopy();
      focusManager.setFocused(state === 'active');
    });
    return () => {
      stopListening();
      clearInterval(timer);
      foreground.remove();
    };
  }, [services, call]);

  useEffect(() => {
    if (readingCopy && reachable) endSession('serverBack');
  }, [readingCopy, reachable]);

  useEffect(
    () =>
      useSession.subscribe(({ending}) => {
        if (ending === 'signedOut' || ending === 'revoked' || ending === 'copyExpired') void wipeCopy(services);
      }),
    [services],
  );
}
