const MAX_ENTRY_COUNT = 500;

/** Four decimal places are about 11 m, so GPS jitter at one address mostly shares a key. */
export function getAddressKey({ lat, lng }) {
  return `${lat.toFixed(4)},${lng.toFixed(4)}`;
}

/** Caches reverse geocoding in memory, because the OS rate-limits it. */
export function createAddressCache(geocoder) {
  const addressPromisesByKey = new Map();

  async function requestAddress(key, { lat, lng }) {
    try {
      return await geocoder.getAddress({ lat, lng });
    } catch {
      addressPromisesByKey.delete(key);
      return null;
    }
  }

  return {
    /** Resolves to null if `coordinate` has no address or the lookup fails. */
    getAddress(coordinate) {
      const key = getAddressKey(coordinate);
      if (!addressPromisesByKey.has(key)) {
        if (addressPromisesByKey.size >= MAX_ENTRY_COUNT) addressPromisesByKey.clear();
        addressPromisesByKey.set(key, requestAddress(key, coordinate));
      }
      return addressPromisesByKey.get(key);
    },
  };
}
