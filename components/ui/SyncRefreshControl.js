import { useState } from "react";
import { RefreshControl } from "react-native";

import { useWorkspace } from "../../hooks/useWorkspace";
import { colors } from "../../theme";

/** Pull to sync. Android's ScrollView passes its content and style through `refreshControlProps`. */
export default function SyncRefreshControl(refreshControlProps) {
  const { syncEngine } = useWorkspace();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function runSync() {
    setIsRefreshing(true);
    await syncEngine.syncNow();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      {...refreshControlProps}
      refreshing={isRefreshing}
      onRefresh={runSync}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
}
