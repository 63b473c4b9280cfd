/** Returns an in-memory AsyncStorage. `entries` is its live Map, for inspection and tampering. */
export function createMemoryStorage(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));

  return {
    entries,
    async getItem(key) {
      return entries.get(key) ?? null;
    },
    async setItem(key, value) {
      entries.set(key, value);
    },
    async removeItem(key) {
      entries.delete(key);
    },
    async multiGet(keys) {
      return keys.map(key => [key, entries.get(key) ?? null]);
    },
    async multiSet(pairs) {
      pairs.forEach(([key, value]) => entries.set(key, value));
    },
    async multiRemove(keys) {
      keys.forEach(key => entries.delete(key));
    },
    async getAllKeys() {
      return [...entries.keys()];
    },
  };
}
