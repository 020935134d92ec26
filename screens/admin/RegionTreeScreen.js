import { useState } from "react";

import PermissionGate from "../../components/admin/PermissionGate";
import RegionContents from "../../components/admin/RegionContents";
import RegionMenuButton from "../../components/admin/RegionMenuButton";
import RegionNameSheet from "../../components/admin/RegionNameSheet";
import Button from "../../components/ui/Button";
import Footer from "../../components/ui/Footer";
import QueryResult from "../../components/ui/QueryResult";
import Screen from "../../components/ui/Screen";
import SearchField from "../../components/ui/SearchField";
import { getRegionOverview, REGION_TABLES } from "../../database/regionRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useProfile } from "../../hooks/useSession";
import { useSheets } from "../../hooks/useSheets";
import { t } from "../../i18n";
import { formatRegionCounts } from "../../utils/adminText";
import { formatRegionPath } from "../../utils/centreText";

/** One level of the tree: `route.params.regionId`, by default the administrator's own region. */
export default function RegionTreeScreen({ route }) {
  const profile = useProfile();
  const { openSheet } = useSheets();
  const regionId = route.params?.regionId ?? profile.regionId;
  const [searchText, setSearchText] = useState("");
  const overviewQuery = useLiveQuery(getRegionOverview, { regionId }, REGION_TABLES);
  const overview = overviewQuery.data;

  const isSearchable = overview?.countsById[regionId].regionCount > 0;
  const headerProps = overview && {
    title: overview.region.name,
    subtitle:
      regionId === profile.regionId
        ? formatRegionCounts(overview.countsById[regionId])
        : formatRegionPath(overview.tree, overview.region.parentId),
    actions: <RegionMenuButton overview={overview} />,
    toolbar: isSearchable && (
      <SearchField placeholder={t("admin.regions.search")} value={searchText} onChange={setSearchText} />
    ),
  };

  return (
    <PermissionGate action="manageRegions" title={t("admin.regions.title")}>
      <Screen title={t("admin.regions.title")} {...headerProps}>
        <QueryResult query={overviewQuery}>
          {({ tree }) => (
            <>
              <RegionContents overview={overview} searchText={isSearchable ? searchText : ""} />
              <Footer>
                <Button
                  label={t("admin.regions.add")}
                  icon="add"
                  onPress={() => openSheet(RegionNameSheet, { tree, parentId: regionId })}
                />
              </Footer>
            </>
          )}
        </QueryResult>
      </Screen>
    </PermissionGate>
  );
}
