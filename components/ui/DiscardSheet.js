import { t } from "../../i18n";
import ConfirmationSheet from "./ConfirmationSheet";

export default function DiscardSheet({ onDiscard, onClose }) {
  return (
    <ConfirmationSheet
      icon="create-outline"
      title={t("common.discard.title")}
      message={t("common.discard.message")}
      confirmLabel={t("common.discard.confirm")}
      cancelLabel={t("common.discard.cancel")}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
