import { useState } from "react";

import Button from "../../components/ui/Button";
import ChipField from "../../components/ui/ChipField";
import SegmentedField from "../../components/ui/SegmentedField";
import Sheet from "../../components/ui/Sheet";
import { countRowsByValue, filterRows, ORDERS, RISK_FILTERS } from "../../domain/beneficiaryFilters";
import { BENEFICIARY_STATUSES } from "../../domain/enums";
import { t } from "../../i18n";
import { formatFilterValue, getFilterOptions } from "../../utils/beneficiaryFilterText";

/** The status, risk and order of the beneficiary list. `onChange` applies each choice at once. */
export default function ListFilterSheet({ rows, initialFilters, onChange, onClose }) {
  const [filters, setFilters] = useState(initialFilters);

  const getFieldProps = (name) => ({
    label: t(`beneficiaries.filters.${name}`),
    value: filters[name],
    onChange: (value) => {
      setFilters({ ...filters, [name]: value });
      onChange({ [name]: value });
    },
  });
  const getOptions = (name, values) => getFilterOptions(name, values, countRowsByValue(rows, filters, name));

  return (
    <Sheet
      title={t("beneficiaries.filters.title")}
      footer={
        <Button
          label={t("beneficiaries.filters.show", { count: filterRows(rows, filters).length })}
          onPress={onClose}
        />
      }
    >
      <ChipField options={getOptions("risk", RISK_FILTERS)} {...getFieldProps("risk")} />
      <ChipField options={getOptions("status", BENEFICIARY_STATUSES)} {...getFieldProps("status")} />
      <SegmentedField
        options={ORDERS.map((value) => ({ value, label: formatFilterValue("order", value) }))}
        {...getFieldProps("order")}
      />
    </Sheet>
  );
}
