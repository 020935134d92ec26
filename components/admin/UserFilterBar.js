import { ROLES } from "../../domain/enums";
import { USER_STATUSES } from "../../domain/users";
import { useSheets } from "../../hooks/useSheets";
import { t } from "../../i18n";
import { getEnumOptions } from "../../utils/enumText";
import Chip from "../ui/Chip";
import ChipBar from "../ui/ChipBar";
import OptionSheet from "../ui/OptionSheet";

export default function UserFilterBar({ filters, onChange }) {
  const { openSheet } = useSheets();
  const optionsByFilter = {
    role: getEnumOptions("role", ROLES),
    status: USER_STATUSES.map((value) => ({ value, label: t(`admin.users.statuses.${value}`) })),
  };

  function renderChip([name, filterOptions]) {
    const value = filters[name];
    const options = [{ value: null, label: t(`admin.users.filters.${name}.all`) }, ...filterOptions];
    const title = t(`admin.users.filters.${name}.title`);
    return (
      <Chip
        key={name}
        label={options.find((option) => option.value === value).label}
        trailingIcon="chevron-down"
        isSelected={value !== null}
        onPress={() =>
          openSheet(OptionSheet, { title, options, value, onSelect: (newValue) => onChange({ [name]: newValue }) })
        }
      />
    );
  }

  return <ChipBar>{Object.entries(optionsByFilter).map(renderChip)}</ChipBar>;
}
