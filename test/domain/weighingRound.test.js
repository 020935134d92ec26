import { findNextChild, listUnmeasuredChildren, listWeighingRows } from "../../domain/weighingRound";
import { buildChild, buildGrowthEntry, buildHealthEntry, buildPregnantWoman, TODAY } from "../support/factories";

const child = buildChild();
const buildMeasurement = (fields) => buildGrowthEntry({ beneficiaryId: child.id, ...fields });
const buildReferral = (date) =>
  buildHealthEntry({ beneficiaryId: child.id, date, data: { type: "referral", facility: "nrc" } });
const severeEntry = buildMeasurement({ date: "2026-06-10", data: { muacCm: 11 } });

test("lists children only", () => {
  expect(listWeighingRows([child, buildPregnantWoman()], [], TODAY)).toHaveLength(1);
});

test.each([
  [{ date: "2026-06-01" }, 0],
  [{ date: "2026-05-31" }, 1],
  [{ isEnteredInError: true }, 1],
])("a measurement with %j leaves %i children unmeasured", (fields, expectedCount) => {
  const rows = listWeighingRows([child], [buildMeasurement(fields)], TODAY);

  expect(listUnmeasuredChildren(rows)).toHaveLength(expectedCount);
});

test("a round of a past month ignores a later month's measurement", () => {
  expect(listWeighingRows([child], [buildMeasurement()], "2026-05-20")[0].entry).toBeNull();
});

test("flags a severe measurement", () => {
  expect(listWeighingRows([child], [severeEntry], TODAY)[0].flags).toMatchObject([{ reason: "muac" }]);
});

test.each([
  ["2026-06-09", false],
  ["2026-06-10", true],
])("a referral on %s for a flag of 10 June gives isReferred %s", (date, expected) => {
  expect(listWeighingRows([child], [severeEntry, buildReferral(date)], TODAY)[0].isReferred).toBe(expected);
});

test("the next child is the first that is neither measured nor skipped", () => {
  const [skippedChild, nextChild] = [buildChild({ name: "Bina" }), buildChild({ name: "Charu" })];
  const rows = listWeighingRows([nextChild, skippedChild, child], [buildMeasurement()], TODAY);

  expect(findNextChild(rows, [skippedChild.id]).name).toBe("Charu");
});
