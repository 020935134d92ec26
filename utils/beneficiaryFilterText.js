import { t } from "../i18n";
import { formatEnum } from "./enumText";

const FORMATTERS = {
  type: (value) => formatEnum("beneficiaryGroup", value),
  status: (value) => formatEnum("beneficiaryStatus", value),
  risk: (value) =>
    value === "notMeasured" ? t("beneficiaries.filters.notMeasured") : formatEnum("nutritionStatus", value),
  order: (value) => t(`beneficiaries.filters.orders.${value}`),
};

export function formatFilterValue(filterName, value) {
  return value === "all" ? t("common.all") : FORMATTERS[filterName](value);
}

/** Returns the options "all" and `values` of a filter, each labelled with its count: "Children 64". */
export function getFilterOptions(filterName, values, countsByValue) {
  return ["all", ...values].map((value) => ({
    value,
    label: `${formatFilterValue(filterName, value)} ${countsByValue[value] ?? 0}`,
  }));
}
