import type {Paper} from '@ayar/core/api/records';
import type {Asset, Unit} from '@ayar/core/ledger/assets';
import {type Language, languageFromTag} from '@ayar/core/text/language';
import {v4 as uuid} from 'uuid';
import {create} from 'zustand';

import type {Storage} from '@/services/storage';

export type ClientOrder = 'recent' | 'name' | 'largest';

/** This phone's own choices. They hold nothing from the shop's books, and outlive sign-out. */
export interface Preferences {
  language: Language;
  /** The language was chosen here, and the staff record does not have it yet. */
  languageUnsaved: boolean;
  email: string;
  deviceToken: string;
  lastAsset: Asset;
  lastUnit: Unit;
  clientOrder: ClientOrder;
  /** Null follows the shop's default paper, or the screen's language. */
  paper: Paper | null;
  paperLanguage: Language | null;
  printBalance: boolean;
  sound: boolean;
  vibration: boolean;
  stayConnected: boolean;
  askedForNotifications: boolean;
}

export const usePreferences = create<Preferences>(() => ({
  language: languageFromTag(new Intl.DateTimeFormat().resolvedOptions().locale.split('-')[0]) ?? 'en',
  languageUnsaved: false,
  email: '',
  deviceToken: uuid(),
  lastAsset: 'G21',
  lastUnit: 'g',
  clientOrder: 'recent',
  paper: null,
  paperLanguage: null,
  printBalance: false,
  sound: true,
  vibration: true,
  stayConnected: true,
  askedForNotifications: false,
}));

export const prefer = (changes: Partial<Preferences>): void => usePreferences.setState(changes);

export const useLanguage = (): Language => usePreferences(state => state.language);

const KEY = 'preferences';

/** Loads the stored choices, and stores every later one. If storage fails, the app runs on with what it has. */
export async function keepPreferences(storage: Storage): Promise<() => void> {
  await storage
    .getItem(KEY)
    .then(stored => prefer({...(JSON.parse(stored ?? '{}') as Partial<Preferences>)}))
    .catch(() => undefined);
  return usePreferences.subscribe(state => void storage.setItem(KEY, JSON.stringify(state)).catch(() => undefined));
}
