import {
  canEditTemplate,
  findPreviousInspection,
  getPreviousAnswers,
  getScoreChange,
  listCentreTemplates,
} from "../../domain/inspections";
import { buildRegionTree } from "../../domain/regionTree";
import {
  buildCentre,
  buildChecklistItem,
  buildMonitoringRecord,
  buildRegion,
  buildTemplate,
} from "../support/factories";

const district = buildRegion();
const [sector, otherSector] = [buildRegion({ parentId: district.id }), buildRegion({ parentId: district.id })];
const regionTree = buildRegionTree([district, sector, otherSector]);

test("a centre gets the templates of its region and above, the nearest first", () => {
  const templates = [null, district.id, otherSector.id, sector.id].map((regionId) => buildTemplate({ regionId }));

  const centreTemplates = listCentreTemplates(templates, buildCentre({ regionId: sector.id }), regionTree);

  expect(centreTemplates.map(({ regionId }) => regionId)).toEqual([sector.id, district.id, null]);
});

test.each([
  ["her own region", sector.id, true],
  ["a higher region", district.id, false],
  ["no region", null, false],
])("whether an administrator can edit a template of %s", (_, regionId, expected) => {
  expect(canEditTemplate(buildTemplate({ regionId }), { regionId: sector.id }, regionTree)).toBe(expected);
});

test("the previous inspection is the latest earlier one of the same template", () => {
  const [april, may, june, july] = ["04", "05", "06", "07"].map((month) =>
    buildMonitoringRecord({ date: `2026-${month}-10T06:30:00.000Z` }),
  );
  const otherTemplateInspection = buildMonitoringRecord({ date: "2026-06-01T06:30:00.000Z", templateId: "other" });

  expect(findPreviousInspection([july, may, otherTemplateInspection, june, april], june)).toBe(may);
});

test("two inspections with one timestamp do not precede each other", () => {
  const inspections = [buildMonitoringRecord(), buildMonitoringRecord()];

  const previousInspections = inspections.map((inspection) => findPreviousInspection(inspections, inspection));

  expect(previousInspections).toEqual([null, inspections[0]]);
});

test("an item whose answer type changed has no previous answer", () => {
  expect(getPreviousAnswers([buildChecklistItem({ answerType: "score" })], buildMonitoringRecord())).toEqual({});
});

test.each([
  [75.4, 70.6, 4],
  [0, 50, -50],
  [50, 0, 50],
  [null, 50, null],
  [50, null, null],
])("the change to score %s from %s is %s", (score, previousScore, expected) => {
  expect(getScoreChange({ score }, { score: previousScore })).toBe(expected);
});
