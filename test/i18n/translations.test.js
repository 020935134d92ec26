import { translations } from "../../locales";

function flattenTexts(texts, prefix = "") {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === "string" ? [[`${prefix}${key}`, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

const englishTexts = new Map(flattenTexts(translations.en));
const hindiTexts = new Map(flattenTexts(translations.hi));
const listPlaceholders = (text = "") => [...new Set(text.match(/%\{\w+\}/g))].sort().join();

test("has the same keys in English and Hindi", () => {
  expect([...hindiTexts.keys()].sort()).toEqual([...englishTexts.keys()].sort());
});

test("has the same placeholders in English and Hindi", () => {
  const differingKeys = [...englishTexts.keys()].filter(
    (key) => listPlaceholders(englishTexts.get(key)) !== listPlaceholders(hindiTexts.get(key)),
  );

  expect(differingKeys).toEqual([]);
});

test("writes digits as 0-9 in Hindi", () => {
  expect([...hindiTexts.values()].filter((text) => /[०-९]/.test(text))).toEqual([]);
});
