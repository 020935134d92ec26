/** Stands in for a missing value in a table or figure. */
export const NO_VALUE = "–";

/** Joins the non-empty `parts` with a middle dot. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(" · ");
}

/** "98765 43210" */
export function formatPhone(phone) {
  return `${phone.slice(0, 5)} ${phone.slice(5)}`;
}

/** Groups the digits of an integer in the Indian way: "12,34,567". */
export function formatCount(count) {
  return String(count).replace(/(\d)(?=(\d\d)+\d$)/g, "$1,");
}
