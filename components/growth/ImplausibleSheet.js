import { t } from "../../i18n";
import ConfirmationSheet from "../ui/ConfirmationSheet";

/** Asks to measure again before `onConfirm` saves an entry that has `implausibleScores`. */
export default function ImplausibleSheet({ implausibleScores, onConfirm, onClose }) {
  const reason = t(`growth.implausible.${implausibleScores[0]}`);

  return (
    <ConfirmationSheet
      tone="moderate"
      icon="repeat-outline"
      title={t("growth.implausible.title")}
      message={`${reason} ${t("growth.implausible.advice")}`}
      confirmLabel={t("growth.implausible.confirm")}
      cancelLabel={t("growth.implausible.cancel")}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
