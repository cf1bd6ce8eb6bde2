/** The part of AsyncStorage that the app uses, in memory. Hand the same one to a second app to restart it. */
export function createMemoryStorage() {
  const items = new Map();
  const read = (key) => items.get(key) ?? null;

  return {
    getItem: async (key) => read(key),
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    multiGet: async (keys) => keys.map((key) => [key, read(key)]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => items.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
    getAllKeys: async () => [...items.keys()],
  };
}

export function createSecrets(phone) {
  return {
    get: async (key) => phone.getState().secrets[key] ?? null,
    set: async (key, value) => phone.setState({ secrets: { ...phone.getState().secrets, [key]: value } }),
    async remove(key) {
      const { [key]: _removed, ...secrets } = phone.getState().secrets;
      phone.setState({ secrets });
    },
  };
}
