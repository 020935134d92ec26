import { useState } from "react";

import { useSessionManager } from "../../hooks/useSession";
import { t } from "../../i18n";
import ConfirmationSheet from "../ui/ConfirmationSheet";
import SwitchRow from "../ui/SwitchRow";

export default function SignOutSheet({ onClose }) {
  const sessionManager = useSessionManager();
  const [removeData, setRemoveData] = useState(false);

  return (
    <ConfirmationSheet
      tone={removeData ? "severe" : "primary"}
      icon="log-out-outline"
      title={t("settings.signOut.title")}
      message={t("settings.signOut.message")}
      confirmLabel={t("auth.signOut")}
      cancelLabel={t("settings.signOut.stay")}
      onConfirm={() => sessionManager.signOut({ removeData })}
      onClose={onClose}
    >
      <SwitchRow
        label={t("settings.signOut.removeData")}
        hint={t("settings.signOut.removeHint")}
        value={removeData}
        onChange={setRemoveData}
      />
    </ConfirmationSheet>
  );
}
