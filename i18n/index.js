import { I18n } from "i18n-js";
import has from "lodash/has";
import moment from "moment";
import "moment/locale/hi";

import { translations } from "../locales";

export const LANGUAGE_OPTIONS = [
  { value: "en", label: "English" },
  { value: "hi", label: "हिन्दी" },
];

const i18n = new I18n(translations, { defaultLocale: "en" });

// moment's Hindi locale writes Devanagari digits; the app shows 0-9 in both languages.
// It also spells a month differently inside a date than alone; months() returns the standalone spelling, used for both.
moment.updateLocale("hi", { postformat: (text) => text, months: moment.localeData("hi").months() });
moment.locale("en");

/** Returns the text for `key` in the current language. `values.count` selects the plural form. */
export function t(key, values) {
  return i18n.t(key, values);
}

export function hasTranslation(key) {
  return has(translations[i18n.locale], key);
}

/** Like `t`, but returns null for a `key` without a text. */
export function findTranslation(key, values) {
  return hasTranslation(key) ? t(key, values) : null;
}

export function getLanguage() {
  return i18n.locale;
}

export function setLanguage(language) {
  i18n.locale = language;
}

/** Calls `listener` after each change of language and returns the function that unsubscribes it. */
export function subscribeToLanguage(listener) {
  return i18n.onChange(listener);
}
