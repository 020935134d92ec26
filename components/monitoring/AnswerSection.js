import { isFailingAnswer } from "../../domain/monitoringScore";
import { t } from "../../i18n";
import { formatAnswer } from "../../utils/monitoringText";
import Badge from "../ui/Badge";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";
import ItemLine from "./ItemLine";

function getBadgeProps(answer) {
  if (answer === "notApplicable") return { tone: "neutral" };
  return isFailingAnswer(answer) ? { tone: "severe", icon: "close" } : { tone: "normal", icon: "checkmark" };
}

/** `items` with their answers, and the previous answer where it differs or failed. It renders nothing without items. */
export default function AnswerSection({ title, items, answers, previousAnswers }) {
  if (items.length === 0) {
    return null;
  }

  function describePreviousAnswer({ key }) {
    const previousAnswer = previousAnswers[key];
    const isNotable =
      previousAnswer !== undefined && (previousAnswer !== answers[key] || isFailingAnswer(previousAnswer));
    return isNotable && t("monitoring.lastTime", { answer: formatAnswer(previousAnswer) });
  }

  return (
    <Section title={title} note={String(items.length)}>
      <RowGroup>
        {items.map((item) => (
          <ItemLine
            key={item.key}
            item={item}
            caption={describePreviousAnswer(item)}
            trailing={<Badge label={formatAnswer(answers[item.key])} {...getBadgeProps(answers[item.key])} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
