import { findLikelyDuplicates } from "../../domain/duplicates";
import { buildChild } from "../support/factories";

const listReasons = (candidate, existing) => findLikelyDuplicates(candidate, [existing]).map(({ reason }) => reason);

test.each([
  ["Pooja Kumari", "puja"],
  ["Aarav Singh", "Arav"],
  ["Lakshmi", "Lakshmy"],
  ["पूजा कुमारी", "पूजा"],
])("finds %s similar to %s", (name, existingName) => {
  expect(listReasons(buildChild({ name }), buildChild({ name: existingName }))).toEqual(["similarNameAndAge"]);
});

test.each([
  ["Asha Kumari", "Usha Kumari"],
  ["Aarav Singh", "Aarav Yadav"],
  ["Baby of Pooja", "Baby of Rekha"],
])("distinguishes %s from %s", (name, existingName) => {
  expect(listReasons(buildChild({ name }), buildChild({ name: existingName }))).toEqual([]);
});

test("accepts the same name at another age", () => {
  expect(listReasons(buildChild({ dob: "2022-06-15" }), buildChild())).toEqual([]);
});

test("warns of the same mother and date of birth", () => {
  const twin = buildChild({ name: "Ravi", motherId: "mother" });

  expect(listReasons(twin, buildChild({ motherId: "mother" }))).toEqual(["sameMotherAndDob"]);
});

test("does not match a record with itself", () => {
  const child = buildChild();

  expect(listReasons(child, child)).toEqual([]);
});

test("does not match a returning child with her previous record", () => {
  const previous = buildChild({ status: "exited" });

  expect(listReasons(buildChild({ previousRecordId: previous.id }), previous)).toEqual([]);
});
