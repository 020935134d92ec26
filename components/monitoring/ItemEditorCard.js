import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { spacing } from "../../theme";
import { describeItem } from "../../utils/monitoringText";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import Text from "../ui/Text";

/** One item of the template form. `onMove` receives -1 or 1. */
export default function ItemEditorCard({ item, index, isLast, onEdit, onMove, onRemove }) {
  const number = index + 1;
  const getLabel = (action) => t(`monitoring.templates.itemActions.${action}`, { number });

  return (
    <Card style={styles.card}>
      <View accessible>
        <Text variant="label" weight="bold">{`${number}. ${item.label}`}</Text>
        {Boolean(item.labelHindi) && <Text>{item.labelHindi}</Text>}
        <Text variant="caption" color="secondaryText">
          {describeItem(item)}
        </Text>
      </View>
      <View style={styles.actions}>
        <IconButton
          variant="tinted"
          icon="arrow-up"
          label={getLabel("moveUp")}
          disabled={index === 0}
          onPress={() => onMove(-1)}
        />
        <IconButton
          variant="tinted"
          icon="arrow-down"
          label={getLabel("moveDown")}
          disabled={isLast}
          onPress={() => onMove(1)}
        />
        <View style={styles.spacer} />
        <IconButton variant="plain" icon="trash-outline" label={getLabel("remove")} onPress={onRemove} />
        <IconButton variant="tinted" icon="create-outline" label={getLabel("edit")} onPress={onEdit} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  actions: { flexDirection: "row", gap: spacing.sm },
  spacer: { flex: 1 },
});
