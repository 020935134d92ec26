import uniq from "lodash/uniq";

function countPeople(tally, path, entries) {
  for (const id of uniq(entries.map(({ beneficiaryId }) => beneficiaryId))) tally.add(path, id);
}

export function countVaccines(tally, { entries }) {
  const immunizations = entries.filter(({ data }) => data.type === "immunization" && !data.isDateUnknown);
  countPeople(tally, "vaccines.people", immunizations);
  for (const { beneficiaryId, data } of immunizations) {
    for (const dose of data.doses) {
      // Two phones can record the same dose.
      if (tally.getAmounts(`doses.${dose}`).has(beneficiaryId)) continue;
      tally.add(`doses.${dose}`, beneficiaryId);
      tally.add("vaccines.doses", beneficiaryId);
    }
  }
}

export function countRation(tally, { entries }) {
  const rations = entries.filter(({ data }) => data.type === "takeHomeRation");
  countPeople(tally, "ration.people", rations);
  for (const { beneficiaryId, data } of rations) tally.add(`ration.${data.unit}`, beneficiaryId, data.quantity);
}
