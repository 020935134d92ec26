import isEqual from "lodash/isEqual";
import { useState } from "react";

import BeneficiaryRow from "../../components/beneficiaries/BeneficiaryRow";
import BeneficiaryStatusMarks from "../../components/beneficiaries/BeneficiaryStatusMarks";
import ListToolbar from "../../components/beneficiaries/ListToolbar";
import CentreRecordsGate from "../../components/centres/CentreRecordsGate";
import Button from "../../components/ui/Button";
import CardList from "../../components/ui/CardList";
import EmptyState from "../../components/ui/EmptyState";
import Footer from "../../components/ui/Footer";
import IconButton from "../../components/ui/IconButton";
import QueryResult from "../../components/ui/QueryResult";
import Screen from "../../components/ui/Screen";
import StatusState from "../../components/ui/StatusState";
import { getBeneficiaryList, LIST_TABLES } from "../../database/beneficiaryListRepository";
import { DEFAULT_FILTERS, filterRows } from "../../domain/beneficiaryFilters";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useRecord } from "../../hooks/useRecord";
import { useSheets } from "../../hooks/useSheets";
import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";
import { joinParts } from "../../utils/text";
import ListFilterSheet from "./ListFilterSheet";

const renderRow = ({ beneficiary, riskStatus, syncStatus }) => (
  <BeneficiaryRow
    beneficiary={beneficiary}
    trailing={<BeneficiaryStatusMarks beneficiary={beneficiary} riskStatus={riskStatus} syncStatus={syncStatus} />}
  />
);

export default function BeneficiaryListScreen({ navigation, route }) {
  const { centreId, type = "all" } = route.params;
  const { openSheet } = useSheets();
  const { data: centre } = useRecord("centres", centreId);
  const query = useLiveQuery(getBeneficiaryList, { centreId, today: useToday() }, LIST_TABLES);
  const [filters, setFilters] = useState({ ...DEFAULT_FILTERS, type, searchText: "" });
  const changeFilters = (changes) => setFilters((current) => ({ ...current, ...changes }));
  const rows = query.data ?? [];
  const hasRows = rows.length > 0;
  const activeCount = rows.filter(({ beneficiary }) => beneficiary.status === "active").length;

  function openForm() {
    // The list must show the new record on return.
    const clearedFilters = { ...DEFAULT_FILTERS, order: filters.order, searchText: "" };
    if (!isEqual(filters, clearedFilters)) {
      setFilters(clearedFilters);
    }
    navigation.navigate("BeneficiaryForm", { centreId, prefill: filters.type === "all" ? {} : { type: filters.type } });
  }

  const renderEmptyState = () => (
    <EmptyState
      picture="seedling"
      title={t("beneficiaries.list.emptyTitle")}
      message={t("beneficiaries.list.emptyMessage")}
      actionLabel={t("common.add")}
      actionIcon="add"
      onAction={openForm}
    />
  );

  const renderList = () => (
    <>
      <CardList
        items={filterRows(rows, filters)}
        renderRow={renderRow}
        empty={
          <StatusState
            isCompact
            status="noResults"
            actionLabel={t("beneficiaries.list.showEveryone")}
            onAction={() => changeFilters({ type: "all", status: "all", risk: "all", searchText: "" })}
          />
        }
      />
      <Footer>
        <Button icon="add" label={t("beneficiaries.list.add")} onPress={openForm} />
      </Footer>
    </>
  );

  return (
    <Screen
      title={t("beneficiaries.list.title")}
      subtitle={joinParts(centre?.name, hasRows && t("beneficiaries.list.activeCount", { count: activeCount }))}
      actions={
        hasRows && (
          <IconButton
            icon="options-outline"
            label={t("beneficiaries.filters.title")}
            onPress={() => openSheet(ListFilterSheet, { rows, initialFilters: filters, onChange: changeFilters })}
          />
        )
      }
      toolbar={hasRows && <ListToolbar rows={rows} filters={filters} onChange={changeFilters} />}
    >
      <CentreRecordsGate centreId={centreId}>
        <QueryResult query={query}>{hasRows ? renderList : renderEmptyState}</QueryResult>
      </CentreRecordsGate>
    </Screen>
  );
}
