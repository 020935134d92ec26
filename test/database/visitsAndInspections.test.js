import { getDueInspections } from "../../database/inspectionRepository";
import { updateTemplate } from "../../database/templateRepository";
import { getVisitOverview, listDoneVisitRows } from "../../database/visitListRepository";
import { reviseTemplate } from "../../domain/checklistTemplates";
import {
  buildChecklistItem,
  buildChild,
  buildMonitoringRecord,
  buildPregnantWoman,
  buildTemplate,
  buildVisit,
  CENTRE_ID,
  TODAY,
} from "../support/factories";
import { openCentreDatabase } from "./openCentreDatabase";

const centreIds = [CENTRE_ID];
const child = buildChild();
const buildVisitOn = (day, fields) =>
  buildVisit({ beneficiaryId: child.id, date: `2026-06-${day}T06:30:00.000Z`, ...fields });

describe("visit lists", () => {
  test("a child without a phone number is called on her mother's", async () => {
    const mother = buildPregnantWoman({ phone: "9876500001" });
    const database = await openCentreDatabase({
      beneficiaries: [mother, { ...child, motherId: mother.id }],
      homeVisits: [buildVisitOn("05", { nextDueDate: "2026-06-12" })],
    });

    const { dueVisits } = await getVisitOverview(database, { centreId: null, today: TODAY });

    expect(dueVisits[0]).toMatchObject({ beneficiaryId: child.id, contact: { phone: "9876500001" } });
  });

  test("done visits are the latest ones that are not deleted", async () => {
    const homeVisits = [
      buildVisitOn("01"),
      buildVisitOn("09"),
      buildVisitOn("12", { deleted: true }),
      buildVisitOn("05"),
    ];
    const database = await openCentreDatabase({ beneficiaries: [child], homeVisits });

    expect(await listDoneVisitRows(database, { centreIds, limit: 2 })).toMatchObject({
      rows: [{ visit: homeVisits[1] }, { visit: homeVisits[3] }],
      hasMore: true,
    });
  });

  test.each([
    ["due", (database) => getVisitOverview(database, { centreId: null, today: TODAY })],
    ["done", (database) => listDoneVisitRows(database, { centreIds, limit: 10 })],
  ])("the %s list reads visits through an index", async (_, runQuery) => {
    const database = await openCentreDatabase({ beneficiaries: [child], homeVisits: [buildVisitOn("05")] });
    const query = jest.spyOn(database, "query");

    await runQuery(database);

    const visitQueries = query.mock.calls.filter(([sql]) => sql.includes("home_visits"));
    const plans = await Promise.all(
      visitQueries.map(([sql, params]) => database.query(`EXPLAIN QUERY PLAN ${sql}`, params)),
    );
    const steps = plans.flat().map(({ detail }) => detail);
    expect(steps).toContainEqual(
      expect.stringMatching(/^SEARCH (home_visits|visit) USING .*INDEX home_visits_by_centre/),
    );
    expect(steps).not.toContainEqual(expect.stringMatching(/^SCAN (home_visits|visit)\b/));
  });
});

test.each([
  ["on 31 May in India", { date: "2026-05-31T18:29:00.000Z" }, 1],
  ["on 1 June in India", { date: "2026-05-31T18:30:00.000Z" }, 0],
  ["in June and deleted", { deleted: true }, 1],
])("counts the centres due in June after an inspection %s", async (_, fields, expectedCount) => {
  const database = await openCentreDatabase({ monitoringRecords: [buildMonitoringRecord(fields)] });

  const { rows } = await getDueInspections(database, { centreIds, today: TODAY });

  expect(rows).toHaveLength(expectedCount);
});

test("renaming a template keeps the items that a pull changed while the form was open", async () => {
  const openedTemplate = buildTemplate();
  const pulledItems = [buildChecklistItem({ weight: 3 })];
  const database = await openCentreDatabase({
    checklistTemplates: [reviseTemplate(openedTemplate, { items: pulledItems })],
  });

  const savedTemplate = await updateTemplate(database, openedTemplate, {
    name: "Renamed",
    items: openedTemplate.items,
  });

  expect(savedTemplate).toMatchObject({ name: "Renamed", version: 2, items: pulledItems });
});
