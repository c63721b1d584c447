import { createHash } from "node:crypto";
import { isRightToLeftLanguage } from "../domain/languages.js";
import { MESSAGES } from "../locales/index.js";
import { LOGO } from "./graphics.js";
import { html } from "./html.js";
import { STYLESHEET } from "./stylesheet.js";

const STYLE_ELEMENT = { markup: `<style>${STYLESHEET}</style>` };

/** Allows the one inline stylesheet and nothing else. */
export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash("sha256").update(STYLESHEET).digest("base64")}'`,
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join("; ");

/**
 * Returns the HTML document of a page. `rootPath` leads from the page to the site's root; links are
 * relative because the function may be served below a path prefix.
 */
export function renderDocument(
  { title, summary, illustration = "", content },
  { language, rootPath },
) {
  const { privacy, deletion } = MESSAGES[language];
  return html`<!doctype html>
    <html lang="${language}" dir="${isRightToLeftLanguage(language) ? "rtl" : "ltr"}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta property="og:site_name" content="Porchlight" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${summary}" />
        <title>${title} · Porchlight</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header>${LOGO} Porchlight</header>
        <main>
          ${illustration}
          <h1>${title}</h1>
          <p>${summary}</p>
          ${content}
        </main>
        <footer>
          <a href="${rootPath}privacy">${privacy.title}</a>
          <a href="${rootPath}delete-account">${deletion.title}</a>
        </footer>
      </body>
    </html>`.markup;
}
