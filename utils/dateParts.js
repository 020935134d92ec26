import { normalizeCompactText } from "../domain/normalization";

export function splitDate(date) {
  const [year = "", month = "", day = ""] = date?.split("-") ?? [];
  return { day, month, year };
}

/** Returns "YYYY-MM-DD", null when every part is empty, or a string that is no valid date while a part is missing. */
export function joinDateParts(typedParts) {
  const [year, month, day] = [typedParts.year, typedParts.month, typedParts.day].map(normalizeCompactText);
  if (!year && !month && !day) {
    return null;
  }
  const padPart = (part) => part && part.padStart(2, "0");
  return [year, padPart(month), padPart(day)].join("-");
}
