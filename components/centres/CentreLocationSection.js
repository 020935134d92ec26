import { t } from "../../i18n";
import { formatAddress, formatRegionPath } from "../../utils/centreText";
import LocationRow from "../location/LocationRow";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";

export default function CentreLocationSection({ centre, regionTree }) {
  return (
    <Section title={t("centres.detail.location")}>
      <RowGroup>
        <Row
          icon="location-outline"
          title={t("centres.detail.address")}
          subtitle={formatAddress(centre) || t("common.notSet")}
        />
        <Row
          icon="map-outline"
          title={t("centres.fields.region")}
          subtitle={formatRegionPath(regionTree, centre.regionId)}
        />
        <LocationRow lat={centre.lat} lng={centre.lng} />
      </RowGroup>
    </Section>
  );
}
