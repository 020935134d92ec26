import { useServices } from "../../hooks/useServices";
import { t } from "../../i18n";
import Notice from "../ui/Notice";
import NoticeActions from "../ui/NoticeActions";
import TextLink from "../ui/TextLink";

/** Why `capture`, from usePhotoCapture, has no photo, with the recovery actions. */
export default function CaptureProblemNotice({ capture: { problem, takePhoto, choosePhoto } }) {
  const { systemApps, crashReports } = useServices();
  const openSystemSettings = () => systemApps.openAppSettings().catch(crashReports.report);

  return (
    <Notice
      tone="moderate"
      title={t(`photos.problems.${problem}.title`)}
      message={t(`photos.problems.${problem}.message`)}
    >
      <NoticeActions>
        {problem === "interrupted" && <TextLink label={t("photos.retake")} onPress={takePhoto} />}
        <TextLink label={t("photos.gallery")} onPress={choosePhoto} />
        {problem === "blocked" && <TextLink label={t("photos.openSettings")} onPress={openSystemSettings} />}
      </NoticeActions>
    </Notice>
  );
}
