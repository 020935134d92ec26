import { screen } from "@testing-library/react-native";

import { getRecord } from "../../database/recordRepository";
import {
  buildCentre,
  buildChild,
  buildDailyRegister,
  buildGrowthEntry,
  buildMonitoringRecord,
  buildUser,
  CENTRE_ID,
  createTestId,
  USER_ID,
} from "../support/factories";
import { renderApp } from "../support/renderApp";

const coworker = buildUser({ name: "Sunita Rawat" });

/** Renders a conflict in which the signed-in user's `losingFields` lost to `winningVersion`. */
async function renderConflict(collection, winningVersion, losingFields, { records, currentFields } = {}) {
  const conflict = {
    id: createTestId(),
    updatedAt: winningVersion.updatedAt,
    deleted: false,
    collection,
    recordId: winningVersion.id,
    winningVersion,
    losingVersion: { ...winningVersion, ...losingFields },
    winningUserId: coworker.id,
    losingUserId: USER_ID,
  };
  const app = await renderApp({
    route: ["Sync"],
    records: {
      centres: [buildCentre({ id: CENTRE_ID })],
      users: [coworker],
      conflicts: [conflict],
      [collection]: [{ ...winningVersion, ...currentFields }],
      ...records,
    },
  });
  await screen.findByText("Sunita Rawat");

  async function resolveWith(buttonName) {
    await app.user.press(screen.getByRole("button", { name: buttonName }));
    await screen.findByText(/Record updated|Marked as reviewed/);
    return getRecord(app.database, collection, winningVersion.id);
  }
  return { ...app, resolveWith };
}

const buildWinningChild = (overrides) => buildChild({ phone: "9876500002", guardianName: "Ramesh", ...overrides });
const LOSING_FIELDS = { phone: "9876500001", guardianName: "Suresh" };

test("restores every field of the user's version", async () => {
  const { resolveWith } = await renderConflict("beneficiaries", buildWinningChild(), LOSING_FIELDS);

  expect(await resolveWith("Use mine")).toMatchObject(LOSING_FIELDS);
});

test("restores only the chosen field", async () => {
  const { user, resolveWith } = await renderConflict("beneficiaries", buildWinningChild(), LOSING_FIELDS);

  await user.press(screen.getByRole("radio", { name: "Phone number: 98765 00001" }));

  expect(await resolveWith("Save my choice")).toMatchObject({ phone: "9876500001", guardianName: "Ramesh" });
});

test("restores an ID number together with its type", async () => {
  const winningVersion = buildChild({ idType: "aadhaar", idNumber: "1234" });
  const losingFields = { idType: "rch", idNumber: "120034567" };
  const { user, resolveWith } = await renderConflict("beneficiaries", winningVersion, losingFields);

  await user.press(screen.getByRole("radio", { name: "ID number: 120034567" }));

  expect(await resolveWith("Save my choice")).toMatchObject(losingFields);
});

test("marks a conflict as reviewed without queueing a change", async () => {
  const { resolveWith, syncEngine } = await renderConflict("beneficiaries", buildWinningChild(), LOSING_FIELDS);

  await resolveWith("Keep it");

  expect(syncEngine.getState()).toMatchObject({ conflictCount: 0, pendingCount: 0 });
});

test("shows a value that changed again after the conflict", async () => {
  await renderConflict("beneficiaries", buildWinningChild(), LOSING_FIELDS, { currentFields: { phone: "9876500003" } });

  expect(screen.getByText("Changed again since. Now: 98765 00003")).toBeOnTheScreen();
});

test("does not let a worker reverse a death", async () => {
  await renderConflict("beneficiaries", buildChild({ status: "deceased" }), { status: "active" });

  expect(screen.getByText("Only a supervisor can change this back.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Use mine" })).toBeNull();
});

test("names the children in whom two registers differ", async () => {
  const beneficiaries = ["Asha", "Ravi", "Diya"].map((name) => buildChild({ name }));
  const [asha, ravi, diya] = beneficiaries.map(({ id }) => id);
  const register = buildDailyRegister({ presentChildIds: [asha, ravi] });

  await renderConflict("dailyRegisters", register, { presentChildIds: [diya, asha] }, { records: { beneficiaries } });

  expect(screen.getByText("2 present Only here: Ravi")).toBeOnTheScreen();
  expect(screen.getByText("2 present Only here: Diya")).toBeOnTheScreen();
});

test("recomputes the nutrition status of a restored measurement", async () => {
  const child = buildChild();
  const entry = buildGrowthEntry({ beneficiaryId: child.id, data: { muacCm: 14 }, nutritionStatus: "normal" });
  const records = { beneficiaries: [child] };
  const { resolveWith } = await renderConflict("entries", entry, { data: { muacCm: 11 } }, { records });

  expect(await resolveWith("Use mine")).toMatchObject({ nutritionStatus: "severe" });
});

test("recomputes the score of a restored answer", async () => {
  const { resolveWith } = await renderConflict("monitoringRecords", buildMonitoringRecord(), { answers: { q1: "no" } });

  expect(await resolveWith("Use mine")).toMatchObject({ score: 0 });
});
