import { StyleSheet } from "react-native";

import { spacing } from "../../theme";
import Skeleton from "./Skeleton";
import StatusState from "./StatusState";

/**
 * Shows the loading and error states of a live query, and otherwise calls `children` with its data.
 * Data that is null or a deleted record shows the "no longer available" state.
 * `isInset` is for use inside content that already has the screen's margins.
 */
export default function QueryResult({ query, isInset, children }) {
  if (query.error) {
    return <StatusState status="error" onRetry={query.retry} isCompact={isInset} />;
  }
  if (query.isLoading) {
    return <Skeleton style={!isInset && styles.skeleton} />;
  }
  if (query.data === null || query.data.deleted) {
    return <StatusState status="removed" isCompact={isInset} />;
  }
  return children(query.data);
}

const styles = StyleSheet.create({
  skeleton: { marginHorizontal: spacing.lg },
});
