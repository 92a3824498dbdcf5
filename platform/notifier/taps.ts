import notifee, {type Event, EventType, type Notification} from 'react-native-notify-kit';

import type {Notifier} from '@/services/alerts';

/** Starts listening at once. A tap that opens the app lands on Sign-in, so it is kept until someone asks for it. */
export function listenForTaps(): Notifier['onOpen'] {
  const handlers = new Set<(correctionId: string) => void>();
  let unheard: string | undefined;

  function open(correctionId: string) {
    unheard = handlers.size === 0 ? correctionId : undefined;
    handlers.forEach(handler => handler(correctionId));
  }

  function tapped(notification: Notification | undefined) {
    const correctionId = notification?.data?.correctionId;
    if (typeof correctionId === 'string') open(correctionId);
  }

  async function hear({type, detail}: Event) {
    if (type === EventType.PRESS) tapped(detail.notification);
  }

  notifee.onBackgroundEvent(hear);
  notifee.onForegroundEvent(hear);
  void notifee.getInitialNotification().then(initial => tapped(initial?.notification));

  return handler => {
    handlers.add(handler);
    if (unheard) open(unheard);
    return () => void handlers.delete(handler);
  };
}
