import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { isActive } from "../../domain/statusChanges";
import { groupDosesByAge, listCopyableDoses } from "../../domain/vaccineCard";
import { getVaccineCard } from "../../domain/vaccineDoses";
import { useSheets } from "../../hooks/useSheets";
import { t } from "../../i18n";
import { spacing } from "../../theme";
import { formatDueAge } from "../../utils/vaccineText";
import EntryDetailSheet from "../entries/EntryDetailSheet";
import EntrySheet from "../entries/EntrySheet";
import Deferred from "../ui/Deferred";
import EmptyState from "../ui/EmptyState";
import RowGroup from "../ui/RowGroup";
import Section from "../ui/Section";
import DoseRow from "./DoseRow";
import VaccineSummary from "./VaccineSummary";

/** The vaccine card of a child or woman. After an exit it shows the given doses only. */
export default function VaccinePanel({ beneficiary, entries, today }) {
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const isEnrolled = isActive(beneficiary, today);

  function recordDoses(doses) {
    openSheet(EntrySheet, { beneficiary, kind: "health", initialData: { type: "immunization", doses } });
  }

  function openDose({ dose, entryId }) {
    if (entryId) {
      openSheet(EntryDetailSheet, { beneficiary, entryId });
    } else {
      recordDoses([dose]);
    }
  }

  const card = getVaccineCard(beneficiary, entries, today).filter(({ state }) => isEnrolled || state === "given");
  const canCopy = listCopyableDoses(beneficiary, entries, today).length > 0;
  const copyCard = () => navigation.navigate("VaccineCardCopy", { beneficiaryId: beneficiary.id });

  if (card.length === 0) {
    return <EmptyState isCompact picture="syringe" title={t("vaccines.noneRecorded")} />;
  }
  return (
    <View style={styles.panel}>
      {isEnrolled && (
        <VaccineSummary card={card} today={today} onRecord={() => recordDoses([])} onCopy={canCopy ? copyCard : null} />
      )}
      <Deferred>
        {groupDosesByAge(card).map(({ key, dueAge, doses }) => (
          <Section key={key} title={formatDueAge(dueAge, beneficiary)}>
            <RowGroup>
              {doses.map((cardDose) => (
                <DoseRow key={cardDose.dose} cardDose={cardDose} today={today} onPress={() => openDose(cardDose)} />
              ))}
            </RowGroup>
          </Section>
        ))}
      </Deferred>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
});
