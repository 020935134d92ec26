import { useNavigation } from "@react-navigation/native";

import { t } from "../../i18n";
import EmptyState from "../ui/EmptyState";

/** The state of a round that has nobody on its roster. */
export default function EmptyRound({ centreId, ...emptyStateProps }) {
  const navigation = useNavigation();

  return (
    <EmptyState
      actionLabel={t("dailyWork.addBeneficiary")}
      actionIcon="add"
      onAction={() => navigation.navigate("BeneficiaryForm", { centreId })}
      {...emptyStateProps}
    />
  );
}
