import { useState } from "react";

import CentreFilterBar from "../../components/centres/CentreFilterBar";
import CentreListRow from "../../components/centres/CentreListRow";
import Button from "../../components/ui/Button";
import CardList from "../../components/ui/CardList";
import EmptyState from "../../components/ui/EmptyState";
import IconButton from "../../components/ui/IconButton";
import QueryResult from "../../components/ui/QueryResult";
import Screen from "../../components/ui/Screen";
import SearchField from "../../components/ui/SearchField";
import StatusState from "../../components/ui/StatusState";
import { hasPermission } from "../../domain/permissions";
import { useCentreList } from "../../hooks/useCentreList";
import { useFilters } from "../../hooks/useFilters";
import { useProfile } from "../../hooks/useSession";
import { t } from "../../i18n";
import { formatCount } from "../../utils/text";

const NO_FILTERS = { regionId: null, missingFacility: null, buildingCondition: null };

function formatSubtitle(matchCount, totalCount) {
  const values = { count: totalCount, matches: formatCount(matchCount), total: formatCount(totalCount) };
  return t(matchCount === totalCount ? "centres.list.count" : "centres.list.matchCount", values);
}

export default function CentreListScreen({ navigation }) {
  const profile = useProfile();
  const [searchText, setSearchText] = useState("");
  const [filters, changeFilters] = useFilters("centres", NO_FILTERS);
  const { query, rows, totalCount, tree } = useCentreList(searchText, filters);
  const canCreate = hasPermission(profile, "createCentre");

  function clearFilters() {
    setSearchText("");
    changeFilters(NO_FILTERS);
  }

  const importButton = hasPermission(profile, "importCentres") && (
    <IconButton
      icon="document-attach-outline"
      label={t("centres.list.import")}
      onPress={() => navigation.navigate("CentreImport")}
    />
  );
  const createButton = canCreate && (
    <Button isCompact icon="add" label={t("centres.list.new")} onPress={() => navigation.navigate("CentreForm")} />
  );
  const toolbar = totalCount > 0 && (
    <>
      <SearchField placeholder={t("centres.list.search")} value={searchText} onChange={setSearchText} />
      <CentreFilterBar filters={filters} tree={tree} onChange={changeFilters} />
    </>
  );
  const empty =
    totalCount > 0 ? (
      <StatusState status="noResults" isCompact actionLabel={t("centres.list.clearFilters")} onAction={clearFilters} />
    ) : (
      <EmptyState
        picture="house"
        title={t("centres.list.empty.title")}
        message={t(canCreate ? "centres.list.empty.admin" : "centres.list.empty.staff")}
      />
    );

  return (
    <Screen
      title={t("common.tabs.Centres")}
      subtitle={totalCount > 0 && formatSubtitle(rows.length, totalCount)}
      actions={importButton}
      toolbar={toolbar}
    >
      <QueryResult query={query}>
        {() => (
          <CardList
            items={rows}
            header={createButton}
            empty={empty}
            renderRow={(row) => (
              <CentreListRow {...row} onPress={() => navigation.navigate("CentreDetail", { centreId: row.id })} />
            )}
          />
        )}
      </QueryResult>
    </Screen>
  );
}
