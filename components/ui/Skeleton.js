import times from "lodash/times";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { colors, radii, sizes, spacing } from "../../theme";
import RowGroup from "./RowGroup";

// Most queries end sooner, and an outline would only flash.
const OUTLINE_DELAY_MILLISECONDS = 200;

/** The outline of `rowCount` rows, shown while data loads. */
export default function Skeleton({ rowCount = 4, style }) {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), OUTLINE_DELAY_MILLISECONDS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={style}>
      {isVisible && <RowGroup>{times(rowCount, renderRowOutline)}</RowGroup>}
    </View>
  );
}

function renderRowOutline(index) {
  return (
    <View key={index} style={styles.row}>
      <View style={styles.tile} />
      <View style={styles.lines}>
        <View style={[styles.line, styles.title]} />
        <View style={[styles.line, styles.subtitle]} />
      </View>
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
