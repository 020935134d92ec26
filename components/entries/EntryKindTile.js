import { StyleSheet } from "react-native";

import { radii, spacing, tints } from "../../theme";
import { APPEARANCE_BY_KIND } from "../../utils/entryText";
import { formatEnum } from "../../utils/enumText";
import Picture from "../ui/Picture";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

export default function EntryKindTile({ kind, hint, onPress }) {
  const { picture, tint } = APPEARANCE_BY_KIND[kind];
  const label = formatEnum("entryKind", kind);

  return (
    <Touchable
      aria-label={`${label}, ${hint}`}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: tints[tint] }]}
    >
      <Picture name={picture} size={48} style={styles.picture} />
      <Text variant="subheading" maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
      <Text variant="caption" color="secondaryText">
        {hint}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: "40%", padding: spacing.lg, borderRadius: radii.card },
  picture: { marginBottom: spacing.sm },
});
