import { useNavigation } from "@react-navigation/native";
import compact from "lodash/compact";

import CentreIdentityFields from "../../components/centres/CentreIdentityFields";
import FacilityFields from "../../components/centres/FacilityFields";
import LocationField from "../../components/location/LocationField";
import PhotoField from "../../components/photos/PhotoField";
import Deferred from "../../components/ui/Deferred";
import FormContent from "../../components/ui/FormContent";
import { hasPermission } from "../../domain/permissions";
import { useCentreForm } from "../../hooks/useCentreForm";
import { useLocation } from "../../hooks/useLocation";
import { useProfile } from "../../hooks/useSession";
import { useSnackbar } from "../../hooks/useSnackbar";
import { t } from "../../i18n";

/** The fields of a new centre, or of `centre`. */
export default function CentreForm({ centre, regionTree }) {
  const navigation = useNavigation();
  const { showSnackbar } = useSnackbar();
  const canEditCodeAndRegion = hasPermission(useProfile(), "createCentre");
  const form = useCentreForm({ centre, onSaved: showSavedCentre });
  const location = useLocation({ onPosition: setPosition });

  function setPosition({ lat, lng }) {
    form.setValue("lat", lat);
    form.setValue("lng", lng);
  }

  function showSavedCentre({ id, lat }) {
    const failure = location.isLocating ? "timedOut" : location.failure;
    if (failure && lat === null) {
      showSnackbar(t("location.savedWithout", { reason: t(`location.failures.${failure}`) }), "warning");
    } else {
      showSnackbar(t("centres.form.saved"));
    }
    navigation.popTo("CentreDetail", { centreId: id });
  }

  return (
    <FormContent form={form}>
      <PhotoField
        label={t("centres.fields.photo")}
        value={compact([form.values.photoKey])}
        onChange={([photoKey = null]) => form.setValue("photoKey", photoKey)}
      />
      <CentreIdentityFields form={form} regionTree={regionTree} canEditCodeAndRegion={canEditCodeAndRegion} />
      <Deferred>
        <LocationField
          lat={form.values.lat}
          lng={form.values.lng}
          location={location}
          onRemove={() => setPosition({ lat: null, lng: null })}
        />
        <FacilityFields form={form} />
      </Deferred>
    </FormContent>
  );
}
