import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useSheets } from "../../hooks/useSheets";
import { t } from "../../i18n";
import { describeBeneficiary } from "../../utils/beneficiaryText";
import { formatDoses } from "../../utils/entryText";
import { joinLines } from "../../utils/text";
import BeneficiaryRow from "../beneficiaries/BeneficiaryRow";
import CallButton from "../beneficiaries/CallButton";
import EntrySheet from "../entries/EntrySheet";
import CardList from "../ui/CardList";
import ChipBar from "../ui/ChipBar";
import EmptyState from "../ui/EmptyState";
import Notice from "../ui/Notice";
import DoseTotals from "./DoseTotals";

/** Who is due for a dose at the centre, and whose paper card has yet to be copied. */
export default function VaccineDueList({ dueRows, uncopiedPeople, today }) {
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const [chosenTab, setChosenTab] = useState("due");

  function renderDueRow({ beneficiary, doses }) {
    return (
      <BeneficiaryRow
        beneficiary={beneficiary}
        subtitle={joinLines(describeBeneficiary(beneficiary, today), formatDoses(doses.map(({ dose }) => dose)))}
        canTruncateSubtitle={false}
        action={beneficiary.phone && <CallButton beneficiary={beneficiary} />}
        onPress={() => openSheet(EntrySheet, { beneficiary, kind: "health", initialData: { type: "immunization" } })}
      />
    );
  }

  function renderUncopiedRow(beneficiary) {
    const copyCard = () => navigation.navigate("VaccineCardCopy", { beneficiaryId: beneficiary.id });
    return <BeneficiaryRow beneficiary={beneficiary} onPress={copyCard} />;
  }

  const tabOptions = [
    { value: "due", label: t("vaccines.dueList.dueTab", { count: dueRows.length }) },
    { value: "uncopied", label: t("vaccines.dueList.uncopiedTab", { count: uncopiedPeople.length }) },
  ];
  const tabs = uncopiedPeople.length > 0 && <ChipBar options={tabOptions} value={chosenTab} onChange={setChosenTab} />;

  if (tabs && chosenTab === "uncopied") {
    return (
      <CardList
        items={uncopiedPeople}
        renderRow={renderUncopiedRow}
        key="uncopied"
        header={
          <>
            {tabs}
            <Notice message={t("vaccines.dueList.uncopiedHint")} />
          </>
        }
      />
    );
  }
  return (
    <CardList
      sections={["overdue", "due"].map((state) => ({
        title: t(`vaccines.states.${state}`),
        items: dueRows.filter((row) => row.state === state),
      }))}
      getKey={({ beneficiary }) => beneficiary.id}
      renderRow={renderDueRow}
      header={
        <>
          {tabs}
          {dueRows.length > 0 && <DoseTotals dueRows={dueRows} />}
        </>
      }
      empty={
        <EmptyState picture="syringe" title={t("vaccines.noneDue")} message={t("vaccines.dueList.emptyMessage")} />
      }
    />
  );
}
