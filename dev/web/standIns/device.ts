import type {DeviceFeature, Network, Permissions, PermissionState} from '@/services/device';

import {showBanner} from './alerts';

export const network: Network = {
  onChange(listener) {
    const listening = new AbortController();
    for (const event of ['online', 'offline'])
      addEventListener(event, () => listener(navigator.onLine), {signal: listening.signal});
    return () => listening.abort();
  },
};

/** Alerts are drawn in the page, so they need no permission. Set `permission.FEATURE` in localStorage to try another state. */
const pretended = (feature: DeviceFeature) =>
  (localStorage.getItem(`permission.${feature}`) as PermissionState | null) ??
  (feature === 'notifications' ? 'granted' : undefined);

async function askForCamera(): Promise<PermissionState> {
  try {
    for (const track of (await navigator.mediaDevices.getUserMedia({video: true})).getTracks()) track.stop();
    return 'granted';
  } catch (error) {
    return error instanceof DOMException && error.name === 'NotAllowedError' ? 'blocked' : 'unavailable';
  }
}

const STATES = {granted: 'granted', prompt: 'askable', denied: 'blocked'} as const;

export const permissions: Permissions = {
  check: async feature => pretended(feature) ?? STATES[(await navigator.permissions.query({name: 'camera'})).state],
  request: async feature => pretended(feature) ?? askForCamera(),
  openSettings: async feature => showBanner('System settings', `A phone opens its ${feature} settings here.`),
};
