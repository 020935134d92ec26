import Screen from "../../components/ui/Screen";
import { t } from "../../i18n";

export default function ReportsScreen() {
  return <Screen title={t("common.tabs.Reports")} />;
}
