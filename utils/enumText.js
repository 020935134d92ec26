import { findTranslation } from "../i18n";

/** Returns the label of `value` in the enum `name` of locales/. A value that the app does not know is shown as it is. */
export function formatEnum(name, value) {
  return findTranslation(`enums.${name}.${value}`) ?? value;
}

/** Returns the `{ value, label }` options of `values`, for chips, segments and option sheets. */
export function getEnumOptions(name, values) {
  return values.map((value) => ({ value, label: formatEnum(name, value) }));
}
