import { ScrollView, StyleSheet } from "react-native";

import { useBottomInset } from "../../hooks/useBottomInset";
import { spacing } from "../../theme";
import SyncRefreshControl from "./SyncRefreshControl";

/** The scrolling body of a screen, with its margins and the gap between cards. */
export default function ScrollContent({ canPullToSync, children }) {
  const bottomInset = useBottomInset();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={canPullToSync ? <SyncRefreshControl /> : undefined}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});
