import { StyleSheet, View } from "react-native";

import { hasLiveBirth } from "../../domain/pregnancy";
import { getExitDate } from "../../domain/statusChanges";
import { t } from "../../i18n";
import { describeBeneficiary } from "../../utils/beneficiaryText";
import { formatBriefDate } from "../../utils/dateText";
import { formatEnum } from "../../utils/enumText";
import { joinParts } from "../../utils/text";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Text from "../ui/Text";

/** The delivery of a lactating `woman`. It offers to register the baby while `babies` is empty. */
export default function DeliveryCard({ woman, babies, today, onRegisterBaby, children }) {
  const isLiveBirth = hasLiveBirth(woman);

  return (
    <Card>
      <View style={styles.titles}>
        <Text variant="subheading">{describeBeneficiary(woman, today)}</Text>
        <Text variant="caption" color="secondaryText">
          {joinParts(
            !isLiveBirth && formatEnum("pregnancyOutcome", woman.pregnancyOutcome),
            t("beneficiaries.delivery.enrolledUntil", { date: formatBriefDate(getExitDate(woman), today) }),
          )}
        </Text>
      </View>
      {children}
      {isLiveBirth && babies.length === 0 && (
        <Button
          isCompact
          variant="secondary"
          icon="add"
          label={t("beneficiaries.baby.title")}
          onPress={onRegisterBaby}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: { gap: 2 },
});
