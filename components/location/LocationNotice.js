import { useServices } from "../../hooks/useServices";
import { t } from "../../i18n";
import Notice from "../ui/Notice";
import NoticeActions from "../ui/NoticeActions";
import TextLink from "../ui/TextLink";

/** The progress of `location`, from useLocation, or why it failed. It renders nothing when idle or successful. */
export default function LocationNotice({ location: { isLocating, position, failure, locate } }) {
  const { systemApps, crashReports } = useServices();

  if (isLocating) {
    const message = position ? t("location.improving", position) : t("location.searchingHint");
    return <Notice icon="locate" title={t("location.searching")} message={message} />;
  }
  if (!failure) {
    return null;
  }

  const openSystemSettings = { blocked: systemApps.openAppSettings, switchedOff: systemApps.openLocationSettings }[
    failure
  ];
  return (
    <Notice tone="moderate" title={t(`location.failures.${failure}`)} message={t("location.savesWithout")}>
      <NoticeActions>
        {openSystemSettings && (
          <TextLink
            label={t("location.openSettings")}
            onPress={() => openSystemSettings().catch(crashReports.report)}
          />
        )}
        <TextLink label={t("common.tryAgain")} onPress={locate} />
      </NoticeActions>
    </Notice>
  );
}
