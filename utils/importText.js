import { findTranslation, t } from "../i18n";

export function formatImportError({ code }) {
  return findTranslation(`imports.errors.${code}`);
}

export function formatColumnName({ heading }, index) {
  return heading || t("imports.columns.unnamed", { number: index + 1 });
}

export function formatColumnExample({ example }) {
  return example ? t("imports.columns.example", { example }) : "";
}

/** Names the cause of a row's problem, after the value that has it. */
export function formatImportProblem({ code, value }) {
  const cause = findTranslation(`imports.problems.${code}`) ?? t("imports.problems.invalid");
  return value ? `“${value}” – ${cause}` : cause;
}
