import { countRowsByValue, DEFAULT_FILTERS } from "../../domain/beneficiaryFilters";
import { BENEFICIARY_TYPES } from "../../domain/enums";
import { t } from "../../i18n";
import { formatFilterValue, getFilterOptions } from "../../utils/beneficiaryFilterText";
import Chip from "../ui/Chip";
import ChipBar from "../ui/ChipBar";
import SearchField from "../ui/SearchField";

/** The search field and type chips of the beneficiary list, and a removable chip for each filter of the sheet. */
export default function ListToolbar({ rows, filters, onChange }) {
  const changedFilterNames = ["status", "risk", "order"].filter((name) => filters[name] !== DEFAULT_FILTERS[name]);

  function renderFilterChip(name) {
    const label = `${t(`beneficiaries.filters.${name}`)}: ${formatFilterValue(name, filters[name])}`;
    return (
      <Chip
        key={name}
        label={label}
        aria-label={t("beneficiaries.filters.remove", { label })}
        trailingIcon="close"
        onPress={() => onChange({ [name]: DEFAULT_FILTERS[name] })}
      />
    );
  }

  return (
    <>
      <SearchField
        placeholder={t("beneficiaries.search.placeholder")}
        value={filters.searchText}
        onChange={(searchText) => onChange({ searchText })}
      />
      <ChipBar
        options={getFilterOptions("type", BENEFICIARY_TYPES, countRowsByValue(rows, filters, "type"))}
        value={filters.type}
        onChange={(type) => onChange({ type })}
      />
      {changedFilterNames.length > 0 && <ChipBar>{changedFilterNames.map(renderFilterChip)}</ChipBar>}
    </>
  );
}
