import {Platform} from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  type PermissionStatus,
  request,
  requestNotifications,
} from 'react-native-permissions';

import type {DeviceFeature, Permissions, PermissionState} from '@/services/device';

const camera = () => (Platform.OS === 'android' ? PERMISSIONS.ANDROID.CAMERA : PERMISSIONS.IOS.CAMERA);

/** Android had no prompt for notifications before version 13, so a refusal there was made in its settings. */
const statusOf = ({status}: {status: PermissionStatus}): PermissionStatus =>
  status === 'denied' && Platform.OS === 'android' && Platform.Version < 33 ? 'blocked' : status;

const SYSTEM = {
  camera: {check: () => check(camera()), request: () => request(camera()), page: 'application'},
  notifications: {
    check: () => checkNotifications().then(statusOf),
    request: () => requestNotifications(['alert', 'sound']).then(statusOf),
    page: 'notifications',
  },
} as const;

const STATES: Record<PermissionStatus, PermissionState> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'askable',
  blocked: 'blocked',
  unavailable: 'unavailable',
};

export function createPermissions(): Permissions {
  const known: Partial<Record<DeviceFeature, PermissionState>> = {};
  return {
    async check(feature) {
      const state = STATES[await SYSTEM[feature].check()];
      // Android admits to a block only when it is asked to prompt; a check calls it askable.
      const stillBlocked = state === 'askable' && known[feature] === 'blocked';
      return (known[feature] = stillBlocked ? 'blocked' : state);
    },
    request: async feature => (known[feature] = STATES[await SYSTEM[feature].request()]),
    openSettings: feature => openSettings(SYSTEM[feature].page),
  };
}
