import escape from "lodash/escape";

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(renderValue).join("");
  return value === false ? "" : escape(value);
}

/** A template tag that escapes every value except other `html` templates, so users' text stays text. */
export function html(strings, ...values) {
  return new Markup(strings.reduce((source, string, index) => source + renderValue(values[index - 1]) + string));
}
