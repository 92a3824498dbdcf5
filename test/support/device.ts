/** A phone's storage, keychain and files, in memory. Like Android's, its storage is no good for values over 2 MB. */
export function memoryDevice() {
  const values = new Map();
  let secret = null;
  return {
    values,
    storage: {
      getItem: async key => values.get(key) ?? null,
      async setItem(key, value) {
        if (Buffer.byteLength(value) > 2_000_000) throw new Error('Too large');
        values.set(key, value);
      },
      removeMany: async keys => keys.forEach(key => values.delete(key)),
      getAllKeys: async () => [...values.keys()],
    },
    keychain: {
      read: async () => secret,
      write: async value => void (secret = value),
      clear: async () => void (secret = null),
    },
    files: {removeAll: jest.fn(async () => undefined)},
  };
}
