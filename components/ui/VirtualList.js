import { FlashList } from "@shopify/flash-list";

import { useBottomInset } from "../../hooks/useBottomInset";
import { spacing } from "../../theme";
import SyncRefreshControl from "./SyncRefreshControl";

// In dp. It is FlashList's default on a phone; in a browser the default is twice as large.
const DRAW_DISTANCE = 250;
// A screenful of rows. By default FlashList mounts and measures two rows at a time.
const INITIAL_DRAW_PROPS = { initialDrawBatchSize: 8 };

/** A FlashList with the screen's margins and pull to sync. */
export default function VirtualList(listProps) {
  const bottomInset = useBottomInset();

  return (
    <FlashList
      keyExtractor={(item) => item.id}
      drawDistance={DRAW_DISTANCE}
      overrideProps={INITIAL_DRAW_PROPS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Anchoring would hide rows that a save or a filter inserts above the first visible one.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: bottomInset + spacing.lg }}
      {...listProps}
    />
  );
}
