import { act, screen, waitFor, within } from "@testing-library/react-native";

import { getDraft, saveDraft } from "../../../database/draftRepository";
import { storePulledRecords } from "../../../database/pulledRecordRepository";
import { listRecords } from "../../../database/recordRepository";
import { reviseTemplate } from "../../../domain/checklistTemplates";
import { setClockToToday } from "../../support/clock";
import {
  buildChecklistItem,
  buildMonitoringRecord,
  buildRegion,
  buildTemplate,
  CENTRE_ID,
  REGION_ID,
  TEMPLATE_ID,
} from "../../support/factories";
import { openRoute, startApp } from "../../support/renderApp";
import { renderCentre } from "../../support/renderCentre";
import { fillField, pressButton } from "../../support/screenActions";

setClockToToday();

const items = [
  buildChecklistItem({ key: "water", label: "Water is safe" }),
  buildChecklistItem({ key: "meal", label: "Meal quality", answerType: "score" }),
];
const template = buildTemplate({ id: TEMPLATE_ID, items });
const buildInspection = (date, answers, score) =>
  buildMonitoringRecord({ date: `${date}T06:30:00.000Z`, items, answers, score });
const mayInspection = buildInspection("2026-05-12", { water: "no", meal: 5 }, 50);
const juneInspection = buildInspection("2026-06-10", { water: "yes", meal: 2 }, 70);

const FORM_ROUTE = ["MonitoringForm", { centreId: CENTRE_ID }];
const HISTORY_ROUTE = ["MonitoringHistory", { centreId: CENTRE_ID }];
const RESULT_ROUTE = ["MonitoringResult", { recordId: juneInspection.id }];

function renderRoute(route, options) {
  const regions = [buildRegion({ id: REGION_ID })];
  return renderCentre({ route, profile: { role: "supervisor" }, regions, checklistTemplates: [template], ...options });
}

async function chooseAnswer(user, itemLabel, answer) {
  await user.press(within(await screen.findByLabelText(itemLabel)).getByRole("radio", { name: answer }));
}

async function submitInspection({ user, database }, buttonLabel = "Submit") {
  await pressButton(user, buttonLabel);
  await screen.findByText("Inspection saved");
  return listRecords(database, "monitoringRecords");
}

describe("the form", () => {
  test("shows the progress and the running score", async () => {
    const { user } = await renderRoute(FORM_ROUTE);

    await chooseAnswer(user, "Meal quality", "4 of 5");

    expect(screen.getByText("Rampur 1 · 1 of 2 answered")).toBeOnTheScreen();
    expect(screen.getByText("80%")).toBeOnTheScreen();
  });

  test("restores its draft after a restart", async () => {
    const { user, database, services, sessionManager } = await renderRoute(FORM_ROUTE);
    await chooseAnswer(user, "Water is safe", "No");
    await fillField(user, "Observations", "The roof leaks");
    const draftKey = `inspection:${CENTRE_ID}:${TEMPLATE_ID}`;
    await waitFor(async () => expect(await getDraft(database, draftKey)).toHaveProperty("observations"));

    screen.unmount();
    await sessionManager.close();
    await startApp(services);
    await openRoute(...FORM_ROUTE);

    expect(await screen.findByLabelText("Observations")).toHaveDisplayValue("The roof leaks");
    expect(within(screen.getByLabelText("Water is safe")).getByRole("radio", { name: "No" })).toBeChecked();
  });

  test("points out an unanswered item and saves nothing", async () => {
    const { user, database } = await renderRoute(FORM_ROUTE);

    await chooseAnswer(user, "Meal quality", "0 of 5");
    await pressButton(user, "Submit");

    expect(await screen.findByText("Choose an answer")).toBeOnTheScreen();
    expect(screen.getByText("1 item is not answered")).toBeOnTheScreen();
    expect(await listRecords(database, "monitoringRecords")).toEqual([]);
  });

  test("shows the previous answer beside an item", async () => {
    await renderRoute(FORM_ROUTE, { monitoringRecords: [mayInspection, juneInspection] });

    expect(await screen.findByText("Last time: 2 of 5")).toBeOnTheScreen();
  });

  test("gives no score when no item applies", async () => {
    const app = await renderRoute(FORM_ROUTE);

    await chooseAnswer(app.user, "Water is safe", "N/A");
    await chooseAnswer(app.user, "Meal quality", "N/A");
    await submitInspection(app);

    expect(await screen.findByText("No score, because no item applied")).toBeOnTheScreen();
  });

  test("stays on its version when a new one arrives after the first answer", async () => {
    const app = await renderRoute(FORM_ROUTE);
    const revisedTemplate = reviseTemplate(template, { items: [buildChecklistItem({ key: "toilet" })] });
    await chooseAnswer(app.user, "Water is safe", "Yes");

    await act(() =>
      storePulledRecords(app.database, {
        checklistTemplates: [{ ...revisedTemplate, updatedAt: "2026-06-15T07:00:00.000Z" }],
      }),
    );
    await chooseAnswer(app.user, "Meal quality", "5 of 5");

    expect(await submitInspection(app)).toMatchObject([{ templateVersion: 1, items, score: 100 }]);
  });

  test("does not offer a retired template", async () => {
    const otherTemplates = [buildTemplate({ name: "Kitchen" }), buildTemplate({ name: "Old list", isRetired: true })];

    await renderRoute(FORM_ROUTE, { checklistTemplates: [template, ...otherTemplates] });

    expect(await screen.findByText("Kitchen")).toBeOnTheScreen();
    expect(screen.queryByText("Old list")).toBeNull();
  });

  test("is not permitted for a worker", async () => {
    await renderRoute(FORM_ROUTE, { profile: { role: "worker" } });

    expect(await screen.findByText("You cannot open this")).toBeOnTheScreen();
  });
});

describe("the result", () => {
  test("shows the change since the previous inspection", async () => {
    await renderRoute(RESULT_ROUTE, { monitoringRecords: [mayInspection, juneInspection] });

    expect(await screen.findByText("Up 20 points")).toBeOnTheScreen();
  });

  test("is corrected with a recalculated score", async () => {
    const app = await renderRoute(RESULT_ROUTE, { monitoringRecords: [juneInspection] });

    await pressButton(app.user, /Correct this inspection/);
    await chooseAnswer(app.user, "Meal quality", "5 of 5");

    expect(await submitInspection(app, "Save")).toMatchObject([{ date: juneInspection.date, score: 100 }]);
  });

  test("is deleted after a confirmation", async () => {
    const { user, database } = await renderRoute(RESULT_ROUTE, { monitoringRecords: [juneInspection] });

    await pressButton(user, /Delete inspection/);
    await pressButton(user, "Delete inspection");

    await screen.findByText("Inspection deleted");
    expect(await listRecords(database, "monitoringRecords")).toEqual([]);
  });

  test("is read-only for a worker", async () => {
    await renderRoute(RESULT_ROUTE, { profile: { role: "worker" }, monitoringRecords: [juneInspection] });

    expect(await screen.findByText("Needs improvement")).toBeOnTheScreen();
    expect(screen.queryByText("Correct this inspection")).toBeNull();
  });
});

describe("the history", () => {
  test("shows the trend of the scores, oldest first", async () => {
    await renderRoute(HISTORY_ROUTE, { monitoringRecords: [juneInspection, mayInspection] });

    expect(await screen.findByRole("img", { name: "May: 50%, Jun: 70%" })).toBeOnTheScreen();
  });

  test("offers a worker no new inspection", async () => {
    await renderRoute(HISTORY_ROUTE, { profile: { role: "worker" } });

    await screen.findByText("No inspection yet");
    expect(screen.queryByRole("button", { name: "New inspection" })).toBeNull();
  });
});

test("a supervisor's Home lists a centre that was last inspected in an earlier month", async () => {
  await renderRoute(undefined, { monitoringRecords: [mayInspection] });

  expect(await screen.findByText("Last time: 50% on 12 May")).toBeOnTheScreen();
});

test("a supervisor's Home marks a centre that has a draft", async () => {
  const { database } = await renderRoute();

  await act(() => saveDraft(database, `inspection:${CENTRE_ID}:${TEMPLATE_ID}`, { observations: "The roof leaks" }));

  expect(await screen.findByText("Draft")).toBeOnTheScreen();
});
