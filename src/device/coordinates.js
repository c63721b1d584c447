import { normalizeLongitude } from "../../functions/domain/geometry.js";

export function toNativeCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

export function fromNativeCoordinate({ latitude, longitude }) {
  return { lat: latitude, lng: normalizeLongitude(longitude) };
}

/** Converts expo-location's LocationObject. On iOS, an unknown accuracy is negative. */
export function toPosition({ coords, timestamp }) {
  return {
    ...fromNativeCoordinate(coords),
    accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
    recordedAtMs: Math.round(timestamp),
  };
}
