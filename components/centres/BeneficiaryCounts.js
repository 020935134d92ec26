import { StyleSheet, View } from "react-native";

import { BENEFICIARY_TYPES } from "../../domain/enums";
import { colors, spacing } from "../../theme";
import { formatEnum } from "../../utils/enumText";
import { formatCount, NO_VALUE } from "../../utils/text";
import { TILE_BY_TYPE } from "../beneficiaries/BeneficiaryAvatar";
import PictureTile from "../ui/PictureTile";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** Three tiles, for use inside a Card. `counts` is `{ child, pregnant, lactating }`, or null when unknown. */
export default function BeneficiaryCounts({ counts, onSelectType, style }) {
  const Tile = onSelectType ? Touchable : View;

  return (
    <View style={[styles.tiles, style]}>
      {BENEFICIARY_TYPES.map((type, index) => {
        const label = formatEnum("beneficiaryGroup", type);
        const countText = counts ? formatCount(counts[type] ?? 0) : NO_VALUE;
        return (
          <Tile
            key={type}
            accessible
            aria-label={`${label}: ${countText}`}
            onPress={onSelectType && (() => onSelectType(type))}
            style={[styles.tile, index > 0 && styles.divided]}
          >
            <PictureTile {...TILE_BY_TYPE[type]} size={44} />
            <Text variant="heading" style={styles.count}>
              {countText}
            </Text>
            <Text variant="caption" color="secondaryText" align="center">
              {label}
            </Text>
          </Tile>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row" },
  tile: { flex: 1, alignItems: "center", paddingHorizontal: spacing.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.background },
  count: { marginTop: spacing.xs },
});
