import { useServices } from "../../hooks/useServices";
import { useSnackbar } from "../../hooks/useSnackbar";
import { t } from "../../i18n";
import { formatCoordinates } from "../../utils/locationText";
import Icon from "../ui/Icon";
import Row from "../ui/Row";

/** A record's GPS position as text, which opens the phone's maps app. Without `lat` it says that there is none. */
export default function LocationRow({ lat, lng }) {
  const { systemApps } = useServices();
  const { showSnackbar } = useSnackbar();

  if (typeof lat !== "number") {
    return <Row icon="navigate-outline" title={t("location.none")} color="secondaryText" />;
  }
  return (
    <Row
      role="link"
      icon="navigate-outline"
      title={formatCoordinates({ lat, lng })}
      subtitle={t("location.openMaps")}
      trailing={<Icon name="open-outline" size={20} color="secondaryText" />}
      onPress={() => systemApps.openMaps({ lat, lng }).catch(() => showSnackbar(t("location.noMapsApp"), "warning"))}
    />
  );
}
