import { StyleSheet } from "react-native";

import { isFailingAnswer } from "../../domain/monitoringScore";
import { t } from "../../i18n";
import { colors } from "../../theme";
import { formatAnswer, formatItemLabel } from "../../utils/monitoringText";
import Card from "../ui/Card";
import Field from "../ui/Field";
import Text from "../ui/Text";
import AnswerButtons from "./AnswerButtons";

/** One checklist item of the monitoring form. `previousAnswer` is undefined if the last inspection has none. */
export default function QuestionCard({ item, answer, previousAnswer, error, onChange }) {
  const label = formatItemLabel(item);

  return (
    <Card style={error && styles.unanswered}>
      <Field label={label} error={error}>
        {previousAnswer !== undefined && (
          <Text variant="caption" color={isFailingAnswer(previousAnswer) ? "severe" : "secondaryText"}>
            {t("monitoring.lastTime", { answer: formatAnswer(previousAnswer) })}
          </Text>
        )}
        <AnswerButtons label={label} answerType={item.answerType} value={answer} onChange={onChange} />
      </Field>
    </Card>
  );
}

const styles = StyleSheet.create({
  unanswered: { boxShadow: `0 0 0 1.5px ${colors.severe}` },
});
