import QueryResult from "../../components/ui/QueryResult";
import Screen from "../../components/ui/Screen";
import CardCopyForm from "../../components/vaccines/CardCopyForm";
import { useEntries } from "../../hooks/useEntries";
import { useRecord } from "../../hooks/useRecord";
import { t } from "../../i18n";

export default function VaccineCardCopyScreen({ route }) {
  const { beneficiaryId } = route.params;
  const beneficiaryQuery = useRecord("beneficiaries", beneficiaryId);
  const entryQuery = useEntries(beneficiaryId);

  return (
    <Screen title={t("vaccines.copy.title")} subtitle={beneficiaryQuery.data?.name}>
      <QueryResult query={beneficiaryQuery}>
        {(beneficiary) => (
          <QueryResult query={entryQuery}>
            {(entries) => <CardCopyForm beneficiary={beneficiary} entries={entries} />}
          </QueryResult>
        )}
      </QueryResult>
    </Screen>
  );
}
