import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useSessionManager } from "../../hooks/useSession";
import { t } from "../../i18n";
import { colors, radii, spacing } from "../../theme";
import ConfirmationSheet from "../ui/ConfirmationSheet";
import SwitchRow from "../ui/SwitchRow";

export default function SignOutSheet({ onClose }) {
  const sessionManager = useSessionManager();
  const [shouldRemoveData, setShouldRemoveData] = useState(false);

  return (
    <ConfirmationSheet
      tone={shouldRemoveData ? "severe" : "primary"}
      icon="log-out-outline"
      title={t("settings.signOut.title")}
      message={t("settings.signOut.message")}
      confirmLabel={t("auth.signOut")}
      cancelLabel={t("settings.signOut.stay")}
      onConfirm={() => sessionManager.signOut({ removeData: shouldRemoveData })}
      onClose={onClose}
    >
      <View style={styles.option}>
        <SwitchRow
          label={t("settings.signOut.removeData")}
          hint={t("settings.signOut.removeHint")}
          value={shouldRemoveData}
          onChange={setShouldRemoveData}
        />
      </View>
    </ConfirmationSheet>
  );
}

const styles = StyleSheet.create({
  option: { paddingHorizontal: spacing.lg, borderRadius: radii.control, backgroundColor: colors.background },
});
