const USER_KEY_PREFIX = "user:";

function createJsonStorage(storage, keyPrefix) {
  const getKey = (name) => `${keyPrefix}${name}`;
  return {
    /** Returns the value stored under `name`, or null if it is absent or not valid JSON. */
    async readJson(name) {
      const json = await storage.getItem(getKey(name));
      try {
        return JSON.parse(json);
      } catch {
        return null;
      }
    },
    writeJson: (name, value) => storage.setItem(getKey(name), JSON.stringify(value)),
  };
}

/** Returns JSON storage whose keys are scoped to `uid`. `storage` has AsyncStorage's interface. */
export function createUserStorage(storage, uid) {
  return createJsonStorage(storage, `${USER_KEY_PREFIX}${uid}:`);
}

/** Returns JSON storage for values that persist across a sign-out. */
export function createDeviceStorage(storage) {
  return createJsonStorage(storage, "device:");
}

/** Removes every user-scoped key from `storage`. Device-level keys remain. */
export async function clearUserStorage(storage) {
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.startsWith(USER_KEY_PREFIX)));
}
