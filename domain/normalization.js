const DEVANAGARI_ZERO_CODE = 0x0966;
// Zero-width and bidirectional marks, which keyboards and contact apps insert invisibly.
const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
// Latin accents and the Devanagari nukta, which people type inconsistently.
const OPTIONAL_DIACRITICS = /[\u0300-\u036f\u093c]/g;
const DECIMAL_NUMBER = /^-?(\d+\.?\d*|\.\d+)$/;
const PREFIXED_PHONE = /^(?:\+91|0091|91)?0?(\d{10})$/;

/** Replaces Devanagari digits with 0-9. */
export function normalizeDigits(text) {
  return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO_CODE));
}

/** Trims single-line `text`, collapses its whitespace and normalizes its digits. */
export function normalizeText(text) {
  return normalizeDigits(text ?? "")
    .normalize("NFC")
    .replace(/\s+/g, " ")
    .trim();
}

/** Normalizes the digits of `text` and removes all whitespace, as in an ID number or a one-time code. */
export function normalizeCompactText(text) {
  return normalizeDigits(text ?? "")
    .replace(INVISIBLE_MARKS, "")
    .replace(/\s/g, "");
}

/** Returns the number typed in `text`: null when it is blank, and NaN, which validation rejects, when it is malformed. */
export function parseDecimal(text) {
  const compactText = normalizeCompactText(String(text ?? "")).replace(",", ".");
  if (compactText === "") return null;
  return DECIMAL_NUMBER.test(compactText) ? Number(compactText) : NaN;
}

/** Removes separators and a +91 or 0 prefix. Returns null for blank `text`; other text is kept for validation. */
export function normalizePhone(text) {
  const compactText = normalizeCompactText(text).replace(/[-().]/g, "");
  if (compactText === "") return null;
  return compactText.match(PREFIXED_PHONE)?.[1] ?? compactText;
}

/** Returns the canonical form of a sign-in identifier: a lower-case e-mail address or a 10-digit phone number. */
export function normalizeIdentifier(text) {
  return text.includes("@") ? normalizeCompactText(text).toLowerCase() : (normalizePhone(text) ?? "");
}

/** Returns the form in which both a query and the searched text are compared. */
export function normalizeSearchText(text) {
  return normalizeText(text)
    .toLowerCase()
    .normalize("NFD")
    .replace(OPTIONAL_DIACRITICS, "")
    .replace(INVISIBLE_MARKS, "")
    .replace(/\u0901/g, "\u0902"); // Chandrabindu and anusvara are interchangeable in names.
}
