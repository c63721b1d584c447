import { APPLICATION_ID } from "../domain/appIdentity.js";

/** Returns the file with which iOS opens invite links in the app. */
export function buildAppleAssociation({ appleTeamId }) {
  const appIDs = [`${appleTeamId}.${APPLICATION_ID}`];
  return { applinks: { details: [{ appIDs, components: [{ "/": "/i/*" }] }] } };
}

/** Returns the file with which Android verifies the app's links. */
export function buildAndroidAssociation({ androidCertificateSha256 }) {
  const target = {
    namespace: "android_app",
    package_name: APPLICATION_ID,
    sha256_cert_fingerprints: [androidCertificateSha256],
  };
  return [{ relation: ["delegate_permission/common.handle_all_urls"], target }];
}
