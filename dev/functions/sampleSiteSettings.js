export function getSampleSiteSettings() {
  return {
    appStoreUrl: "https://example.com/app-store",
    playStoreUrl: "https://example.com/google-play",
    appleTeamId: "ABCDE12345",
    androidCertificateSha256: Array(32).fill("AB").join(":"),
    supportEmail: "support@example.com",
  };
}
