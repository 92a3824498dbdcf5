import type {Services} from '@/services';

import {localPushChannel} from '../../dev/localPushChannel';

/** What the app needs until someone prints, shares, scans or picks a date. */
export function standInsOn(backend): Partial<Services> {
  const stored = new Map();
  let secret = null;
  return {
    backend,
    pushChannelFor: token => localPushChannel(backend, token),
    storage: {
      getItem: async key => stored.get(key) ?? null,
      setItem: async (key, value) => void stored.set(key, value),
      removeMany: async keys => keys.forEach(key => stored.delete(key)),
      getAllKeys: async () => [...stored.keys()],
    },
    keychain: {
      read: async () => secret,
      write: async value => void (secret = value),
      clear: async () => void (secret = null),
    },
    network: {onChange: () => () => undefined},
    permissions: {check: async () => 'granted', request: async () => 'granted'},
    notifier: {show: jest.fn(), onOpen: () => () => undefined},
    haptics: {tick: jest.fn(), buzz: jest.fn()},
    files: {removeAll: async () => undefined},
  };
}
