import Screen from "../../components/ui/Screen";
import { t } from "../../i18n";

export default function SyncScreen() {
  return <Screen title={t("common.tabs.Sync")} />;
}
