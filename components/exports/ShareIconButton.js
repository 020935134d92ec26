import { ActivityIndicator, StyleSheet } from "react-native";

import { useShareExport } from "../../hooks/useShareExport";
import { t } from "../../i18n";
import { colors, sizes } from "../../theme";
import IconButton from "../ui/IconButton";

/** A title bar action that shares the file of `exportFile` for `subject`. */
export default function ShareIconButton({ label, exportFile, subject }) {
  const share = useShareExport(exportFile, subject);

  if (share.isRunning) {
    return <ActivityIndicator aria-label={t("exports.preparing")} color={colors.primary} style={styles.indicator} />;
  }
  return <IconButton icon="share-outline" label={label} onPress={() => share.run()} />;
}

const styles = StyleSheet.create({
  indicator: { width: sizes.touchTarget, height: sizes.touchTarget },
});
