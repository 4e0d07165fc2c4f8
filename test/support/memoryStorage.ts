const bytesOf = ([key, value]) => key.length + Buffer.byteLength(value);

/** A write that would pass a limit fails whole, as on Android. */
function memoryStorage({ valueBytes = 2e6, totalBytes = 6e6 } = {}) {
  let values = new Map();
  async function setMany(entries) {
    const next = new Map([...values, ...Object.entries(entries)]);
    const sizes = [...next].map(bytesOf);
    if (
      sizes.some(size => size > valueBytes) ||
      sizes.reduce((total, size) => total + size, 0) > totalBytes
    ) {
      throw new Error('database or disk is full');
    }
    values = next;
  }
  return {
    setMany,
    getItem: async key => values.get(key) ?? null,
    setItem: (key, value) => setMany({ [key]: value }),
    removeItem: async key => void values.delete(key),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}

/** All that a phone keeps across restarts. */
export function memoryStores(limits = {}) {
  const keychain = memoryStorage();
  const photos = new Map();
  return {
    storage: memoryStorage(limits),
    secrets: {
      read: keychain.getItem,
      write: keychain.setItem,
      erase: keychain.removeItem,
    },
    photoStore: {
      keep: async (id, photo) => void photos.set(id, photo),
      read: async id => photos.get(id) ?? null,
      remove: async id => void photos.delete(id),
      ids: async () => [...photos.keys()],
    },
  };
}
