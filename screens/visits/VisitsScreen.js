import Screen from "../../components/ui/Screen";
import { t } from "../../i18n";

export default function VisitsScreen() {
  return <Screen title={t("common.tabs.Visits")} />;
}
