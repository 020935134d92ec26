import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { PICTURE_BY_TYPE } from "../../utils/entryText";
import { formatEnum } from "../../utils/enumText";
import PictureOption from "../ui/PictureOption";

/** Chooses `data.type` among the `types` of `kind`. */
export default function EntryTypeField({ kind, types, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={formatEnum("entryKind", kind)} style={styles.cards}>
      {types.map((type) => (
        <PictureOption
          key={type}
          label={formatEnum(`${kind}Type`, type)}
          picture={PICTURE_BY_TYPE[type]}
          isSelected={type === value}
          onPress={() => onChange(type)}
          style={styles.card}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  card: { flexBasis: "40%", gap: 0, paddingVertical: spacing.xs },
});
