import {
  normalizeIdentifier,
  normalizePhone,
  normalizeSearchText,
  normalizeText,
  parseDecimal,
} from "../../domain/normalization";

test.each([
  ["११.५", 11.5],
  [" 11,5 ", 11.5],
  ["11.", 11],
  [".5", 0.5],
  ["", null],
  ["1.2.3", NaN],
  ["1e3", NaN],
])("parses %j as %s", (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  ["+91 98765-43210", "9876543210"],
  ["098765 43210", "9876543210"],
  ["919876543210", "9876543210"],
  ["९८७६५४३२१०", "9876543210"],
  ["\u202a+91 98765 43210\u202c", "9876543210"],
  ["9198765432", "9198765432"],
  ["12345", "12345"],
  [" ", null],
])("normalizes the phone number %j to %j", (text, expected) => {
  expect(normalizePhone(text)).toBe(expected);
});

test.each([
  [" Meena@Example.org ", "meena@example.org"],
  ["+91 98765 43210", "9876543210"],
])("normalizes the identifier %j to %j", (text, expected) => {
  expect(normalizeIdentifier(text)).toBe(expected);
});

test("collapses the whitespace of a name", () => {
  expect(normalizeText("  Asha \u00a0Kumari ")).toBe("Asha Kumari");
});

test.each([
  [" ASHA  Devi", "asha devi"],
  ["\u095bोया", "जोया"],
  ["चाँदनी", "चांदनी"],
])("searches for %j as %j", (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
