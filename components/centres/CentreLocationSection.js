import { useRegionTree } from "../../hooks/useRegionTree";
import { t } from "../../i18n";
import { formatAddress, formatRegionPath } from "../../utils/centreText";
import LocationRow from "../location/LocationRow";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";

export default function CentrePlaceSection({ centre }) {
  const tree = useRegionTree().data;

  return (
    <Section title={t("centres.detail.place")}>
      <RowGroup>
        <Row
          icon="location-outline"
          title={t("centres.detail.address")}
          subtitle={formatAddress(centre) || t("common.notSet")}
        />
        <Row
          icon="map-outline"
          title={t("centres.fields.region")}
          subtitle={tree && formatRegionPath(tree, centre.regionId)}
        />
        <LocationRow lat={centre.lat} lng={centre.lng} />
      </RowGroup>
    </Section>
  );
}
