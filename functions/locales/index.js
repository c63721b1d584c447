import { ar } from "./ar.js";
import { de } from "./de.js";
import { en } from "./en.js";
import { es } from "./es.js";
import { fr } from "./fr.js";
import { hi } from "./hi.js";
import { pt } from "./pt.js";
import { zh } from "./zh.js";

/**
 * Push and web page text by language. A card is `[heading, text]`. Push titles are template
 * literals, so a name that looks like a placeholder is never interpreted.
 */
export const MESSAGES = { en, es, fr, de, pt, ar, hi, zh };
