import { useState } from "react";

import BeneficiaryRow from "../../components/beneficiaries/BeneficiaryRow";
import BeneficiaryStatusMarks from "../../components/beneficiaries/BeneficiaryStatusMarks";
import CardList from "../../components/ui/CardList";
import EmptyState from "../../components/ui/EmptyState";
import QueryResult from "../../components/ui/QueryResult";
import Screen from "../../components/ui/Screen";
import SearchField from "../../components/ui/SearchField";
import StatusState from "../../components/ui/StatusState";
import Text from "../../components/ui/Text";
import { LIST_TABLES, searchBeneficiaries } from "../../database/beneficiaryListRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";
import { describeBeneficiary } from "../../utils/beneficiaryText";
import { joinLines } from "../../utils/text";

/** A result opens the person's record, or with the parameter `isStartingVisit` her visit form. */
export default function BeneficiarySearchScreen({ navigation, route }) {
  const isStartingVisit = route.params?.isStartingVisit;
  const today = useToday();
  const [searchText, setSearchText] = useState("");
  const query = useLiveQuery(searchBeneficiaries, { searchText, today }, LIST_TABLES);
  const hasManyCentres = query.data?.centreCount > 1;

  const openResult = (beneficiaryId) =>
    isStartingVisit
      ? navigation.replace("VisitForm", { beneficiaryId })
      : navigation.navigate("BeneficiaryDetail", { beneficiaryId });

  const renderRow = ({ beneficiary, centre, riskStatus, syncStatus }) => (
    <BeneficiaryRow
      beneficiary={beneficiary}
      subtitle={joinLines(describeBeneficiary(beneficiary, today), hasManyCentres && centre?.name)}
      trailing={<BeneficiaryStatusMarks beneficiary={beneficiary} riskStatus={riskStatus} syncStatus={syncStatus} />}
      onPress={() => openResult(beneficiary.id)}
    />
  );

  const renderResults = ({ rows, matchCount }) => (
    <CardList
      items={rows}
      renderRow={renderRow}
      footer={
        matchCount > rows.length ? (
          <Text variant="caption" color="secondaryText" align="center">
            {t("beneficiaries.search.truncated", { shownCount: rows.length, matchCount })}
          </Text>
        ) : null
      }
      empty={<StatusState isCompact status="noResults" message={t("beneficiaries.search.noResults")} />}
    />
  );

  const prompt = (
    <EmptyState
      isCompact
      picture="magnifier"
      title={t("beneficiaries.search.promptTitle")}
      message={t("beneficiaries.search.promptMessage")}
    />
  );
  // The result of the blank search stays in `query` until that of the first letter arrives.
  const isPromptVisible = searchText.trim() === "" || query.data?.isSearchBlank;

  return (
    <Screen
      title={t(isStartingVisit ? "visits.choosePerson" : "beneficiaries.search.title")}
      subtitle={hasManyCentres && t("beneficiaries.search.centreCount", { count: query.data.centreCount })}
      toolbar={
        <SearchField
          autoFocus
          placeholder={t("beneficiaries.search.placeholder")}
          value={searchText}
          onChange={setSearchText}
        />
      }
    >
      {isPromptVisible ? prompt : <QueryResult query={query}>{renderResults}</QueryResult>}
    </Screen>
  );
}
