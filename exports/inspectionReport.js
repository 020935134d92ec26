import { toIndiaDate } from "../domain/calendar";
import { getPreviousAnswers } from "../domain/inspections";
import { isFailingAnswer } from "../domain/monitoringScore";
import { t } from "../i18n";
import { formatDateWithYear } from "../utils/dateText";
import { formatAnswer, formatItemLabel, formatTemplateName } from "../utils/monitoringText";
import { formatPercentage } from "../utils/reportText";
import { listCentreDetails } from "./centreDetails";
import { html } from "./html";
import { buildPrintDocument, emphasizeIf, renderTable } from "./printLayout";

function formatItemAnswer(answer) {
  return answer === undefined ? null : emphasizeIf(isFailingAnswer(answer), formatAnswer(answer));
}

/** One inspection; the first parameter comes from getInspectionResult. */
export function buildInspectionReport({ inspection, previousInspection, centre, template, authorName }, today) {
  const { items, answers, observations, score } = inspection;
  const previousAnswers = getPreviousAnswers(items, previousInspection);

  return buildPrintDocument({
    title: formatTemplateName(template),
    details: [
      ...listCentreDetails(centre),
      [t("exports.labels.date"), formatDateWithYear(toIndiaDate(inspection.date))],
      [t("exports.labels.inspector"), authorName],
      [t("exports.labels.score"), formatPercentage(score)],
      [t("exports.labels.previousScore"), previousInspection && formatPercentage(previousInspection.score)],
    ],
    body: [
      renderTable(
        ["item", "itemWeight", "answer", "previousAnswer"].map((name) => t(`exports.labels.${name}`)),
        items.map((item, index) => [
          `${index + 1}. ${formatItemLabel(item)}`,
          item.weight,
          formatItemAnswer(answers[item.key]),
          formatItemAnswer(previousAnswers[item.key]),
        ]),
      ),
      Boolean(observations) && [
        html`<h2>${t("exports.labels.observations")}</h2>`,
        html`<p class="preformatted">${observations}</p>`,
      ],
    ],
    signerRoles: ["supervisor", "worker"],
    today,
  });
}
