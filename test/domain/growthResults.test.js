import { findPreviousValue } from "../../domain/entryHistory";
import { findLeadingResult, listEntryResults, listLatestResults } from "../../domain/growthResults";
import { buildChild, buildGrowthEntry, TODAY } from "../support/factories";

const child = buildChild();
const listStatuses = (...parameters) => listLatestResults(...parameters).map(({ status }) => status);

test("takes each indicator from the latest entry that has it", () => {
  const entries = [
    buildGrowthEntry({ date: "2026-05-15", data: { muacCm: 11 } }),
    buildGrowthEntry({ data: { weightKg: 11.5 } }),
  ];

  expect(listStatuses(child, entries, TODAY)).toEqual(["normal", "notMeasured", "notMeasured", "severe"]);
});

test("ignores the results stored with an entry", () => {
  const entry = buildGrowthEntry({ data: { weightKg: 11.5, zScores: { weightForAge: -4 } } });

  expect(listEntryResults(entry, child)).toMatchObject([{ indicator: "weightForAge", status: "normal" }]);
});

test("classifies nothing once the child is past five years", () => {
  expect(new Set(listStatuses(child, [buildGrowthEntry()], "2029-07-01"))).toEqual(new Set(["notClassified"]));
});

test("leads with a severe weight although MUAC is normal", () => {
  const results = listEntryResults(buildGrowthEntry({ data: { weightKg: 7.5, muacCm: 13 } }), child);

  expect(findLeadingResult(results, false)).toMatchObject({ condition: "underweight", status: "severe" });
});

test("leads with oedema whatever the measurements", () => {
  expect(findLeadingResult(listEntryResults(buildGrowthEntry(), child), true).condition).toBe("oedema");
});

test("the previous value of a corrected entry is neither its own nor a later one", () => {
  const entries = ["2026-03-15", "2026-04-15", "2026-05-15"].map((date, index) =>
    buildGrowthEntry({ date, data: { weightKg: 10 + index } }),
  );

  expect(findPreviousValue(entries, entries[1], "weightKg")).toBe(10);
});
