import BeneficiaryDetailScreen from "../../screens/beneficiaries/BeneficiaryDetailScreen";
import BeneficiaryFormScreen from "../../screens/beneficiaries/BeneficiaryFormScreen";
import BeneficiaryListScreen from "../../screens/beneficiaries/BeneficiaryListScreen";
import BeneficiarySearchScreen from "../../screens/beneficiaries/BeneficiarySearchScreen";
import NeedsAttentionScreen from "../../screens/beneficiaries/NeedsAttentionScreen";

export const beneficiaryRoutes = {
  BeneficiaryList: BeneficiaryListScreen,
  BeneficiarySearch: BeneficiarySearchScreen,
  BeneficiaryDetail: BeneficiaryDetailScreen,
  BeneficiaryForm: BeneficiaryFormScreen,
  NeedsAttention: NeedsAttentionScreen,
};
