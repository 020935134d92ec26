import { t } from "../../i18n";
import LocationNotice from "../location/LocationNotice";
import Notice from "../ui/Notice";

/** Shows whether a new visit will get a GPS stamp. `location` comes from useLocation. */
export default function VisitLocationNotice({ location, isToday }) {
  if (!isToday) {
    return <Notice icon="navigate-outline" message={t("visits.form.earlierDay")} />;
  }
  if (location.position && !location.isLocating) {
    return (
      <Notice
        tone="normal"
        title={t("visits.form.locationFound")}
        message={t("location.accuracy", location.position)}
      />
    );
  }
  return <LocationNotice location={location} />;
}
