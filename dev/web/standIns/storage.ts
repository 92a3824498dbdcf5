import {createStore, delMany, get, keys, set} from 'idb-keyval';

import type {Keychain, Storage} from '@/services/storage';

const ANDROID_LIMIT_BYTES = 2_000_000;

export function browserStorage(phone: string): Storage {
  const store = createStore(phone, 'storage');
  return {
    getItem: async key => (await get<string>(key, store)) ?? null,
    async setItem(key, value) {
      if (new Blob([value]).size > ANDROID_LIMIT_BYTES) throw new Error(`${key} is too large for Android to read back`);
      await set(key, value, store);
    },
    removeMany: names => delMany(names, store),
    getAllKeys: () => keys<string>(store),
  };
}

export const browserKeychain = (phone: string): Keychain => ({
  read: async () => localStorage.getItem(`${phone}.keychain`),
  write: async secret => localStorage.setItem(`${phone}.keychain`, secret),
  clear: async () => localStorage.removeItem(`${phone}.keychain`),
});
