import { t } from "../../i18n";
import { formatCoordinates } from "../../utils/locationText";
import Button from "../ui/Button";
import Field from "../ui/Field";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import LocationNotice from "./LocationNotice";

/** A form's `lat` and `lng`, with the button that starts `location` (from useLocation). */
export default function LocationField({ lat, lng, location, onRemove }) {
  function removeLocation() {
    location.reset();
    onRemove();
  }

  return (
    <Field label={t("location.label")}>
      {typeof lat === "number" && (
        <RowGroup>
          <Row
            icon="navigate-outline"
            title={formatCoordinates({ lat, lng })}
            subtitle={location.position && t("location.accuracy", location.position)}
            action={<IconButton variant="plain" icon="close" label={t("location.remove")} onPress={removeLocation} />}
          />
        </RowGroup>
      )}
      {!location.failure && (
        <Button
          variant="secondary"
          isCompact
          icon="locate"
          label={t("location.use")}
          isLoading={location.isLocating}
          onPress={location.locate}
        />
      )}
      <LocationNotice location={location} />
    </Field>
  );
}
