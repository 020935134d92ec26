import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, spacing } from "../../theme";
import TitleBar from "./TitleBar";

/** The background, safe area and header of a screen. `toolbar` stays fixed between the header and `children`. */
export default function Screen({ hasHeader = true, toolbar, children, ...headerProps }) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {hasHeader && <TitleBar {...headerProps} />}
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  toolbar: { gap: spacing.sm + 2, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
