import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { formatStatistic } from "../../utils/reportText";
import Icon from "../ui/Icon";
import Text from "../ui/Text";

const CHEVRON_SIZE = 20;

/** The number at the end of a Row. Room for the chevron is always kept, so that the numbers of a card line up. */
export default function FigureValue({ amount, color, hasChevron }) {
  return (
    <View style={styles.value}>
      <Text variant="subheading" color={amount === 0 ? "secondaryText" : color}>
        {formatStatistic(amount)}
      </Text>
      <View style={styles.chevron}>
        {hasChevron && <Icon name="chevron-forward" size={CHEVRON_SIZE} color="secondaryText" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  chevron: { width: CHEVRON_SIZE },
});
