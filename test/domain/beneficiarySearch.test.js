import { countRowsByValue, DEFAULT_FILTERS, filterRows } from "../../domain/beneficiaryFilters";
import { buildSearchKeys } from "../../domain/beneficiarySearch";
import { buildChild, buildPregnantWoman } from "../support/factories";

const mother = buildPregnantWoman({ name: "Rekha Singh", phone: "9876543210" });
const beneficiaries = [
  buildChild({ name: "aarav", dob: "2023-01-01", motherId: mother.id }),
  buildChild({ name: "चाँदनी", dob: "2025-01-01", guardianName: "Mohan Lal" }),
  mother,
];
const rows = buildSearchKeys(beneficiaries).map((searchKeys, index) => ({
  ...searchKeys,
  beneficiary: beneficiaries[index],
  riskStatus: index === 0 ? "severe" : null,
}));

const listNames = (filters) => filterRows(rows, { ...DEFAULT_FILTERS, ...filters }).map((row) => row.beneficiary.name);

test.each([
  ["a guardian's name", "MOHAN", ["चाँदनी"]],
  ["words in any order", "singh aarav", ["aarav"]],
  ["anusvara for chandrabindu", "चांदनी", ["चाँदनी"]],
  ["a phone number with a prefix", "+91 98765 43210", ["Rekha Singh"]],
  ["the start of a prefixed phone number", "+91 987", ["Rekha Singh"]],
  ["Devanagari digits", "४३२१०", ["Rekha Singh"]],
  ["a wildcard as plain text", "%", []],
])("searches by %s", (_, searchText, expectedNames) => {
  expect(listNames({ searchText })).toEqual(expectedNames);
});

test("ranks a woman before the children who match by her name", () => {
  expect(listNames({ searchText: "rekha" })).toEqual(["Rekha Singh", "aarav"]);
});

test.each([
  ["name", ["aarav", "Rekha Singh", "चाँदनी"]],
  ["youngest", ["चाँदनी", "aarav", "Rekha Singh"]],
  ["oldest", ["Rekha Singh", "aarav", "चाँदनी"]],
])("sorts by %s", (order, expectedNames) => {
  expect(listNames({ order })).toEqual(expectedNames);
});

test("counts each risk under the other filters", () => {
  const filters = { ...DEFAULT_FILTERS, type: "child", risk: "severe" };

  expect(countRowsByValue(rows, filters, "risk")).toEqual({ all: 2, severe: 1, notMeasured: 1 });
});
