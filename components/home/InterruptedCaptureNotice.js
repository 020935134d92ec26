import { useNavigation } from "@react-navigation/native";

import { getOpenCapture, removeOpenCapture } from "../../database/captureRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useServices } from "../../hooks/useServices";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import Notice from "../ui/Notice";
import NoticeActions from "../ui/NoticeActions";
import TextLink from "../ui/TextLink";

/** Leads back to the form whose camera was open when the system killed the app. */
export default function InterruptedCaptureNotice() {
  const navigation = useNavigation();
  const { database } = useWorkspace();
  const { crashReports } = useServices();
  const route = useLiveQuery(getOpenCapture, null, ["drafts"]).data?.route;

  if (!route) {
    return null;
  }
  return (
    <Notice icon="camera" title={t("photos.resume.title")} message={t("photos.resume.message")}>
      <NoticeActions>
        <TextLink label={t("photos.resume.action")} onPress={() => navigation.navigate(route.name, route.params)} />
        <TextLink label={t("common.close")} onPress={() => removeOpenCapture(database).catch(crashReports.report)} />
      </NoticeActions>
    </Notice>
  );
}
