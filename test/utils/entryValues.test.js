import { omitInvalidData, toEntryData, toFormData } from "../../utils/entryValues";
import { buildChild, buildGrowthEntry, TODAY } from "../support/factories";

const child = buildChild({ dob: "2025-06-15" });
const convertValues = (kind, typedData) =>
  toEntryData({ date: TODAY, data: { ...toFormData(kind), ...typedData } }, child);

test("reads Devanagari digits and a decimal comma", () => {
  expect(convertValues("growth", { weightKg: "८,५" })).toEqual({ weightKg: 8.5, hasOedema: false });
});

test("stores the standard position of the age with a height", () => {
  expect(convertValues("growth", { heightCm: "74" }).measurementPosition).toBe("lying");
});

test("drops the fields of a type that was chosen and then left", () => {
  const typedData = { type: "illness", symptoms: ["fever"], doses: ["bcg"], facility: "phc" };

  expect(convertValues("health", typedData)).toEqual({ type: "illness", symptoms: ["fever"] });
});

test("drops a cleared developmental area", () => {
  const typedData = { type: "assessment", levels: { physical: null, language: "achieved" } };

  expect(convertValues("education", typedData).levels).toEqual({ language: "achieved" });
});

test("keeps an absence when an entry is opened for correction", () => {
  expect(toFormData("education", { type: "attendance", isPresent: false }).isPresent).toBe(false);
});

test("leaves a field with an error out of the live result", () => {
  const entry = buildGrowthEntry({ data: { weightKg: 8, muacCm: 1 } });

  expect(omitInvalidData(entry, { "data.muacCm": { code: "outOfRange" } }).data).toEqual({ weightKg: 8 });
});
