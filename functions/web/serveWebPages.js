import { parseInviteCode } from "../domain/inviteCode.js";
import { resolveLanguage } from "../domain/languages.js";
import { MESSAGES } from "../locales/index.js";
import { buildAndroidAssociation, buildAppleAssociation } from "./associationFiles.js";
import { CONTENT_SECURITY_POLICY, renderDocument } from "./layout.js";
import {
  buildDeletionPage,
  buildInvitePage,
  buildNotFoundPage,
  buildPrivacyPage,
} from "./pages.js";

const ASSOCIATION_FILES = new Map([
  ["/.well-known/apple-app-site-association", buildAppleAssociation],
  ["/.well-known/assetlinks.json", buildAndroidAssociation],
]);

// An invite page's URL contains its code, which must not reach referrers, caches or search engines.
const PAGE_HEADERS = {
  "Cache-Control": "no-store",
  "Content-Security-Policy": CONTENT_SECURITY_POLICY,
  "Referrer-Policy": "no-referrer",
  "X-Content-Type-Options": "nosniff",
  "X-Robots-Tag": "noindex",
};

function findPage(path, messages, settings) {
  if (path === "/privacy") return buildPrivacyPage(messages, settings);
  if (path === "/delete-account") return buildDeletionPage(messages, settings);
  const { code } = parseInviteCode(path.match(/^\/i\/([^/]+)$/)?.[1] ?? "");
  return code ? buildInvitePage(messages, settings, code) : null;
}

function getRootPath(path) {
  const directoryDepth = path.split("/").length - 2;
  return `./${"../".repeat(directoryDepth)}`;
}

/** Serves the invite, privacy and deletion pages and the app-link files. It reads no user data. */
export function serveWebPages(request, response, settings) {
  if (!["GET", "HEAD"].includes(request.method)) {
    response.set("Allow", "GET, HEAD").sendStatus(405);
    return;
  }

  const buildAssociation = ASSOCIATION_FILES.get(request.path);
  if (buildAssociation) {
    response.json(buildAssociation(settings));
    return;
  }

  const language = resolveLanguage(request.acceptsLanguages());
  const messages = MESSAGES[language];
  const page = findPage(request.path.replace(/\/$/, ""), messages, settings);
  const markup = renderDocument(page ?? buildNotFoundPage(messages, settings), {
    language,
    rootPath: getRootPath(request.path),
  });
  response
    .status(page ? 200 : 404)
    .set(PAGE_HEADERS)
    .send(markup);
}
