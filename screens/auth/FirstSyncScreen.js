import { ActivityIndicator, StyleSheet } from "react-native";

import PasswordSheet from "../../components/sync/PasswordSheet";
import Button from "../../components/ui/Button";
import EmptyState from "../../components/ui/EmptyState";
import Footer from "../../components/ui/Footer";
import Screen from "../../components/ui/Screen";
import Text from "../../components/ui/Text";
import { useSessionManager, useSessionState } from "../../hooks/useSession";
import { useSheets } from "../../hooks/useSheets";
import { useSyncState } from "../../hooks/useSyncState";
import { useSnackbarAction } from "../../hooks/useSnackbarAction";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import { colors, spacing } from "../../theme";
import { formatCount } from "../../utils/text";

export default function FirstSyncScreen() {
  const sessionManager = useSessionManager();
  const { needsPassword } = useSessionState();
  const { openSheet } = useSheets();
  const { syncEngine } = useWorkspace();
  const { isSyncing, isOnline, failure, downloadedRecordCount } = useSyncState();
  const signOut = useSnackbarAction(() => sessionManager.signOut({ removeData: false }));
  const isPaused = !isSyncing && (Boolean(failure) || !isOnline || needsPassword);
  const progress = (
    <Text variant="subheading" color="primary" align="center" aria-live="polite">
      {t("auth.firstSync.progress", { count: downloadedRecordCount, number: formatCount(downloadedRecordCount) })}
    </Text>
  );

  if (!isPaused) {
    return (
      <Screen hasHeader={false}>
        <EmptyState picture="seedling" title={t("auth.firstSync.title")} message={t("auth.firstSync.message")}>
          <ActivityIndicator size="large" color={colors.primary} style={styles.indicator} />
          {downloadedRecordCount > 0 && progress}
        </EmptyState>
      </Screen>
    );
  }

  const passwordProps = {
    picture: "key",
    message: t("sync.password.message"),
    actionLabel: t("sync.password.action"),
    onAction: () => openSheet(PasswordSheet),
  };
  const retryProps = {
    picture: failure === "unexpected" ? "warning" : "antenna",
    message: t(failure === "unexpected" ? "auth.firstSync.failedMessage" : "auth.firstSync.pausedMessage"),
    actionLabel: t("common.tryAgain"),
    onAction: () => syncEngine.syncNow(),
  };

  return (
    <Screen hasHeader={false}>
      <EmptyState title={t("auth.firstSync.pausedTitle")} {...(needsPassword ? passwordProps : retryProps)}>
        {downloadedRecordCount > 0 && progress}
      </EmptyState>
      <Footer>
        <Button variant="text" label={t("auth.signOut")} onPress={() => signOut.run()} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  indicator: { marginVertical: spacing.md },
});
