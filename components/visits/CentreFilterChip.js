import { useSheets } from "../../hooks/useSheets";
import { t } from "../../i18n";
import Chip from "../ui/Chip";
import ChipBar from "../ui/ChipBar";
import OptionSheet from "../ui/OptionSheet";

/** Chooses one of `centres`, or with null all of them. */
export default function CentreFilterChip({ centres, selectedCentre, onChange }) {
  const { openSheet } = useSheets();
  const label = selectedCentre?.name ?? t("visits.filter.allCentres");

  function openOptions() {
    openSheet(OptionSheet, {
      title: t("visits.filter.title"),
      options: [
        { value: null, label: t("visits.filter.allCentres") },
        ...centres.map(({ id, name, code }) => ({ value: id, label: name, subtitle: code })),
      ],
      value: selectedCentre?.id ?? null,
      onSelect: onChange,
    });
  }

  return (
    <ChipBar>
      <Chip
        icon="business-outline"
        trailingIcon="chevron-down"
        label={label}
        aria-label={`${t("visits.filter.title")}: ${label}`}
        isSelected={Boolean(selectedCentre)}
        onPress={openOptions}
      />
    </ChipBar>
  );
}
