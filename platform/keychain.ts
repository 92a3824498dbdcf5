import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {Keychain} from '@/services/storage';

const service = 'app.ayar.ledger.verifier';

export const keychain: Keychain = {
  async read() {
    const entry = await getGenericPassword({service});
    return entry ? entry.password : null;
  },
  async write(secret) {
    const stored = await setGenericPassword('ayar', secret, {
      service,
      // Neither leaves the phone in a backup, and neither asks for a fingerprint.
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) throw new Error('The keychain did not store the secret');
  },
  async clear() {
    await resetGenericPassword({service});
  },
};
