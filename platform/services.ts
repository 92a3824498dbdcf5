import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';

import {createHttpBackend} from '@/api/httpBackend';
import type {Services} from '@/services';

import {DatePicker} from './DatePicker';
import {createFiles} from './files';
import {haptics} from './haptics';
import {keychain} from './keychain';
import {createNetwork} from './network';
import {createNotifier} from './notifier';
import {pdf} from './pdf';
import {createPermissions} from './permissions';
import {printer} from './printer';
import {Scanner} from './Scanner';
import {shareSheet} from './shareSheet';
import {createSocketPushChannel} from './socketPushChannel';

/** The phone's real services. Call it once, before the app is shown: the notifier must not miss the tap that opened it. */
export const createServices = (apiUrl: string): Services => ({
  backend: createHttpBackend(apiUrl),
  pushChannelFor: token => createSocketPushChannel({apiUrl, token, platform: Platform.OS}),
  storage: createAsyncStorage('ayar'),
  keychain,
  network: createNetwork(apiUrl),
  permissions: createPermissions(),
  notifier: createNotifier(),
  haptics,
  files: createFiles(apiUrl),
  pdf,
  printer,
  shareSheet,
  Scanner,
  DatePicker,
});
