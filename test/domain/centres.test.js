import states from "../../data/states.json";
import { buildCentreIndex, filterCentres, findCodeDuplicate, listProfileGaps } from "../../domain/centres";
import { buildCentre } from "../support/factories";

describe("filterCentres", () => {
  const index = buildCentreIndex([
    buildCentre({ name: "Rampur 10", code: "0917610", village: "Dewa", buildingCondition: "poor" }),
    buildCentre({ name: "Rampur 2", code: "0917602", village: "Sonari", facilities: { toilet: true } }),
    buildCentre({ name: "देवीपुर", code: "AB-7", regionId: "other-region" }),
  ]);
  const listNames = (filters) => filterCentres(index, filters).map(({ name }) => name);

  test("sorts numbers in names by value", () => {
    expect(listNames({})).toEqual(["Rampur 2", "Rampur 10", "देवीपुर"]);
  });

  test.each([
    ["a name in any letter case", " RAMPUR  1", ["Rampur 10"]],
    ["a code", "ab-7", ["देवीपुर"]],
    ["a code in Devanagari digits", "७६०२", ["Rampur 2"]],
    ["a village and a name together", "sonari ram", ["Rampur 2"]],
    ["a Hindi name", "देवी", ["देवीपुर"]],
  ])("finds %s", (description, searchText, expectedNames) => {
    expect(listNames({ searchText })).toEqual(expectedNames);
  });

  test("filters by region", () => {
    expect(listNames({ regionIds: new Set(["other-region"]) })).toEqual(["देवीपुर"]);
  });

  test("filters by a missing facility", () => {
    expect(listNames({ missingFacility: "toilet" })).toEqual(["Rampur 10", "देवीपुर"]);
  });

  test("filters by building condition", () => {
    expect(listNames({ buildingCondition: "poor" })).toEqual(["Rampur 10"]);
  });
});

describe("findCodeDuplicate", () => {
  const stored = buildCentre({ code: "0AB" });

  test("ignores letter case", () => {
    expect(findCodeDuplicate(buildCentre({ code: "0ab" }), [stored])).toBe(stored);
  });

  test.each([
    ["the centre itself", stored],
    ["the same code in another region", buildCentre({ code: "0AB", regionId: "other-region" })],
    ["a code that differs by a leading zero", buildCentre({ code: "AB" })],
  ])("accepts %s", (description, centre) => {
    expect(findCodeDuplicate(centre, [stored])).toBeNull();
  });
});

test("listProfileGaps names the empty parts of a profile", () => {
  const centre = buildCentre({ village: "Dewa", district: "Barabanki", lat: 0, lng: 0, rooms: 2 });

  expect(listProfileGaps(centre)).toEqual(["photo", "state", "buildingCondition"]);
});

test("the list holds the 28 states and 8 union territories", () => {
  expect(new Set(states.map(({ en }) => en)).size).toBe(36);
});
