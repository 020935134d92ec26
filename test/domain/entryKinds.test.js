import { listEntryKinds } from "../../domain/entryKinds";
import { buildChild, buildPregnantWoman, TODAY } from "../support/factories";

test.each([
  ["a child under three", buildChild({ dob: "2023-06-16" }), ["growth", "nutrition", "health"]],
  ["a child of three", buildChild({ dob: "2023-06-15" }), ["growth", "nutrition", "health", "education"]],
  ["a woman", buildPregnantWoman(), ["pregnancyCheck", "nutrition", "health"]],
])("offers the kinds that fit %s", (_title, beneficiary, expected) => {
  expect(listEntryKinds(beneficiary, TODAY)).toEqual(expected);
});
