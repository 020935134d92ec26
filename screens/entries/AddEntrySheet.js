import { StyleSheet, View } from "react-native";

import EntryKindTile from "../../components/entries/EntryKindTile";
import EntrySheet from "../../components/entries/EntrySheet";
import Sheet from "../../components/ui/Sheet";
import { listEntryKinds } from "../../domain/entryKinds";
import { listEntriesOfKind } from "../../domain/records";
import { getVaccineCard, isDoseDue } from "../../domain/vaccineDoses";
import { useEntries } from "../../hooks/useEntries";
import { useSheets } from "../../hooks/useSheets";
import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";
import { spacing } from "../../theme";
import { formatRelativeDate } from "../../utils/dateText";
import { NO_BREAK_SPACE } from "../../utils/text";

function formatHint(kind, beneficiary, entries, today) {
  const dueCount = kind === "health" ? getVaccineCard(beneficiary, entries, today).filter(isDoseDue).length : 0;
  if (dueCount > 0) {
    return t("vaccines.dueCount", { count: dueCount });
  }
  const latestEntry = listEntriesOfKind(entries, kind).at(-1);
  return latestEntry
    ? t("entries.latest", { date: formatRelativeDate(latestEntry.date, today) })
    : t("entries.noneYet");
}

/** Offers the kinds of entry that fit `beneficiary`. */
export default function AddEntrySheet({ beneficiary, onClose }) {
  const { openSheet } = useSheets();
  const today = useToday();
  const entries = useEntries(beneficiary.id).data;

  function openKind(kind) {
    onClose();
    openSheet(EntrySheet, { beneficiary, kind });
  }

  return (
    <Sheet title={t("entries.addTitle")} subtitle={beneficiary.name}>
      <View style={styles.tiles}>
        {listEntryKinds(beneficiary, today).map((kind) => (
          <EntryKindTile
            key={kind}
            kind={kind}
            // A non-breaking space keeps the tile's height while the entries load.
            hint={entries ? formatHint(kind, beneficiary, entries, today) : NO_BREAK_SPACE}
            onPress={() => openKind(kind)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm + 2 },
});
