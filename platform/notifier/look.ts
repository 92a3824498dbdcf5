import {LIGHT} from '@ayar/core/palette';

/** The icon is android/app/src/main/res/drawable/ic_notification.xml. */
export const ANDROID_LOOK = {smallIcon: 'ic_notification', color: LIGHT.primary};
