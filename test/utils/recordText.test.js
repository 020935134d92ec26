import { setLanguage } from "../../i18n";
import {
  formatComparedValue,
  formatFieldLabel,
  formatFieldValue,
  formatRecordKind,
  formatRecordTitle,
} from "../../utils/recordText";
import {
  BENEFICIARY_ID,
  buildCentre,
  buildChild,
  buildDailyRegister,
  buildEducationEntry,
  buildGrowthEntry,
  buildMonitoringRecord,
  buildRegion,
  buildTemplate,
  buildVisit,
  createTestId,
} from "../support/factories";

const RECORDS = [
  buildRegion({ parentId: createTestId() }),
  buildCentre({ photoKey: createTestId(), buildingCondition: "good" }),
  buildTemplate(),
  buildChild({ motherId: createTestId(), previousRecordId: createTestId(), exitReason: "movedAway" }),
  buildGrowthEntry(),
  buildVisit({ photoKeys: [createTestId()], counselling: ["ironTablets"] }),
  buildMonitoringRecord(),
  buildDailyRegister({ presentChildIds: [createTestId()], closureReason: "workerAbsent" }),
];
const SERVER_FIELDS = [
  ...["id", "updatedAt", "updatedBy", "createdBy", "lastSyncAt"],
  ...["nutritionStatus", "score", "version", "earlierVersions"],
];
const EDITABLE_FIELDS = RECORDS.flatMap((record) =>
  Object.keys(record)
    .filter((field) => !SERVER_FIELDS.includes(field))
    .map((field) => ({ field, record })),
);

afterEach(() => setLanguage("en"));

test("has a label for every editable field", () => {
  const unlabelledFields = EDITABLE_FIELDS.filter(({ field }) => formatFieldLabel(field) === "Other details");

  expect(unlabelledFields.map(({ field }) => field)).toEqual([]);
});

test("shows no id, camelCase value or raw object for any editable field", () => {
  const values = EDITABLE_FIELDS.map(({ field, record }) => formatFieldValue(field, record, {}));

  expect(values.filter((value) => /-4000-|[a-z][A-Z]|\[object|\[missing/.test(value))).toEqual([]);
});

test("titles an entry with its beneficiary's name", () => {
  expect(formatRecordTitle("entries", buildGrowthEntry(), { [BENEFICIARY_ID]: "Asha" })).toBe("Asha");
});

test("dates a visit by the day in India", () => {
  const visit = buildVisit({ date: "2026-06-14T19:00:00.000Z" });

  expect(formatRecordKind("homeVisits", visit)).toBe("Home visit · 15 June 2026");
});

test("labels an answer with its question in the current language", () => {
  const record = buildMonitoringRecord({ items: [{ key: "q1", label: "Water is safe", labelHindi: "पानी साफ है" }] });
  setLanguage("hi");

  expect(formatFieldLabel("answers.q1", record)).toBe("पानी साफ है");
});

test.each([
  ["phone", buildChild({ phone: "9876500001" }), "98765 00001"],
  ["phone", buildChild(), "Not entered"],
  ["facilities", buildCentre({ facilities: { water: true, toilet: false, smartTv: true } }), "Water, Smart TV"],
  ["answers.q1", buildMonitoringRecord({ answers: { q1: 0 } }), "0 of 5"],
  ["data.weightKg", buildGrowthEntry(), "11.5\u00a0kg"],
  ["data.levels.social", buildEducationEntry({ data: { levels: { social: "achieved" } } }), "Can do"],
])("formats %s", (field, record, expectedText) => {
  expect(formatFieldValue(field, record, {})).toBe(expectedText);
});

test("names only the children that the other register lacks", () => {
  const register = buildDailyRegister({ presentChildIds: ["a", "b", "c"] });
  const otherRegister = buildDailyRegister({ presentChildIds: ["a"] });

  const text = formatComparedValue("presentChildIds", register, otherRegister, { a: "Asha", b: "Ravi", c: "Diya" });

  expect(text).toBe("3 present\nOnly here: Diya, Ravi");
});
