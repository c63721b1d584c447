import { geocodeAsync, reverseGeocodeAsync } from "expo-location";
import { fromNativeCoordinate, toNativeCoordinate } from "./coordinates.js";

// The order of street and number varies by country, so the OS's own line is preferred. It is `name`
// on iOS and a part of `formattedAddress` on Android, where `name` is often only the number.
function formatStreetLine({ name, formattedAddress, street, streetNumber }) {
  const lines = [name, ...(formattedAddress?.split(",") ?? [])];
  const localLine = lines.find(
    (line) => line?.includes(street) && line.includes(streetNumber ?? ""),
  );
  return localLine?.trim() ?? [streetNumber, street].filter(Boolean).join(" ");
}

/** On Android, both directions reject without location permission or in the background. */
export async function getAddress(coordinate) {
  const [address] = await reverseGeocodeAsync(toNativeCoordinate(coordinate));
  if (!address) return null;
  if (address.street) return formatStreetLine(address);
  return address.district ?? address.city ?? address.name ?? null;
}

export async function searchAddress(query) {
  return (await geocodeAsync(query)).map(fromNativeCoordinate);
}
