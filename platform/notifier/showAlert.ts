import {markup} from '@ayar/core/text/html';
import {Platform} from 'react-native';
import notifee, {AndroidDefaults, AndroidImportance, type Notification} from 'react-native-notify-kit';

import type {Alert} from '@/services/alerts';

import {ANDROID_LOOK} from './look';

/** Pauses and buzzes by turns. The library refuses a zero. */
const TWO_BUZZES_MS = [50, 400, 200, 400];

async function forAndroid({title, body, sound, vibration, channelName}: Alert): Promise<Notification> {
  const signals = {
    importance: AndroidImportance.HIGH,
    ...(sound && {sound: 'default'}),
    ...(vibration && {vibrationPattern: TWO_BUZZES_MS}),
  };
  // A channel's sound and vibration can never be changed, so each combination has its own.
  const channelId = await notifee.createChannel({
    id: `alerts-${sound ? 'sound' : 'silent'}-${vibration ? 'vibration' : 'still'}`,
    name: channelName,
    vibration,
    ...signals,
  });
  return {
    // Android reads both as HTML, and they hold names as they were typed.
    title: markup`${title}`.markup,
    body: markup`${body}`.markup,
    // Android 7 has no channels. It takes the signals from here, and by default would always play a sound.
    android: {...ANDROID_LOOK, ...signals, channelId, defaults: [AndroidDefaults.LIGHTS], showTimestamp: true},
  };
}

const forIos = ({title, body, sound}: Alert): Notification => ({title, body, ios: sound ? {sound: 'default'} : {}});

export async function showAlert(alert: Alert): Promise<void> {
  const {correctionId} = alert;
  await notifee.displayNotification({
    ...(Platform.OS === 'android' ? await forAndroid(alert) : forIos(alert)),
    ...(correctionId && {id: correctionId, data: {correctionId}}),
  });
}
