import { Linking } from "react-native";

import { useSnackbar } from "../../hooks/useSnackbar";
import { t } from "../../i18n";
import { formatPhone } from "../../utils/text";
import IconButton from "../ui/IconButton";

/** Opens the dialler with the phone number of `beneficiary`. It renders nothing without a number. */
export default function CallButton({ beneficiary: { name, phone } }) {
  const { showSnackbar } = useSnackbar();

  function openDialler() {
    Linking.openURL(`tel:${phone}`).catch(() =>
      showSnackbar(t("beneficiaries.cannotCall", { phone: formatPhone(phone) }), "warning"),
    );
  }

  if (!phone) {
    return null;
  }
  return <IconButton variant="tinted" icon="call" label={t("beneficiaries.call", { name })} onPress={openDialler} />;
}
