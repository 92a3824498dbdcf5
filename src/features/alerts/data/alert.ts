import type {Notice} from '@ayar/core/api/events';
import {figuresIn} from '@ayar/core/text/figures';

import type {Services} from '@/services';
import type {Alert} from '@/services/alerts';
import {usePreferences} from '@/store/preferences';

import {useWords} from '../words';

/** A banner, a sound and a vibration, as far as the settings and the system's permission allow. */
export async function raiseAlert(
  {permissions, notifier, haptics}: Services,
  alert: Pick<Alert, 'title' | 'body' | 'correctionId'>,
): Promise<void> {
  if ((await permissions.check('notifications')) !== 'granted') return;
  const {sound, vibration, language} = usePreferences.getState();
  if (vibration) haptics.buzz();
  await notifier.show({...alert, sound, vibration, channelName: useWords.in(language)('channel')});
}

export function alertOf({kind, correctionId, byName, receiptNumber}: Notice) {
  const {language} = usePreferences.getState();
  const words = useWords.in(language);
  return {
    correctionId,
    title: words(kind),
    body: words(`${kind}Body`, {name: figuresIn(language).name(byName), number: receiptNumber}),
  };
}
