import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { colors, radii, sizes, spacing } from "../../theme";
import RowGroup from "./RowGroup";

/** The outline of `rowCount` rows, shown while data loads. */
export default function Skeleton({ rowCount = 4, style }) {
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={style}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, styles.title]} />
              <View style={[styles.line, styles.subtitle]} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.small,
    backgroundColor: colors.background,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 12, borderRadius: radii.pill },
  title: { width: "60%", backgroundColor: colors.border },
  subtitle: { width: "40%", backgroundColor: colors.background },
});
