import minBy from "lodash/minBy";
import { StyleSheet, View } from "react-native";

import { isDoseDue, needsCardCopy } from "../../domain/vaccineDoses";
import { t } from "../../i18n";
import { spacing } from "../../theme";
import { formatBriefDate } from "../../utils/dateText";
import { formatDoses } from "../../utils/entryText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import PictureTile from "../ui/PictureTile";
import Text from "../ui/Text";

const formatCardDoses = (cardDoses) => formatDoses(cardDoses.map(({ dose }) => dose));

function describeCard(card, today) {
  const dueDoses = card.filter(isDoseDue);
  if (dueDoses.length > 0) {
    const tint = dueDoses.some(({ state }) => state === "overdue") ? "red" : "yellow";
    return { tint, title: t("vaccines.dueCount", { count: dueDoses.length }), message: formatCardDoses(dueDoses) };
  }
  if (needsCardCopy(card)) {
    return { tint: "blue", title: t("vaccines.uncopiedTitle"), message: t("vaccines.uncopiedMessage") };
  }
  const upcomingDoses = card.filter(({ state, isOptional }) => state === "upcoming" && !isOptional);
  const dueDate = minBy(upcomingDoses, "dueDate")?.dueDate;
  const nextDoses = upcomingDoses.filter((cardDose) => cardDose.dueDate === dueDate);
  const message =
    dueDate && t("vaccines.next", { doses: formatCardDoses(nextDoses), date: formatBriefDate(dueDate, today) });
  return { tint: "green", title: t("vaccines.noneDue"), message };
}

/** What is due on `card`, with the buttons for `onRecord` and, when it is passed, `onCopy`. */
export default function VaccineSummary({ card, today, onRecord, onCopy }) {
  const { tint, title, message } = describeCard(card, today);

  return (
    <Card>
      <View style={styles.header}>
        <PictureTile picture="syringe" tint={tint} />
        <View style={styles.text}>
          <Text role="heading" variant="subheading">
            {title}
          </Text>
          {Boolean(message) && (
            <Text variant="caption" color="secondaryText">
              {message}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.buttons}>
        <Button isCompact variant="secondary" icon="checkmark-done" label={t("vaccines.record")} onPress={onRecord} />
        {onCopy && (
          <Button
            isCompact
            variant={needsCardCopy(card) ? "secondary" : "text"}
            icon="copy-outline"
            label={t("vaccines.copy.title")}
            onPress={onCopy}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
  buttons: { gap: spacing.sm },
});
