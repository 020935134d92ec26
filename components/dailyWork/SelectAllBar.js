import difference from "lodash/difference";
import union from "lodash/union";
import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { spacing } from "../../theme";
import Button from "../ui/Button";
import Text from "../ui/Text";

/** The `countText` of a roster, beside a button that adds `allIds` to `value`, or clears it once it has them all. */
export default function SelectAllBar({ countText, selectAllLabel, allIds, value, onChange }) {
  const isAllSelected = difference(allIds, value).length === 0;

  return (
    <View style={styles.bar}>
      <Text variant="label" weight="bold" aria-live="polite" style={styles.count}>
        {countText}
      </Text>
      <Button
        isCompact
        variant="secondary"
        label={isAllSelected ? t("dailyWork.clearAll") : selectAllLabel}
        onPress={() => onChange(isAllSelected ? [] : union(value, allIds))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  count: { flex: 1, paddingLeft: spacing.xs },
});
