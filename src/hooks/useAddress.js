import { useEffect, useState } from "react";
import { getAddressKey } from "../state/addressCache.js";
import { useSession } from "./useSession.js";

/** Returns the address of `coordinate`: undefined while it loads, and null if there is none. */
export function useAddress(coordinate) {
  const { addressCache } = useSession();
  const [result, setResult] = useState({});
  const { lat, lng } = coordinate ?? {};

  useEffect(() => {
    if (lat === undefined) return undefined;
    let isCurrent = true;
    addressCache.getAddress({ lat, lng }).then((address) => {
      if (isCurrent) setResult({ key: getAddressKey({ lat, lng }), address });
    });
    return () => {
      isCurrent = false;
    };
  }, [addressCache, lat, lng]);

  return coordinate && result.key === getAddressKey(coordinate) ? result.address : undefined;
}
