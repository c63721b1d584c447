import { createHash } from "node:crypto";
import { getEmulatorLinkBaseUrl } from "../../dev/emulatorClients.js";
import { getSampleSiteSettings } from "../../dev/functions/sampleSiteSettings.js";
import { SUPPORTED_LANGUAGES } from "../../functions/domain/languages.js";
import { MESSAGES } from "../../functions/locales/index.js";

const INVITE_PATH = "/i/K7QM4XPD";
const settings = getSampleSiteSettings();

function fetchPath(path, acceptLanguage = "en") {
  return fetch(getEmulatorLinkBaseUrl() + path, { headers: { "Accept-Language": acceptLanguage } });
}

async function fetchText(path, acceptLanguage) {
  return (await fetchPath(path, acceptLanguage)).text();
}

describe("the invite page", () => {
  test("offers the app, both stores and the code, without checking that the code exists", async () => {
    const page = await fetchText("/i/k7qm4xpd");
    expect(page).toContain('href="porchlight://i/K7QM4XPD"');
    expect(page).toContain(settings.appStoreUrl);
    expect(page).toContain(settings.playStoreUrl);
    expect(page).toContain("K7QM 4XPD");
  });

  test.each(SUPPORTED_LANGUAGES)("is served in %s", async (language) => {
    const page = await fetchText(INVITE_PATH, `en;q=0.1, sv, ${language}-XX;q=0.8`);
    expect(page).toContain(`<h1>${MESSAGES[language].invite.title}</h1>`);
  });

  test("is right-to-left in Arabic", async () => {
    expect(await fetchText(INVITE_PATH, "ar")).toContain('<html lang="ar" dir="rtl">');
  });

  test("has a content security policy that allows only its own stylesheet", async () => {
    const response = await fetchPath(INVITE_PATH);
    const [, stylesheet] = (await response.text()).match(/<style>(.*)<\/style>/s);
    const hash = createHash("sha256").update(stylesheet).digest("base64");
    expect(response.headers.get("Content-Security-Policy")).toContain(
      `default-src 'none'; style-src 'sha256-${hash}';`,
    );
  });

  test("keeps its URL out of referrers", async () => {
    expect((await fetchPath(INVITE_PATH)).headers.get("Referrer-Policy")).toBe("no-referrer");
  });

  test("links to the privacy page below the function's path prefix", async () => {
    const [, href] = (await fetchText(INVITE_PATH)).match(/href="([^"]*privacy)"/);
    expect(new URL(href, getEmulatorLinkBaseUrl() + INVITE_PATH).href).toBe(
      `${getEmulatorLinkBaseUrl()}/privacy`,
    );
  });
});

test.each(["/i/K7QM", "/i/%3Cb%3Ebold", "/unknown"])(
  "%s gives the not-found page",
  async (path) => {
    const response = await fetchPath(path);
    expect(response.status).toBe(404);
    expect(await response.text()).toContain(MESSAGES.en.notFound.title);
  },
);

test.each(["/privacy", "/delete-account"])("%s links to the support address", async (path) => {
  expect(await fetchText(path)).toContain(`href="mailto:${settings.supportEmail}?subject=`);
});

test("the Apple association file claims invite links", async () => {
  const { applinks } = await (await fetchPath("/.well-known/apple-app-site-association")).json();
  expect(applinks.details).toEqual([
    { appIDs: ["ABCDE12345.app.porchlight.mobile"], components: [{ "/": "/i/*" }] },
  ]);
});

test("the Android association file names the package and its certificate", async () => {
  const [{ target }] = await (await fetchPath("/.well-known/assetlinks.json")).json();
  expect(target).toEqual({
    namespace: "android_app",
    package_name: "app.porchlight.mobile",
    sha256_cert_fingerprints: [settings.androidCertificateSha256],
  });
});

test("a POST is refused", async () => {
  const response = await fetch(`${getEmulatorLinkBaseUrl()}/privacy`, { method: "POST" });
  expect(response.status).toBe(405);
});
