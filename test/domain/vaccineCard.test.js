import { buildCopiedEntries, listCopyableDoses } from "../../domain/vaccineCard";
import { listPeopleWithUncopiedCard } from "../../domain/vaccineDoses";
import { BENEFICIARY_ID, buildChild, buildImmunizationEntry, TODAY } from "../support/factories";

test("offers for copying the missing doses whose age has been reached", () => {
  const child = buildChild({ dob: "2026-04-20" });
  const entries = [buildImmunizationEntry({ data: { type: "immunization", doses: ["hepB0", "opv0"] } })];

  const doses = listCopyableDoses(child, entries, TODAY).map(({ dose }) => dose);

  expect(doses).toEqual(["bcg", "opv1", "penta1", "rota1", "fipv1", "pcv1"]);
});

test("copies one entry per date and one for all doses without a date", () => {
  const groups = [
    { doses: ["bcg"], date: "2024-06-15" },
    { doses: ["opv1"], date: null },
    { doses: [], date: "2024-09-01" },
    { doses: ["opv3"], date: null },
  ];

  expect(buildCopiedEntries(BENEFICIARY_ID, groups, TODAY)).toMatchObject([
    { date: "2024-06-15", data: { doses: ["bcg"], isDateUnknown: false } },
    { date: TODAY, data: { doses: ["opv1", "opv3"], isDateUnknown: true } },
  ]);
});

test("lists only the children whose card is still to be copied", () => {
  const children = [buildChild({ name: "Asha" }), buildChild({ name: "Diya", isVaccineCardCopied: true })];

  expect(listPeopleWithUncopiedCard(children, [], TODAY).map(({ name }) => name)).toEqual(["Asha"]);
});
