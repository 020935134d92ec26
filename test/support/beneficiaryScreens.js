import { screen } from "@testing-library/react-native";

import { listRecords } from "../../database/recordRepository";
import { buildCentre, CENTRE_ID, TODAY } from "./factories";
import { renderApp } from "./renderApp";

/** Moves the clock to noon of TODAY before each test of the file. It keeps running, and timers stay real. */
export function setClockToToday() {
  const readRealTime = Date.now;
  beforeEach(() => {
    const offset = Date.parse(`${TODAY}T12:00:00+05:30`) - readRealTime();
    Date.now = () => readRealTime() + offset;
  });
  afterEach(() => {
    Date.now = readRealTime;
  });
}

/** Renders the app with one centre that holds `records`. `listBeneficiaries()` returns the stored ones. */
export async function renderCentre({ route, profile, services, ...records } = {}) {
  const centres = [buildCentre({ id: CENTRE_ID })];
  const app = await renderApp({ route, profile, services, records: { centres, ...records } });
  return { ...app, listBeneficiaries: () => listRecords(app.database, "beneficiaries") };
}

export async function pressButton(user, name) {
  await user.press(await screen.findByRole("button", { name }));
}

export async function pressRadio(user, name) {
  await user.press(await screen.findByRole("radio", { name }));
}

export async function fillField(user, label, text) {
  await user.paste(await screen.findByLabelText(label), text);
}

export async function fillDate(user, label, date) {
  const [year, month, day] = date ? date.split("-") : ["", "", ""];
  await fillField(user, `${label}: Day`, day);
  await fillField(user, `${label}: Month`, month);
  await fillField(user, `${label}: Year`, year);
}
