import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { listFieldChanges } from "../../sync/recordHistory";
import { spacing } from "../../theme";
import { formatTimestamp } from "../../utils/dateText";
import { formatEnum } from "../../utils/enumText";
import { formatFieldLabel, formatFieldValue } from "../../utils/recordText";
import { joinParts } from "../../utils/text";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import Divider from "../ui/Divider";
import Notice from "../ui/Notice";
import Text from "../ui/Text";
import RoleTile from "./RoleTile";

export default function RecordVersionCard({ entry, today }) {
  const { userName, userRole, updatedAt, outcome, version, previousVersion, names } = entry;

  function renderChange({ field, hasPreviousValue }) {
    const value = formatFieldValue(field, version, names);
    const previousValue = hasPreviousValue ? formatFieldValue(field, previousVersion, names) : value;
    return (
      <View key={field}>
        <Text variant="caption" color="secondaryText">
          {formatFieldLabel(field)}
        </Text>
        <Text variant="label" weight="bold">
          {value}
        </Text>
        {previousValue !== value && (
          <Text variant="caption" color="secondaryText">
            {t("admin.history.previousValue", { value: previousValue })}
          </Text>
        )}
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.author}>
        <RoleTile role={userRole} size={44} />
        <View style={styles.authorText}>
          <Text variant="label" weight="bold">
            {userName}
          </Text>
          <Text variant="caption" color="secondaryText">
            {joinParts(formatEnum("role", userRole), formatTimestamp(updatedAt, today))}
          </Text>
        </View>
      </View>
      <Divider />
      {outcome === "created" && <Badge tone="normal" icon="add-circle" label={t("admin.history.created")} />}
      {listFieldChanges(entry).map(renderChange)}
      {outcome === "lostConflict" && (
        <Notice tone="moderate" title={t("admin.history.notApplied")} message={t("admin.history.notAppliedNote")} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  author: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  authorText: { flex: 1 },
});
