import { useNavigation } from "@react-navigation/native";

import ConfirmationSheet from "../../components/ui/ConfirmationSheet";
import { updateBeneficiary } from "../../database/beneficiaryRepository";
import {
  ACTIVE_STATUS_FIELDS,
  getEnrolmentOptions,
  getNewPregnancyPrefill,
  getReturnPrefill,
} from "../../domain/enrolment";
import { hasPermission } from "../../domain/permissions";
import { hasLiveBirth } from "../../domain/pregnancy";
import { useProfile } from "../../hooks/useSession";
import { useSheets } from "../../hooks/useSheets";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import AddEntrySheet from "../entries/AddEntrySheet";
import BabySheet from "./BabySheet";
import ExitSheet from "./ExitSheet";
import PersonalDetailsSheet from "./PersonalDetailsSheet";

/** Returns the `{ name, label, icon, color?, run }` actions that the user may take on the profile, in menu order. */
export function useBeneficiaryActions({ beneficiary, centre, family }, today) {
  const navigation = useNavigation();
  const user = useProfile();
  const { database } = useWorkspace();
  const { openSheet } = useSheets();
  const { showSnackbar } = useSnackbar();
  const { id, centreId, name } = beneficiary;
  const isActive = beneficiary.status === "active";
  const options = getEnrolmentOptions(beneficiary, { nextRecord: family.nextRecord, user, today });
  const openForm = (prefill) => navigation.navigate("BeneficiaryForm", { centreId, prefill });

  function confirmUndo() {
    openSheet(ConfirmationSheet, {
      tone: "information",
      icon: "arrow-undo-outline",
      title: t("beneficiaries.undo.title", { name }),
      message: t("beneficiaries.undo.message"),
      confirmLabel: t("beneficiaries.undo.confirm"),
      onConfirm: async () => {
        await updateBeneficiary(database, beneficiary, ACTIVE_STATUS_FIELDS, today);
        showSnackbar(t("common.saved"));
      },
    });
  }

  function confirmDeletion() {
    openSheet(ConfirmationSheet, {
      title: t("beneficiaries.deletion.title", { name }),
      message: t("beneficiaries.deletion.message"),
      confirmLabel: t("beneficiaries.deletion.confirm"),
      onConfirm: async () => {
        await updateBeneficiary(database, beneficiary, { deleted: true }, today);
        showSnackbar(t("beneficiaries.deletion.done"));
        navigation.goBack();
      },
    });
  }

  const actions = [
    { name: "details", icon: "id-card-outline", run: () => openSheet(PersonalDetailsSheet, { beneficiary, centre }) },
    !isActive && { name: "addEarlierEntry", icon: "add", run: () => openSheet(AddEntrySheet, { beneficiary }) },
    isActive &&
      hasLiveBirth(beneficiary) &&
      family.babies.length > 0 && {
        name: "addTwin",
        icon: "people-outline",
        run: () => openSheet(BabySheet, { mother: beneficiary, registeredCount: family.babies.length }),
      },
    options.canEnrolAgain && {
      name: "enrolAgain",
      icon: "enter-outline",
      run: () => openForm(getReturnPrefill(beneficiary, family.mother)),
    },
    options.canStartPregnancy && {
      name: "newPregnancy",
      icon: "add-circle-outline",
      run: () => openForm(getNewPregnancyPrefill(beneficiary)),
    },
    options.canExit && { name: "exit", icon: "exit-outline", run: () => openSheet(ExitSheet, { beneficiary }) },
    options.canUndoExit && { name: "undoExit", icon: "arrow-undo-outline", run: confirmUndo },
    hasPermission(user, "viewHistory") && {
      name: "history",
      icon: "time-outline",
      run: () => navigation.navigate("RecordHistory", { collection: "beneficiaries", recordId: id }),
    },
    options.canMarkDeceased && {
      name: "markDeceased",
      icon: "flower-outline",
      run: () => openSheet(ExitSheet, { beneficiary, isDeath: true }),
    },
    options.canDelete && { name: "delete", icon: "trash-outline", color: "severe", run: confirmDeletion },
  ];
  return actions.filter(Boolean).map((action) => ({ ...action, label: t(`beneficiaries.actions.${action.name}`) }));
}
