import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { spacing } from "../../theme";
import { formatPercentage } from "../../utils/reportText";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import Text from "../ui/Text";

/** The running `score` beside the button that submits `form`. */
export default function InspectionFooter({ form, score, unansweredCount, submitLabel }) {
  return (
    <>
      {form.submitError && <Notice tone="severe" message={form.submitError} />}
      {form.submitCount > 0 && unansweredCount > 0 && (
        <Text variant="label" color="severe" align="center" aria-live="polite">
          {t("monitoring.form.unansweredCount", { count: unansweredCount })}
        </Text>
      )}
      <View style={styles.line}>
        <View accessible style={styles.score}>
          <Text variant="caption" color="secondaryText">
            {t("monitoring.form.runningScore")}
          </Text>
          <Text variant="title">{formatPercentage(score)}</Text>
        </View>
        <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submit} style={styles.button} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  score: { minWidth: "30%" },
  button: { flex: 1 },
});
