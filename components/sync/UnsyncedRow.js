import { useSheets } from "../../hooks/useSheets";
import { t } from "../../i18n";
import { formatItemKind, formatItemTitle, formatRefusalReason } from "../../utils/syncText";
import Badge from "../ui/Badge";
import Row from "../ui/Row";
import RecordTile from "./RecordTile";
import RefusalSheet from "./RefusalSheet";

function getChangeType({ record, isNew }) {
  if (record?.deleted) return "deleted";
  return isNew ? "new" : "edited";
}

/** An item of getUnsyncedItems. A refused one opens its reason and actions. */
export default function UnsyncedRow({ item, names }) {
  const { openSheet } = useSheets();
  const rowProps = { leading: <RecordTile {...item} />, title: formatItemTitle(item, names) };

  if (item.error) {
    return (
      <Row
        {...rowProps}
        subtitle={`${formatItemKind(item)}\n${formatRefusalReason(item)}`}
        onPress={() => openSheet(RefusalSheet, { item, names })}
      />
    );
  }
  const badge = item.isPhoto ? null : <Badge label={t(`sync.queue.${getChangeType(item)}`)} />;
  return <Row {...rowProps} subtitle={formatItemKind(item)} trailing={badge} />;
}
