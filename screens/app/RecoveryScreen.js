import EmptyState from "../../components/ui/EmptyState";
import Screen from "../../components/ui/Screen";
import { t } from "../../i18n";

export default function RecoveryScreen({ onRetry }) {
  return (
    <Screen hasHeader={false}>
      <EmptyState
        picture="seedling"
        title={t("common.recovery.title")}
        message={t("common.recovery.message")}
        actionLabel={t("common.recovery.action")}
        onAction={() => onRetry()}
      />
    </Screen>
  );
}
