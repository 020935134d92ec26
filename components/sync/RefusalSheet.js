import { discardRefusedPhoto } from "../../database/mediaRepository";
import { discardRefusedRecord } from "../../database/unsyncedRecordRepository";
import { useRetryRefused } from "../../hooks/useRetryRefused";
import { useSheets } from "../../hooks/useSheets";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import { formatItemKind, formatItemTitle, formatRefusalReason, listRefusedFieldMessages } from "../../utils/syncText";
import Button from "../ui/Button";
import ConfirmationSheet from "../ui/ConfirmationSheet";
import Notice from "../ui/Notice";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";
import CorrectButton from "./CorrectButton";

// No edit of the record itself removes the other causes.
const CORRECTABLE_CODES = ["invalid", "duplicateCode", "regionCycle"];

/** Why the server refused `item`, a record or a photo, with the actions to correct, retry or discard it. */
export default function RefusalSheet({ item, names, onClose }) {
  const { database } = useWorkspace();
  const { openSheet } = useSheets();
  const { showSnackbar } = useSnackbar();
  const retry = useRetryRefused({ onQueued: onClose });
  const { id, collection, record, isPhoto, isNew, error } = item;
  const name = formatItemTitle(item, names);
  const kind = formatItemKind(item);
  const canCorrect = !isPhoto && !record.deleted && CORRECTABLE_CODES.includes(error.code);

  async function discardItem() {
    await (isPhoto ? discardRefusedPhoto(database, id) : discardRefusedRecord(database, collection, id));
    showSnackbar(t("sync.refusal.discarded"));
    onClose();
  }

  function confirmDiscard() {
    openSheet(ConfirmationSheet, {
      title: t("sync.refusal.discardTitle"),
      message: t(isNew ? "sync.refusal.discardNew" : "sync.refusal.discardEdit", { name, kind }),
      confirmLabel: t("sync.refusal.discard"),
      onConfirm: discardItem,
    });
  }

  const footer = (
    <>
      {canCorrect && <CorrectButton collection={collection} record={record} onOpen={onClose} />}
      <Button
        label={t("sync.refusal.retry")}
        icon="sync"
        variant={canCorrect ? "secondary" : "primary"}
        onPress={() => retry.run([item])}
      />
      <Button
        label={t("sync.refusal.discard")}
        icon="trash-outline"
        variant="dangerSecondary"
        onPress={confirmDiscard}
      />
    </>
  );

  return (
    <Sheet title={name} subtitle={kind} footer={footer}>
      <Notice tone="severe" title={t("sync.refusal.title")}>
        <Text>{formatRefusalReason(item)}</Text>
        {listRefusedFieldMessages(item).map((message) => (
          <Text key={message} weight="semibold">
            {message}
          </Text>
        ))}
      </Notice>
    </Sheet>
  );
}
