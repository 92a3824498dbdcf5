import Queue from 'p-queue';
import notifee, {AndroidImportance} from 'react-native-notify-kit';

import type {Notifier} from '@/services/alerts';

import {ANDROID_LOOK} from './look';

const id = 'stay-connected';

/** Android lets an app keep its connection in the background for as long as it shows a notification that says so. */
export function createForegroundService(): Notifier['background'] {
  // The task does nothing, but while it lasts React Native keeps running the timers that reconnect the socket.
  notifee.registerForegroundService(() => new Promise(() => undefined));
  // Starting takes two steps, and a stop must not slip between them.
  const steps = new Queue({concurrency: 1});

  return {
    start: ({title, body, channelName}) =>
      steps.add(async () => {
        const importance = AndroidImportance.LOW;
        const channelId = await notifee.createChannel({
          id,
          name: channelName,
          importance,
          vibration: false,
          badge: false,
        });
        await notifee.displayNotification({
          id,
          title,
          body,
          android: {...ANDROID_LOOK, channelId, importance, asForegroundService: true, ongoing: true},
        });
      }),
    stop: () => steps.add(() => notifee.stopForegroundService()),
  };
}
