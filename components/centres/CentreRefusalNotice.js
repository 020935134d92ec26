import { useNavigation } from "@react-navigation/native";

import { t } from "../../i18n";
import Notice from "../ui/Notice";

/** The server's `refusal` of the centre's last change, with a link to the correction. */
export default function CentreRefusalNotice({ centre, refusal }) {
  const navigation = useNavigation();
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
