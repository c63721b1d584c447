import { APP_URL_SCHEME } from "../domain/appIdentity.js";
import { formatInviteCode } from "../domain/inviteCode.js";
import { INVITE_ILLUSTRATION } from "./graphics.js";
import { html } from "./html.js";

function renderCard([heading, text], content = "") {
  return html`
    <section>
      <h2>${heading}</h2>
      <p>${text}</p>
      ${content}
    </section>
  `;
}

function renderStoreLinks({ appStoreUrl, playStoreUrl }) {
  return html`
    <div class="buttons">
      <a class="button" href="${appStoreUrl}">App Store</a>
      <a class="button" href="${playStoreUrl}">Google Play</a>
    </div>
  `;
}

function renderEmailLink({ supportEmail }, subject) {
  const url = `mailto:${supportEmail}?subject=${encodeURIComponent(`Porchlight: ${subject}`)}`;
  return html`<div class="buttons">
    <a class="button" dir="ltr" href="${url}">${supportEmail}</a>
  </div>`;
}

/** The page is built from `code` alone, so it shows neither the inviter nor whether `code` exists. */
export function buildInvitePage({ invite }, settings, code) {
  const codeAndStores = html`
    <p class="code" dir="ltr" translate="no">${formatInviteCode(code)}</p>
    ${renderStoreLinks(settings)}
  `;
  return {
    title: invite.title,
    summary: invite.summary,
    illustration: INVITE_ILLUSTRATION,
    content: [
      html`<a class="button filled" href="${APP_URL_SCHEME}://i/${code}">${invite.openApp}</a>`,
      renderCard(invite.install, codeAndStores),
    ],
  };
}

export function buildPrivacyPage({ privacy }, settings) {
  return {
    title: privacy.title,
    summary: privacy.summary,
    content: [
      Object.values(privacy.sections).map((section) => renderCard(section)),
      renderCard(privacy.contact, renderEmailLink(settings, privacy.title)),
    ],
  };
}

export function buildDeletionPage({ deletion }, settings) {
  return {
    title: deletion.title,
    summary: deletion.summary,
    content: [
      renderCard(deletion.inApp),
      renderCard(deletion.byEmail, renderEmailLink(settings, deletion.title)),
      renderCard(deletion.erased),
      renderCard(deletion.retained),
    ],
  };
}

export function buildNotFoundPage({ notFound }, settings) {
  return { ...notFound, illustration: INVITE_ILLUSTRATION, content: renderStoreLinks(settings) };
}
