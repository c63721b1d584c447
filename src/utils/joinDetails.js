export const DETAIL_SEPARATOR = " · ";

/** Joins the non-empty `details` of a subtitle, as in "At School · 2 min ago". */
export function joinDetails(...details) {
  return details.filter(Boolean).join(DETAIL_SEPARATOR);
}
