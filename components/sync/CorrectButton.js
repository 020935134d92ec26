import { useNavigation } from "@react-navigation/native";

import { useRecord } from "../../hooks/useRecord";
import { useSheets } from "../../hooks/useSheets";
import { t } from "../../i18n";
import EntrySheet from "../entries/EntrySheet";
import Button from "../ui/Button";

const ROUTE_BUILDERS = {
  regions: () => ["RegionTree"],
  centres: ({ id }) => ["CentreForm", { centreId: id }],
  checklistTemplates: () => ["TemplateList"],
  beneficiaries: ({ id, centreId }) => ["BeneficiaryForm", { centreId, beneficiaryId: id }],
  homeVisits: ({ id, beneficiaryId }) => ["VisitForm", { beneficiaryId, visitId: id }],
  monitoringRecords: ({ id, centreId }) => ["MonitoringForm", { centreId, recordId: id }],
  dailyRegisters: ({ centreId, date }) => ["DailyRegister", { centreId, date }],
};

/** Opens the form that edits `record`, after calling `onOpen`. */
export default function CorrectButton({ collection, record, onOpen }) {
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const beneficiary = useRecord("beneficiaries", record.beneficiaryId).data;
  const isEntry = collection === "entries";

  function openForm() {
    onOpen();
    if (isEntry) openSheet(EntrySheet, { beneficiary, originalEntry: record });
    else navigation.navigate(...ROUTE_BUILDERS[collection](record));
  }

  return (
    <Button
      label={t("sync.refusal.correct")}
      icon="create-outline"
      disabled={isEntry && !beneficiary}
      onPress={openForm}
    />
  );
}
