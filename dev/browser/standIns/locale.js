import { phoneStore } from "../phoneStore.js";

// As on a phone, the layout direction is fixed at launch.
const wasLaunchedRightToLeft = phoneStore.getState().isRightToLeft;

export const locale = {
  getLocale() {
    const regionCode = new Intl.Locale(navigator.language).maximize().region;
    const hourFormat = new Intl.DateTimeFormat(navigator.language, { hour: "numeric" });
    return {
      languageTags: [...navigator.languages],
      regionCode,
      usesMiles: ["US", "GB"].includes(regionCode),
      uses24HourClock: !hourFormat.resolvedOptions().hour12,
    };
  },
  isRightToLeft: () => wasLaunchedRightToLeft,
  setRightToLeft: (isRightToLeft) => phoneStore.setState({ isRightToLeft }),
  restartApp: async () => window.location.reload(),
};
