import { hasTranslation, t } from "../i18n";

export function formatImportError({ code }) {
  const key = `imports.errors.${code}`;
  return hasTranslation(key) ? t(key) : null;
}

export function formatColumnName({ heading }, index) {
  return heading || t("imports.columns.unnamed", { number: index + 1 });
}

export function formatColumnExample({ example }) {
  return example ? t("imports.columns.example", { example }) : "";
}

/** Names the cause of a row's problem, after the value that has it. */
export function formatImportProblem({ code, value }) {
  const key = `imports.problems.${code}`;
  const cause = t(hasTranslation(key) ? key : "imports.problems.invalid");
  return value ? `“${value}” – ${cause}` : cause;
}
