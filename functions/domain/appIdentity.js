/** The iOS bundle identifier and the Android package name. */
export const APPLICATION_ID = "app.porchlight.mobile";

export const APP_URL_SCHEME = "porchlight";
