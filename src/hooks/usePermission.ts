import {useCallback, useEffect} from 'react';
import {AppState} from 'react-native';
import {create} from 'zustand';

import {useServices} from '@/services';
import type {DeviceFeature, PermissionState} from '@/services/device';

const useStates = create<Partial<Record<DeviceFeature, PermissionState>>>(() => ({}));

/** A permission's state, checked again whenever the app comes back from the system's settings. */
export function usePermission(feature: DeviceFeature, {askAtOnce = false} = {}) {
  const {permissions} = useServices();
  const learn = useCallback(
    (how: 'check' | 'request') => void permissions[how](feature).then(state => useStates.setState({[feature]: state})),
    [permissions, feature],
  );

  useEffect(() => {
    learn(askAtOnce ? 'request' : 'check');
    const foreground = AppState.addEventListener('change', next => next === 'active' && learn('check'));
    return () => foreground.remove();
  }, [learn, askAtOnce]);

  return {
    state: useStates(states => states[feature]),
    ask: useCallback(() => learn('request'), [learn]),
    openSettings: () => void permissions.openSettings(feature),
  };
}
