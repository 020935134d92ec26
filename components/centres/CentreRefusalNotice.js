import { useNavigation } from "@react-navigation/native";

import { getCentreRefusals } from "../../database/centreRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { t } from "../../i18n";
import Notice from "../ui/Notice";

/** Shows that the server refused the centre's last change, and leads to the correction. */
export default function CentreRefusalNotice({ centre }) {
  const navigation = useNavigation();
  const refusal = useLiveQuery(getCentreRefusals, null, ["sync_queue"]).data?.[centre.id];

  if (!refusal) {
    return null;
  }
  const correction =
    refusal.code === "duplicateCode"
      ? {
          message: t("centres.detail.refusal.duplicateCode", { code: centre.code }),
          actionLabel: t("centres.detail.refusal.changeCode"),
          onAction: () => navigation.navigate("CentreForm", { centreId: centre.id }),
        }
      : {
          message: t("centres.detail.refusal.other"),
          actionLabel: t("centres.detail.refusal.openSync"),
          onAction: () => navigation.popTo("Tabs", { screen: "Sync" }),
        };
  return <Notice tone="severe" title={t("centres.detail.refusal.title")} {...correction} />;
}
