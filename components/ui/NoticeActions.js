import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";

/** Several TextLinks inside a Notice. */
export default function NoticeActions({ children }) {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xl, paddingTop: spacing.xs },
});
