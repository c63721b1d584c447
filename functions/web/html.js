const HTML_ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

function renderValue(value) {
  if (Array.isArray(value)) return value.map(renderValue).join("");
  return value.markup ?? value.replace(/[&<>"']/g, (character) => HTML_ENTITIES[character]);
}

/** Template tag that returns `{ markup }`. It escapes strings and inserts other results as is. */
export function html(strings, ...values) {
  return { markup: String.raw({ raw: strings }, ...values.map(renderValue)) };
}
