import { useNavigation } from "@react-navigation/native";

import { normalizeSearchText } from "../../domain/normalization";
import { listChildRegions } from "../../domain/regionTree";
import { t } from "../../i18n";
import { formatRegionCounts } from "../../utils/adminText";
import { joinParts } from "../../utils/text";
import CardList from "../ui/CardList";
import EmptyState from "../ui/EmptyState";
import PictureTile from "../ui/PictureTile";
import Row from "../ui/Row";
import StatusState from "../ui/StatusState";

/** The sub-regions and centres of a region. With a `searchText`, the matching regions of its whole subtree. */
export default function RegionContents({ overview: { region, tree, centres, countsById }, searchText }) {
  const navigation = useNavigation();
  const text = normalizeSearchText(searchText);
  const isMatch = ({ name, code = "" }) => normalizeSearchText(`${name} ${code}`).includes(text);
  const regions = text
    ? Object.values(tree.regionsById).filter((other) => other !== region && countsById[other.id] && isMatch(other))
    : listChildRegions(tree, region.id);

  const regionRows = regions.map(({ id, name, parentId }) => ({
    id,
    title: name,
    subtitle: joinParts(text && tree.regionsById[parentId].name, formatRegionCounts(countsById[id])),
    leading: <PictureTile picture="map" tint="blue" />,
    onPress: () => navigation.push("RegionTree", { regionId: id }),
  }));
  const centreRows = centres.filter(isMatch).map(({ id, name, code }) => ({
    id,
    title: name,
    subtitle: code,
    leading: <PictureTile picture="house" />,
    onPress: () => navigation.navigate("CentreDetail", { centreId: id }),
  }));

  const emptyState = text ? (
    <StatusState status="noResults" />
  ) : (
    <EmptyState picture="map" title={t("admin.regions.emptyTitle")} message={t("admin.regions.emptyMessage")} />
  );

  return (
    <CardList
      sections={[
        { title: t("admin.regions.subRegions"), items: regionRows },
        { title: t("admin.form.centres"), items: centreRows },
      ]}
      renderRow={({ id, ...rowProps }) => <Row {...rowProps} />}
      empty={emptyState}
    />
  );
}
