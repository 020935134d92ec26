/** Stands in for a missing value in a table or figure. */
export const NO_VALUE = "–";

const PART_SEPARATOR = " · ";
export const NO_BREAK_SPACE = "\u00A0";
// A longer part can exceed the text column of a row at 320 dp, and would then wrap inside a word.
const MAX_UNBREAKABLE_PART_LENGTH = 12;

/** Joins the non-empty `parts` with a middle dot. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(PART_SEPARATOR);
}

/** Makes each short part of a joinParts `text` wrap as a whole, so that "Rampur 2" stays on one line. */
export function preventPartWrapping(text) {
  return text
    .split(PART_SEPARATOR)
    .map((part) => (part.length <= MAX_UNBREAKABLE_PART_LENGTH ? part.replaceAll(" ", NO_BREAK_SPACE) : part))
    .join(PART_SEPARATOR);
}

/** "98765 43210" */
export function formatPhone(phone) {
  return `${phone.slice(0, 5)} ${phone.slice(5)}`;
}

/** Groups the digits of an integer in the Indian way: "12,34,567". */
export function formatCount(count) {
  return String(count).replace(/(\d)(?=(\d\d)+\d$)/g, "$1,");
}

/** Joins the truthy `lines` with line breaks. */
export function joinLines(...lines) {
  return lines.filter(Boolean).join("\n");
}
