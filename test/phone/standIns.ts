import type {Services} from '@/services';

import {localPushChannel} from '../../dev/localPushChannel';
import {memoryDevice} from '../support/device';

/** What the app needs until someone prints, shares, scans or picks a date. */
export function standInsOn(backend): Partial<Services> {
  return {
    backend,
    pushChannelFor: token => localPushChannel(backend, token),
    ...memoryDevice(),
    network: {onChange: () => () => undefined},
    permissions: {check: async () => 'granted', request: async () => 'granted'},
    notifier: {show: jest.fn(), onOpen: () => () => undefined},
    haptics: {tick: jest.fn(), buzz: jest.fn()},
  };
}
