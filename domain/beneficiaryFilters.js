import countBy from "lodash/countBy";
import orderBy from "lodash/orderBy";

import { searchRows } from "./beneficiarySearch";

export const DEFAULT_FILTERS = { type: "all", status: "active", risk: "all", order: "name" };
export const RISK_FILTERS = ["severe", "moderate", "normal", "notMeasured"];

const ORDER_ARGUMENTS = {
  name: [["name"]],
  youngest: [["beneficiary.dob"], ["desc"]],
  oldest: [["beneficiary.dob"], ["asc"]],
};
export const ORDERS = Object.keys(ORDER_ARGUMENTS);

const VALUE_READERS = {
  type: ({ beneficiary }) => beneficiary.type,
  status: ({ beneficiary }) => beneficiary.status,
  risk: ({ riskStatus }) => riskStatus ?? "notMeasured",
};

/** Returns the rows of getBeneficiaryList that match `filters` (see DEFAULT_FILTERS, plus `searchText`), in order. */
export function filterRows(rows, filters) {
  const activeFilters = Object.keys(VALUE_READERS).filter((filterName) => filters[filterName] !== "all");
  const matches = rows.filter((row) => activeFilters.every((name) => VALUE_READERS[name](row) === filters[name]));
  return searchRows(orderBy(matches, ...ORDER_ARGUMENTS[filters.order]), filters.searchText ?? "");
}

/** Returns the number of rows that each value of `filterName`, or "all", would show under the other `filters`. */
export function countRowsByValue(rows, filters, filterName) {
  const matches = filterRows(rows, { ...filters, [filterName]: "all" });
  return { all: matches.length, ...countBy(matches, VALUE_READERS[filterName]) };
}
