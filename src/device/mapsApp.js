import { openURL } from "expo-linking";
import { Platform } from "react-native";

// App schemes, unlike https links, fail without a maps app instead of opening a browser.
const urlBuilders = Platform.select({
  ios: {
    buildDirectionsUrls: (point) => [`maps://?daddr=${point}`, `comgooglemaps://?daddr=${point}`],
    buildSearchUrls: (point, query) => [
      `maps://?q=${query}&sll=${point}`,
      `comgooglemaps://?q=${query}&center=${point}`,
    ],
  },
  android: {
    buildDirectionsUrls: (point) => [`google.navigation:q=${point}`, `geo:${point}?q=${point}`],
    buildSearchUrls: (point, query) => [`geo:${point}?q=${query}`],
  },
});

// Rounding keeps a value near zero from being written in exponent notation.
function formatPoint({ lat, lng }) {
  return [lat, lng].map((degrees) => Number(degrees.toFixed(6))).join(",");
}

// `canOpenURL` would need every scheme declared in the manifest, so each URL is tried instead.
async function openFirstSupportedUrl(urls) {
  for (const url of urls) {
    const [{ status }] = await Promise.allSettled([openURL(url)]);
    if (status === "fulfilled") return true;
  }
  return false;
}

export function openDirections(coordinate) {
  return openFirstSupportedUrl(urlBuilders.buildDirectionsUrls(formatPoint(coordinate)));
}

export function openSearch({ query, ...coordinate }) {
  const urls = urlBuilders.buildSearchUrls(formatPoint(coordinate), encodeURIComponent(query));
  return openFirstSupportedUrl(urls);
}
