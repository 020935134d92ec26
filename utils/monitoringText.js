import { LIMITS } from "../domain/limits";
import { getLanguage, t } from "../i18n";
import { formatEnum } from "./enumText";
import { joinParts } from "./text";

const chooseByLanguage = (text, hindiText) => (getLanguage() === "hi" && hindiText) || text;

/** `template` is null when it is outside the user's scope. */
export function formatTemplateName(template) {
  return template ? chooseByLanguage(template.name, template.nameHindi) : t("monitoring.inspection");
}

export function formatItemLabel({ label, labelHindi }) {
  return chooseByLanguage(label, labelHindi);
}

/** "Yes", "N/A" or "4 of 5". */
export function formatAnswer(answer) {
  if (typeof answer !== "number") return formatEnum("answer", answer);
  return t("monitoring.itemScore", { score: answer, max: LIMITS.itemScore.max });
}

/** "Yes or no · Weight 2" */
export function describeItem({ answerType, weight }) {
  return joinParts(formatEnum("answerType", answerType), t("monitoring.templates.weightValue", { weight }));
}

/** "15 items · Version 2" */
export function describeTemplate({ items, version }) {
  return joinParts(
    t("monitoring.templates.itemCount", { count: items.length }),
    t("monitoring.templates.version", { version }),
  );
}

/** "Up 5 points since last time"; `change` comes from getScoreChange. */
export function formatScoreChange(change) {
  if (change === 0) return t("monitoring.result.unchanged");
  return t(change > 0 ? "monitoring.result.up" : "monitoring.result.down", { count: Math.abs(change) });
}
