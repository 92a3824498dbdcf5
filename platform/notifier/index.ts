import {Platform} from 'react-native';

import type {Notifier} from '@/services/alerts';

import {createForegroundService} from './foregroundService';
import {showAlert} from './showAlert';
import {listenForTaps} from './taps';

export const createNotifier = (): Notifier => ({
  show: showAlert,
  onOpen: listenForTaps(),
  background: Platform.OS === 'android' ? createForegroundService() : undefined,
});
