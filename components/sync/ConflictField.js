import get from "lodash/get";
import isEqual from "lodash/isEqual";
import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { colors, radii, sizes, spacing, tones } from "../../theme";
import { formatComparedValue, formatFieldLabel } from "../../utils/recordText";
import RecordPhoto from "../photos/RecordPhoto";
import Columns from "../ui/Columns";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const PHOTO_FIELDS = ["photoKey", "photoKeys"];
const PHOTO_SIZE = 44;

/** The two values of one field. With `onChoose(isRestored)` they are radio buttons. */
export default function ConflictField({ conflict, field, names, isRestorable, isRestored, onChoose }) {
  const { winningVersion, losingVersion, currentRecord } = conflict;
  const label = formatFieldLabel(field, winningVersion);
  const hasChangedSince = !isEqual(get(currentRecord, field) ?? null, get(winningVersion, field) ?? null);
  const isSelectable = Boolean(onChoose) && isRestorable;

  function renderValue(version, otherVersion, isLosing) {
    const isChosen = isLosing === isRestored;
    const text = formatComparedValue(field, version, otherVersion, names);
    const photoKeys = PHOTO_FIELDS.includes(field) ? [version[field] ?? []].flat() : [];
    const Container = isSelectable ? Touchable : View;
    const radioProps = isSelectable && {
      role: "radio",
      "aria-checked": isChosen,
      "aria-label": `${label}: ${text}`,
      onPress: () => onChoose(isLosing),
    };
    return (
      <Container key={String(isLosing)} style={[styles.value, isChosen && styles.chosenValue]} {...radioProps}>
        {isSelectable && (
          <View style={styles.indicator}>
            <Icon
              name={isChosen ? "checkmark-circle" : "ellipse-outline"}
              size={18}
              color={isChosen ? "normal" : "secondaryText"}
            />
          </View>
        )}
        <Text variant="caption" color="secondaryText" style={isSelectable && styles.labelBesideIndicator}>
          {label}
        </Text>
        <Text variant="label" weight={text.includes("\n") ? "semibold" : "bold"}>
          {text}
        </Text>
        <View style={styles.photos}>
          {photoKeys.map((photoKey) => (
            <RecordPhoto key={photoKey} photoKey={photoKey} size={PHOTO_SIZE} canOpen={!isSelectable} />
          ))}
        </View>
      </Container>
    );
  }

  return (
    <View style={styles.field}>
      <Columns gap={spacing.sm}>
        {renderValue(winningVersion, losingVersion, false)}
        {renderValue(losingVersion, winningVersion, true)}
      </Columns>
      {hasChangedSince && (
        <Text variant="caption" color="moderate">
          {t("sync.conflicts.changedSince", {
            value: formatComparedValue(field, currentRecord, winningVersion, names),
          })}
        </Text>
      )}
      {!isRestorable && (
        <Text variant="caption" color="moderate">
          {t("sync.conflicts.needsSupervisor")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  value: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    padding: spacing.sm + 2,
    borderRadius: radii.small,
    backgroundColor: colors.background,
  },
  chosenValue: { backgroundColor: tones.normal.background },
  indicator: { position: "absolute", top: spacing.sm, right: spacing.sm },
  labelBesideIndicator: { paddingRight: spacing.lg },
  photos: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
});
