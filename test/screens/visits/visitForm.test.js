import { screen, waitFor } from "@testing-library/react-native";

import { getDraft } from "../../../database/draftRepository";
import { listRecords } from "../../../database/recordRepository";
import { setClockToToday } from "../../support/clock";
import { buildChild, buildGrowthEntry, buildPregnantWoman, buildVisit } from "../../support/factories";
import { createFakeLocation } from "../../support/fakeMediaServices";
import { renderCentre } from "../../support/renderCentre";
import { fillDate, fillField, pressButton, pressRadio } from "../../support/screenActions";

setClockToToday();

const woman = buildPregnantWoman();
const child = buildChild();
const severeEntry = buildGrowthEntry({ beneficiaryId: child.id, data: { muacCm: 11 } });
const storedVisit = buildVisit({
  beneficiaryId: woman.id,
  date: "2026-06-10T05:00:00.000Z",
  findings: "Feet are swollen",
  lat: 27.5,
  lng: 80.5,
});

function openForm(beneficiary, options) {
  const route = ["VisitForm", { beneficiaryId: beneficiary.id }];
  return renderCentre({ route, beneficiaries: [beneficiary], ...options });
}

function openDetail(options) {
  const route = ["VisitDetail", { visitId: storedVisit.id }];
  return renderCentre({ route, beneficiaries: [woman], homeVisits: [storedVisit], ...options });
}

async function saveVisit({ user, database }, snackbarText = "Visit saved") {
  await pressButton(user, "Save visit");
  await screen.findByText(snackbarText);
  return listRecords(database, "homeVisits");
}

describe("a new visit", () => {
  test("is prefilled from the schedule and stamped with GPS", async () => {
    const app = await openForm(woman);
    await screen.findByText("Location found");

    expect(await saveVisit(app)).toMatchObject([
      { purpose: "pregnancy", nextDueDate: "2026-07-15", lat: 27.0361, lng: 81.1669 },
    ]);
  });

  test("stores the chosen counselling topics", async () => {
    const app = await openForm(woman);

    await app.user.press(await screen.findByRole("checkbox", { name: "Iron tablets" }));

    expect(await saveVisit(app)).toMatchObject([{ counselling: ["ironTablets"] }]);
  });

  test("is saved without waiting for a GPS fix", async () => {
    const app = await openForm(woman, { services: { location: createFakeLocation({ positions: [] }) } });

    expect(await saveVisit(app, /^Saved without GPS/)).toMatchObject([{ lat: null, lng: null }]);
  });

  test("for an earlier day has no GPS stamp, and its suggested next date follows", async () => {
    const app = await openForm(woman);

    await pressButton(app.user, "Date: Today");
    await pressRadio(app.user, "Yesterday");

    expect(await saveVisit(app)).toMatchObject([
      { date: "2026-06-14T06:30:00.000Z", nextDueDate: "2026-07-14", lat: null, lng: null },
    ]);
  });

  test("shows the open risk of a flagged child and suggests a week", async () => {
    await openForm(child, { entries: [severeEntry] });

    expect(await screen.findByRole("radio", { name: "1 week" })).toBeChecked();
    expect(screen.getByText("MUAC 11.0 cm")).toBeOnTheScreen();
  });

  test("shows the findings of the last visit", async () => {
    await openForm(woman, { homeVisits: [storedVisit] });

    expect(await screen.findByText("Feet are swollen")).toBeOnTheScreen();
  });

  test("rejects a next visit before this one", async () => {
    const { user, database } = await openForm(woman);

    await fillDate(user, "Date of next visit", "2026-06-01");
    await pressButton(user, "Save visit");

    expect(await screen.findByText("The next visit cannot be before this one")).toBeOnTheScreen();
    expect(await listRecords(database, "homeVisits")).toEqual([]);
  });

  test("keeps a draft", async () => {
    const { user, database } = await openForm(woman);

    await fillField(user, "Findings", "Eats well");

    await waitFor(async () => expect(await getDraft(database, `visit:${woman.id}`)).toEqual({ findings: "Eats well" }));
  });
});

describe("a stored visit", () => {
  test("keeps its time and GPS stamp when corrected", async () => {
    const app = await openDetail();

    await pressButton(app.user, /Correct this visit/);
    await fillField(app.user, "Findings", "Feet are normal");

    expect(await saveVisit(app)).toMatchObject([
      { id: storedVisit.id, findings: "Feet are normal", date: "2026-06-10T05:00:00.000Z", lat: 27.5 },
    ]);
  });

  test("is marked as entered in error by a worker", async () => {
    const { user } = await openDetail();

    await pressButton(user, /Mark as entered in error/);
    await pressButton(user, "Mark as entered in error");

    expect(await screen.findByText("This visit is not counted anywhere.")).toBeOnTheScreen();
  });

  test("cannot be deleted by a worker", async () => {
    await openDetail();

    await screen.findByText("Feet are swollen");
    expect(screen.queryByText("Delete visit")).toBeNull();
  });

  test("is deleted by a supervisor", async () => {
    const { user, database } = await openDetail({ profile: { role: "supervisor" } });

    await pressButton(user, /Delete visit/);
    await pressButton(user, "Delete visit");

    await screen.findByText("Visit deleted");
    expect(await listRecords(database, "homeVisits")).toEqual([]);
  });
});
