import {trigger} from 'react-native-haptic-feedback';

import type {Haptics} from '@/services/alerts';

export const haptics: Haptics = {
  tick: () => trigger('impactLight'),
  buzz: () => trigger('notificationWarning', {enableVibrateFallback: true}),
};
